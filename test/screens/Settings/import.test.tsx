import {fireEvent, screen} from '@testing-library/react-native';
import sample from '../../fixtures/backupVersion1.json';
import {buildJournalEntry} from '../../support/recordBuilders';
import {
  advanceTime,
  openMoreScreen,
  openTab,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import {openSettings} from './openSettings';

const LOCKED_SAMPLE = {
  ...sample,
  settings: {...sample.settings, journalLock: true},
};

function buildPickedFile(document) {
  return {status: 'picked', content: JSON.stringify(document)};
}

async function pickFile(pickResult, options?) {
  const services = await openSettings({
    records: {journalEntries: [buildJournalEntry({body: 'Current entry'})]},
    ...options,
  });
  services.backupFiles.pickResult = pickResult;
  await pressButton('Import data');
  return services;
}

it('shows what the file holds and that it replaces the current data', async () => {
  await pickFile(
    buildPickedFile({...sample, exportedAt: '2026-02-10T09:30:00.000Z'}),
  );

  expect(screen.getByText(/replaces all the records/)).toBeOnTheScreen();
  expect(screen.getByText('Exported on 10 February 2026')).toBeOnTheScreen();
  expect(
    screen
      .getAllByText(/^(Prayers|Fasts|\d)$/)
      .map(text => text.props.children)
      .join(' '),
  ).toContain('Prayers 7 Fasts 2');
});

it('changes nothing when the confirmation is cancelled', async () => {
  const {repository} = await pickFile(buildPickedFile(sample));

  await pressButton('Cancel');

  expect(repository.readCollection('journalEntries')).toMatchObject([
    {body: 'Current entry'},
  ]);
});

it('is busy until the import is written', async () => {
  await pickFile(buildPickedFile(sample));

  fireEvent.press(screen.getByRole('button', {name: 'Replace my data'}));
  expect(screen.getByRole('button', {name: 'Import data'})).toBeBusy();
  await advanceTime(50);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Your backup was imported.',
  );
});

it('updates the screens that are already open', async () => {
  const {backupFiles} = await renderApp({
    today: '2027-02-10',
    records: {journalEntries: [buildJournalEntry({body: 'Current entry'})]},
  });
  await openTab('journal');
  await openMoreScreen('settings');
  backupFiles.pickResult = buildPickedFile(sample);

  await pressButton('Import data');
  await pressButton('Replace my data');

  await openTab('journal');
  expect(screen.getByText('رَبِّ زِدْنِي عِلْمًا')).toBeOnTheScreen();
  expect(screen.queryByText('Current entry')).toBeNull();
  await openTab('today');
  expect(screen.getByRole('button', {name: 'Fajr: Missed'})).toBeOnTheScreen();
});

it.each([
  [
    'an empty file',
    {status: 'picked', content: ''},
    'This file is empty, so it is not a backup.',
  ],
  [
    'a truncated file',
    {status: 'picked', content: JSON.stringify(sample).slice(0, 500)},
    'This file is incomplete, damaged or not a backup.',
  ],
  [
    "another app's JSON",
    buildPickedFile({habits: []}),
    'This file is not a Thabat backup.',
  ],
  [
    'a newer version',
    buildPickedFile({...sample, schemaVersion: 2}),
    'This backup is from a newer version of Thabat. Update the app, then import it.',
  ],
  [
    'a file over 100 MB',
    {status: 'too_large'},
    'This file is over 100 MB, which is too large to import.',
  ],
  [
    'a duplicate prayer',
    buildPickedFile({
      ...sample,
      prayerLogs: [sample.prayerLogs[0], {...sample.prayerLogs[0], id: 'copy'}],
    }),
    'This backup has a problem in Prayers, record 2, field “date, prayer”: An earlier record has the same value.',
  ],
  [
    '30 February',
    buildPickedFile({...sample, excusedDays: [{date: '2027-02-30'}]}),
    'This backup has a problem in Excused days, record 1, field “date”: This is not a valid date.',
  ],
  [
    'a reading of an unknown cycle',
    buildPickedFile({...sample, quranCycles: [], paraProgress: []}),
    'This backup has a problem in Quran readings, record 1, field “cycleId”: It belongs to a khatm that is not in the file.',
  ],
  [
    'a missing list',
    buildPickedFile({...sample, goals: undefined}),
    'This backup has a problem in Goals: A required value is missing.',
  ],
])('rejects %s with its cause', async (_description, pickResult, cause) => {
  const {repository} = await pickFile(pickResult);

  expect(screen.getByRole('alert')).toHaveTextContent(
    `${cause} Nothing was changed.`,
  );
  expect(repository.readCollection('journalEntries')).toMatchObject([
    {body: 'Current entry'},
  ]);
});

it('reports a failed write instead of a success', async () => {
  const {driver} = await pickFile(buildPickedFile(sample));
  driver.failsWrites = true;

  await pressButton('Replace my data');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /could not be saved, and nothing was changed/,
  );
});

it('opens no file while the lock is on and the prompt is cancelled', async () => {
  await pickFile(buildPickedFile(sample), {
    authResult: 'cancelled',
    settings: {journalLock: true},
  });

  expect(screen.queryByText('Import this backup?')).toBeNull();
});

it('says that a locked journal arrives unlocked on a device without a credential', async () => {
  await pickFile(buildPickedFile(LOCKED_SAMPLE), {authResult: 'unavailable'});

  expect(screen.getByText(/will arrive unlocked/)).toBeOnTheScreen();
});

it('keeps an imported locked journal locked', async () => {
  await pickFile(buildPickedFile(LOCKED_SAMPLE), {authResult: 'cancelled'});
  expect(screen.queryByText(/will arrive unlocked/)).toBeNull();

  await pressButton('Replace my data');
  await openTab('journal');

  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
});

describe('at first launch', () => {
  it('restores a backup and lands on Today', async () => {
    const {backupFiles} = await renderApp({settings: null});
    backupFiles.pickResult = buildPickedFile(sample);

    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(screen.getByTestId('location-label')).toHaveTextContent(
      'Lahore, Pakistan',
    );
  });

  it('stays at first launch with the cause of a rejection', async () => {
    const {backupFiles} = await renderApp({settings: null});
    backupFiles.pickResult = buildPickedFile({habits: []});

    await pressButton('Restore from a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/not a Thabat backup/);
    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });
});
