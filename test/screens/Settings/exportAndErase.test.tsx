import {screen} from '@testing-library/react-native';
import {buildJournalEntry} from '../../support/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressTestId,
  restartApp,
} from '../../support/renderApp';
import {openSettings} from './openSettings';

const ERASE_LABEL = 'Type “erase” to confirm';

describe('export', () => {
  it('warns that the file holds the readable journal', async () => {
    await openSettings();

    expect(
      screen.getByText(
        'The file includes your journal. Anyone who has it can read it.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the date of the last export', async () => {
    await openSettings({records: {lastExport: [{date: '2026-12-01'}]}});
    expect(screen.getByText('Last export: 1 December 2026')).toBeOnTheScreen();

    await pressButton(/^Export data/);

    expect(screen.getByText('Last export: Today')).toBeOnTheScreen();
  });

  it('is busy until the share sheet closes', async () => {
    const {backupFiles} = await openSettings();
    backupFiles.shareFile = () => new Promise(() => {});

    await pressButton(/^Export data/);

    expect(screen.getByRole('button', {name: /^Export data/})).toBeBusy();
  });

  it('reports a file that could not be written', async () => {
    const {backupFiles} = await openSettings();
    backupFiles.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton(/^Export data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be created/);
  });

  it.each([
    ['authenticated', 1],
    ['cancelled', 0],
    ['unavailable', 0],
  ])(
    'with the lock on and the prompt %s writes %i file(s)',
    async (authResult, fileCount) => {
      const {backupFiles} = await openSettings({
        authResult,
        settings: {journalLock: true},
      });

      await pressButton(/^Export data/);

      expect(backupFiles.cachedFiles.size).toBe(fileCount);
    },
  );

  it('leaves no file in the cache after the next launch', async () => {
    const services = await openSettings();
    await pressButton(/^Export data/);

    await restartApp(services);

    expect(services.backupFiles.cachedFiles.size).toBe(0);
  });
});

describe('erase', () => {
  it('is disabled until the whole word is typed', async () => {
    await openSettings();
    await pressButton('Erase all data');

    enterText(ERASE_LABEL, 'eras');

    expect(screen.getByTestId('dialog-confirm')).toBeDisabled();
  });

  it.each([
    ['en', 'Erase all data', ERASE_LABEL, ' ERASE '],
    ['ar', 'مسح كل البيانات', 'للتأكيد يُرجى كتابة «مسح»', 'مسح'],
    ['ur', 'سارا ڈیٹا مٹائیں', 'تصدیق کے لیے «حذف» لکھیں', 'حذف '],
  ])('accepts the word in %s', async (language, title, label, word) => {
    await openSettings({settings: {language}});
    await pressButton(title);

    enterText(label, word);

    expect(screen.getByTestId('dialog-confirm')).toBeEnabled();
  });

  it.each([
    ['authenticated', 0],
    ['cancelled', 1],
  ])(
    'with the lock on and the prompt %s leaves %i of 1 entries',
    async (authResult, entryCount) => {
      const {repository} = await openSettings({
        authResult,
        settings: {journalLock: true},
        records: {journalEntries: [buildJournalEntry()]},
      });
      await pressButton('Erase all data');
      enterText(ERASE_LABEL, 'erase');

      await pressTestId('dialog-confirm');

      expect(repository.readCollection('journalEntries')).toHaveLength(
        entryCount,
      );
    },
  );

  it('reports a failure', async () => {
    const {driver} = await openSettings();
    await pressButton('Erase all data');
    enterText(ERASE_LABEL, 'erase');
    driver.failsWrites = true;

    await pressTestId('dialog-confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('leads through first launch to an empty journal', async () => {
    await openSettings({records: {journalEntries: [buildJournalEntry()]}});
    await pressButton('Erase all data');
    enterText(ERASE_LABEL, 'erase');
    await pressTestId('dialog-confirm');

    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Skip and get started');
    await openTab('journal');

    expect(screen.getByText('A quiet page, just for you')).toBeOnTheScreen();
  });
});
