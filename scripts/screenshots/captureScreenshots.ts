import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser, ViewportSize} from 'playwright-core';
import {type Language, LANGUAGES} from '../../src/utils/language';
import {launchChromium} from '../launchChromium';
import {startPreviewServer} from '../startPreviewServer';
import {createAppDriver} from './createAppDriver';
import {buildSceneUrl, type Scene} from './scene';
import {SCENES} from './scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const THEMES = ['light', 'dark'] as const;
const WORKER_COUNT = 3;
const SETTLE_DELAY_MS = 700;

const PHONE_VIEWPORT = {width: 390, height: 844};

const MAIN_SCREEN_VIEWPORTS: Record<string, ViewportSize> = {
  whole: {width: 390, height: 1900},
  small: {width: 320, height: 568},
  tablet: {width: 820, height: 1180},
};

const FRAMELESS_STYLE =
  '#phone {width: 100%; max-height: none; border-radius: 0} nav {display: none}';

interface Capture {
  scene: Scene;
  language: Language;
  theme: (typeof THEMES)[number];
}

function getCaptureName({scene, language, theme}: Capture): string {
  return `${scene.name}-${language}-${theme}`;
}

async function captureScene(
  browser: Browser,
  baseUrl: string,
  capture: Capture,
): Promise<void> {
  const {scene, language, theme} = capture;
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: language,
    colorScheme: theme,
  });
  const saveScreenshot = async (directory: string): Promise<void> => {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        directory,
        `${getCaptureName(capture)}.png`,
      ),
    });
  };

  try {
    await page.goto(buildSceneUrl(baseUrl, scene, language, theme));
    await page.addStyleTag({content: FRAMELESS_STYLE});
    await page.getByTestId('app-root').waitFor();
    await scene.open?.(createAppDriver(page, language));
    await saveScreenshot('phone');
    for (const [directory, viewport] of Object.entries(
      scene.isMain ? MAIN_SCREEN_VIEWPORTS : {},
    )) {
      await page.setViewportSize(viewport);
      await saveScreenshot(directory);
    }
  } catch (error) {
    console.error(`Capture ${getCaptureName(capture)} failed: ${error}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

/** `--only <pattern>` keeps the captures whose `<scene>-<language>-<theme>` name matches it. */
async function captureScreenshots(): Promise<void> {
  const pattern = new RegExp(
    parseArgs({options: {only: {type: 'string'}}}).values.only ?? '',
  );
  const queue = SCENES.flatMap(scene =>
    LANGUAGES.flatMap(language =>
      THEMES.map(theme => ({scene, language, theme})),
    ),
  ).filter(capture => pattern.test(getCaptureName(capture)));
  console.log(`Capturing ${queue.length} states into ${OUTPUT_DIRECTORY}`);

  const [server, browser] = await Promise.all([
    startPreviewServer(),
    launchChromium(),
  ]);
  const runWorker = async (): Promise<void> => {
    for (let capture = queue.shift(); capture; capture = queue.shift()) {
      await captureScene(browser, server.url, capture);
    }
  };
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  await Promise.all([server.close(), browser.close()]);
}

captureScreenshots();
