import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildJournalEntry} from '../../support/recordBuilders';
import {
  advanceTime,
  changeAppState,
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressTestId,
  renderApp,
} from '../../support/renderApp';

async function openNewEntry() {
  const services = await renderApp({today: '2027-01-10'});
  await pressButton('New journal entry');
  return services;
}

async function openSavedEntry() {
  const services = await renderApp({
    records: {journalEntries: [buildJournalEntry({body: 'Saved text'})]},
  });
  await openTab('journal');
  await pressButton(/Saved text/);
  return services;
}

it('saves the title, body, category and date', async () => {
  const {repository} = await openNewEntry();

  enterText('Title', 'Friday');
  enterText('Entry text', 'For my parents');
  await pressRadio('Dua');
  await pressButton(/^Date:/);
  await pressButton(/^Friday, 8 January/);
  await pressButton('Save');

  expect(repository.readCollection('journalEntries')).toMatchObject([
    {
      title: 'Friday',
      body: 'For my parents',
      category: 'dua',
      date: '2027-01-08',
    },
  ]);
});

it('shows an error instead of saving an entry without a body', async () => {
  const {repository} = await openNewEntry();

  enterText('Title', 'Friday');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  expect(repository.readCollection('journalEntries')).toEqual([]);
});

it('makes one entry and no draft from a double tap on Save', async () => {
  const {repository} = await openNewEntry();
  enterText('Entry text', 'Once');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(1000);

  expect(repository.readAllRecords()).toMatchObject({
    journalEntries: [{body: 'Once'}],
    journalDraft: [],
  });
});

it('keeps the date that it was opened for after midnight', async () => {
  const {repository, clock} = await openNewEntry();
  enterText('Entry text', 'Late at night');

  clock.timestamp = '2027-01-11T00:01:00Z';
  await changeAppState('active');
  await pressButton('Save');

  expect(repository.readCollection('journalEntries')).toMatchObject([
    {date: '2027-01-10'},
  ]);
});

it('reports a failed save and keeps the text', async () => {
  const {driver} = await openNewEntry();
  enterText('Entry text', 'Not lost');
  driver.failsWrites = true;

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Not lost');
});

it('shows an edit in the list after it is saved', async () => {
  await openSavedEntry();

  enterText('Entry text', 'Edited text');
  await pressButton('Save');

  expect(screen.getByText('Edited text')).toBeOnTheScreen();
  expect(screen.queryByText('Saved text')).toBeNull();
});

describe('deleting an entry', () => {
  it('keeps the entry when the confirmation is cancelled', async () => {
    const {repository} = await openSavedEntry();

    await pressButton('Delete entry');
    await pressButton('Cancel');

    expect(repository.readCollection('journalEntries')).toHaveLength(1);
  });

  it('brings the entry back on Undo', async () => {
    await openSavedEntry();
    await pressButton('Delete entry');
    await pressTestId('dialog-confirm');
    expect(screen.queryByText('Saved text')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('Saved text')).toBeOnTheScreen();
  });

  it('offers Undo for 5 seconds', async () => {
    await openSavedEntry();
    await pressButton('Delete entry');
    await pressTestId('dialog-confirm');

    await advanceTime(4900);
    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});
