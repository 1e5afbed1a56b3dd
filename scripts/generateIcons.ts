import path from 'node:path';
import {launchChromium} from './launchChromium';

const GREEN = '#14492A';
const GOLD = '#F6D782';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Thabat/Images.xcassets';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// The canvas spans -100 to 100 on both axes.
const BACKGROUNDS = {
  transparent: '',
  square: `<rect x="-100" y="-100" width="200" height="200" fill="${GREEN}"/>`,
  circle: `<circle r="92" fill="${GREEN}"/>`,
};

interface IconImage {
  outputPath: string;
  pixelSize: number;
  background: keyof typeof BACKGROUNDS;
  /** The logo's width as a fraction of the image's width. */
  logoScale: number;
}

const ICON_IMAGES: IconImage[] = [
  ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(
    ([density, scale]): IconImage[] => [
      // Android 7, which has no adaptive icons.
      {
        outputPath: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
        pixelSize: 48 * scale,
        background: 'circle',
        logoScale: 0.76,
      },
      // A launcher's mask can hide everything outside the central 66 dp.
      {
        outputPath: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
        pixelSize: 108 * scale,
        background: 'transparent',
        logoScale: 60 / 108,
      },
    ],
  ),
  // Android 12 draws this at 288 dp, masked to the central 192 dp.
  {
    outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/launch_logo.png`,
    pixelSize: 288 * 4,
    background: 'transparent',
    logoScale: 160 / 288,
  },
  {
    outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    background: 'square',
    logoScale: 0.82,
  },
  ...[2, 3].map((scale): IconImage => ({
    outputPath: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    pixelSize: 160 * scale,
    background: 'transparent',
    logoScale: 1,
  })),
];

/** The outline of two concentric squares, one rotated by 45 degrees. */
function calculateStarPoints(tipRadius: number): string {
  const notchRadius =
    (tipRadius * Math.cos(Math.PI / 4)) / Math.cos(Math.PI / 8);
  return Array.from({length: 16}, (_, index) => {
    const radius = index % 2 === 0 ? tipRadius : notchRadius;
    const angle = (index * Math.PI) / 8;
    return `${radius * Math.cos(angle)},${radius * Math.sin(angle)}`;
  }).join(' ');
}

/** The crescent is transparent, so the alpha channel alone serves as Android's monochrome icon. */
function buildIconSvg({background, logoScale}: IconImage): string {
  return `
    <svg viewBox="-100 -100 200 200" style="position: fixed; inset: 0">
      ${BACKGROUNDS[background]}
      <mask id="crescent">
        <circle r="100" fill="white"/>
        <circle r="39" fill="black"/>
        <circle cx="13" cy="-9" r="32" fill="white"/>
      </mask>
      <g transform="scale(${logoScale})" stroke="${GOLD}" stroke-linejoin="round">
        <polygon points="${calculateStarPoints(98)}" fill="none" stroke-width="3" opacity="0.6"/>
        <polygon points="${calculateStarPoints(79)}" fill="${GOLD}" stroke-width="4" mask="url(#crescent)"/>
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of ICON_IMAGES) {
      await page.setViewportSize({
        width: image.pixelSize,
        height: image.pixelSize,
      });
      await page.setContent(buildIconSvg(image));
      await page.screenshot({
        path: path.join(__dirname, '..', image.outputPath),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: image.background !== 'square',
      });
      console.log(image.outputPath);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
