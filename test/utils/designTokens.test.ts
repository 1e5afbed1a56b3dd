import {palettes, tones} from '../../src/utils/designTokens';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5;

const PAGE_ROLES = ['background', 'surface'];
const CONTAINER_ROLES = [
  'primaryContainer',
  'infoContainer',
  'accentContainer',
  'errorContainer',
];
const BRAND_ROLES = ['brandStart', 'brandEnd'];

const BACKGROUNDS_BY_TEXT_ROLE = {
  text: [...PAGE_ROLES, ...CONTAINER_ROLES],
  textMuted: [...PAGE_ROLES, ...CONTAINER_ROLES],
  primary: [...PAGE_ROLES, 'primaryContainer'],
  info: [...PAGE_ROLES, 'primaryContainer', 'infoContainer'],
  accent: [...PAGE_ROLES, 'primaryContainer', 'accentContainer'],
  error: [...PAGE_ROLES, 'primaryContainer', 'errorContainer'],
  surface: ['error'],
  onPrimary: ['primary'],
  onAccentFill: ['accentFill', 'onBrandAccent'],
  onBrand: [
    ...BRAND_ROLES,
    'skyStart',
    'skyEnd',
    'sheetHeader',
    'selection',
    'snackbar',
  ],
  onBrandMuted: [...BRAND_ROLES, 'sheetHeader', 'selection'],
  onBrandAccent: BRAND_ROLES,
  onBrandPositive: ['snackbar'],
};

const ROLE_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(
  ([textRole, backgroundRoles]) =>
    backgroundRoles.map(backgroundRole => [textRole, backgroundRole]),
);

function parseHexColor(color) {
  return color.match(/\w\w/g).map(channel => parseInt(channel, 16));
}

function blendColors(rgbaColor, hexColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return parseHexColor(hexColor).map(
    (channel, index) =>
      alpha * [red, green, blue][index] + (1 - alpha) * channel,
  );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...rgbColors) {
  const luminances = rgbColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', colorScheme => {
  const palette = palettes[colorScheme];

  it.each(ROLE_PAIRS)('keeps %s legible on %s', (textRole, backgroundRole) => {
    const contrast = calculateContrast(
      parseHexColor(palette[textRole]),
      parseHexColor(palette[backgroundRole]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([...BRAND_ROLES, 'skyStart'])(
    'keeps the translucent brand tone legible over %s',
    backgroundRole => {
      const contrast = calculateContrast(
        parseHexColor(palette[tones.brand.foreground]),
        blendColors(palette[tones.brand.container], palette[backgroundRole]),
      );

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
