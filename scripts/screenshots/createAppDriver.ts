import type {TFunction} from 'i18next';
import type {Page} from 'playwright-core';
import {createI18n} from '../../src/i18n/createI18n';
import type {Language} from '../../src/utils/language';

/** Operates the preview as a user does. Names match any part of an accessible name. */
export interface AppDriver {
  page: Page;
  t: TFunction;
  pressTestId(testId: string): Promise<void>;
  pressButton(name: string): Promise<void>;
  pressRadio(name: string): Promise<void>;
  pressSwitch(name: string): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  openTab(tab: string): Promise<void>;
  openMoreScreen(name: string): Promise<void>;
  /** Presses the button with `testId` and answers its file picker with `content`. */
  pickFile(testId: string, content: string): Promise<void>;
}

export function createAppDriver(
  page: Page,
  language: Language = 'en',
): AppDriver {
  const pressTestId = (testId: string): Promise<void> =>
    page.getByTestId(testId).click();
  const pressRole = (
    role: 'button' | 'radio' | 'switch',
    name: string,
  ): Promise<void> => page.getByRole(role, {name}).first().click();

  return {
    page,
    t: createI18n(language).t,
    pressTestId,
    pressButton: name => pressRole('button', name),
    pressRadio: name => pressRole('radio', name),
    pressSwitch: name => pressRole('switch', name),
    enterText: (label, text) =>
      page.getByRole('textbox', {name: label}).fill(text),
    openTab: tab => pressTestId(`tab-${tab}`),
    openMoreScreen: async name => {
      await pressTestId('tab-more');
      await pressTestId(`more-${name}`);
    },
    pickFile: async (testId, content) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressTestId(testId),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(content),
      });
    },
  };
}
