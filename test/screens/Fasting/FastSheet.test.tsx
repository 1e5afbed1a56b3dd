import {fireEvent, screen} from '@testing-library/react-native';
import {buildFastLog} from '../../support/recordBuilders';
import {
  advanceTime,
  enterText,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function renderFastSheet(options?) {
  const services = await renderApp(options);
  await pressButton(/^Fasting today/);
  return services;
}

async function pickTime(label, time) {
  await pressButton(`${label}: Not set`);
  fireEvent.changeText(screen.getByTestId('time-picker'), time);
}

it('saves the type, status, times and trimmed note', async () => {
  const {repository} = await renderFastSheet({today: '2027-01-10'});

  await pressRadio('Make-up');
  await pressRadio('Not fasted');
  await pickTime('Suhoor', '05:12');
  await pickTime('Iftar', '13:00');
  enterText('Note', ' Felt unwell ');
  await pressButton('Save');

  expect(repository.readCollection('fastLogs')).toMatchObject([
    {
      date: '2027-01-10',
      kind: 'makeup',
      status: 'not_fasted',
      suhoorTime: '05:12',
      iftarTime: '13:00',
      note: 'Felt unwell',
    },
  ]);
});

it('shows the duration once both times are set', async () => {
  await renderFastSheet();

  await pickTime('Suhoor', '05:12');
  await pickTime('Iftar', '18:05');

  expect(screen.getByText('Length of the fast: 12 h 53 min')).toBeOnTheScreen();
});

it('opens the picker at the time last recorded', async () => {
  await renderFastSheet({
    today: '2027-01-10',
    records: {
      fastLogs: [buildFastLog({date: '2027-01-07', iftarTime: '17:41'})],
    },
  });

  await pressButton('Iftar: Not set');

  expect(screen.getByTestId('time-picker')).toHaveDisplayValue('17:41');
});

it('clears one time and keeps the other', async () => {
  const {repository} = await renderFastSheet({
    records: {
      fastLogs: [buildFastLog({suhoorTime: '05:12', iftarTime: '18:05'})],
    },
  });

  await pressButton('Clear Suhoor');
  await pressButton('Save');

  expect(repository.readCollection('fastLogs')).toMatchObject([
    {suhoorTime: null, iftarTime: '18:05'},
  ]);
});

it('shows the limit beside a note of 2,001 characters', async () => {
  await renderFastSheet();

  enterText('Note', 'a'.repeat(2001));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 2,000 characters.',
  );
});

it('says when a Ramadan fast would not be counted', async () => {
  await renderFastSheet({today: '2027-02-05'});

  await pressRadio('Ramadan');

  expect(
    screen.getByText(/will not count in a Ramadan tally/),
  ).toBeOnTheScreen();
});

it('says that Eid is not a day of fasting, and still saves', async () => {
  const {repository} = await renderFastSheet({today: '2027-03-09'});
  expect(screen.getByText(/^Eid al-Fitr is expected/)).toBeOnTheScreen();

  await pressButton('Save');

  expect(repository.readCollection('fastLogs')).toHaveLength(1);
});

it('keeps its date when opened at 23:58 and saved at 00:02', async () => {
  const {clock, repository} = await renderFastSheet({
    timestamp: '2027-01-10T23:58:00Z',
  });
  clock.timestamp = '2027-01-11T00:02:00Z';
  await advanceTime(4 * 60_000);

  await pressButton('Save');

  expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
  expect(repository.readCollection('fastLogs')).toMatchObject([
    {date: '2027-01-10'},
  ]);
});

it('stays open with what was typed when the write fails', async () => {
  const {driver} = await renderFastSheet();
  driver.failsWrites = true;

  enterText('Note', 'Iftar at the mosque');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^That could not be saved/,
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'Iftar at the mosque',
  );
});

it('asks before closing loses a typed note', async () => {
  await renderFastSheet();
  enterText('Note', 'Iftar at the mosque');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes the record and restores it on undo', async () => {
  const fastLog = buildFastLog({note: 'With family'});
  const {repository} = await renderFastSheet({records: {fastLogs: [fastLog]}});

  await pressButton('Delete this record');
  expect(repository.readCollection('fastLogs')).toEqual([]);
  await pressButton('Undo');

  expect(repository.readCollection('fastLogs')).toEqual([fastLog]);
});
