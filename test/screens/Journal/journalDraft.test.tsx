import {screen} from '@testing-library/react-native';
import {createDraft} from '../../../src/model/journal/journalEntry';
import {buildJournalEntry, DEFAULT_DATE} from '../../support/recordBuilders';
import {
  advanceTime,
  changeAppState,
  enterText,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const entry = buildJournalEntry({body: 'Saved text'});
const newDraft = {...createDraft(null, DEFAULT_DATE), body: 'Draft text'};

async function openJournal(journalDraft) {
  const services = await renderApp({
    records: {journalEntries: [entry], journalDraft},
  });
  await openTab('journal');
  return services;
}

function getBodyInput() {
  return screen.getByLabelText('Entry text');
}

it.each([
  ['after a pause in typing', () => advanceTime(500)],
  ['when the app becomes inactive', () => changeAppState('inactive')],
  ['when the app goes to the background', () => changeAppState('background')],
  ['on going back', () => pressButton('Back')],
])('stores the draft %s', async (_description, triggerAutosave) => {
  const {repository} = await renderApp();
  await pressButton('New journal entry');

  enterText('Entry text', 'Half a thought');
  await triggerAutosave();

  expect(repository.readCollection('journalDraft')).toMatchObject([
    {body: 'Half a thought'},
  ]);
});

it('stores no draft for an entry that was only read', async () => {
  const {repository} = await openJournal([]);

  await pressButton(/Saved text/);
  await pressButton('Back');

  expect(repository.readCollection('journalDraft')).toEqual([]);
});

it('offers the draft of an edited entry after a restart', async () => {
  const services = await openJournal([]);
  await pressButton(/Saved text/);
  enterText('Entry text', 'Edited text');

  await restartApp(services);
  await openTab('journal');
  await pressButton('Continue');

  expect(getBodyInput()).toHaveDisplayValue('Edited text');
  expect(screen.getByText('Your draft is back.')).toBeOnTheScreen();
});

it('asks before going back when the draft cannot be stored', async () => {
  const {driver} = await openJournal([]);
  await pressButton('New entry');
  enterText('Entry text', 'Not lost');
  driver.failsWrites = true;

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getBodyInput()).toHaveDisplayValue('Not lost');
});

it('does not store a discarded draft again', async () => {
  const {repository} = await openJournal([newDraft]);
  await pressButton('Continue');

  await pressButton('Discard draft');
  await advanceTime(1000);

  expect(repository.readCollection('journalDraft')).toEqual([]);
});

it('fills an open, empty editor when the discard is undone', async () => {
  await openJournal([newDraft]);
  await pressButton('Continue');
  await pressButton('Discard draft');
  await pressButton('New entry');

  await pressButton('Undo');

  expect(getBodyInput()).toHaveDisplayValue('Draft text');
});

describe('opening an entry while another has the draft', () => {
  it('offers to open the draft', async () => {
    await openJournal([newDraft]);
    await pressButton(/Saved text/);

    await pressButton('Open the draft');

    expect(getBodyInput()).toHaveDisplayValue('Draft text');
  });

  it('opens the entry once the draft is discarded', async () => {
    await openJournal([newDraft]);
    await pressButton(/Saved text/);

    await pressButton('Discard draft');

    expect(getBodyInput()).toHaveDisplayValue('Saved text');
  });

  it('brings the discarded draft back on Undo', async () => {
    await openJournal([newDraft]);
    await pressButton(/Saved text/);
    await pressButton('Discard draft');

    await pressButton('Undo');
    await advanceTime(1000);
    await pressButton('Open the draft');

    expect(getBodyInput()).toHaveDisplayValue('Draft text');
  });
});
