import {screen} from '@testing-library/react-native';
import {buildExcusedDays, buildFastLog} from '../../support/recordBuilders';
import {
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
} from '../../support/renderApp';

async function renderExcusedDaysSheet(options) {
  const services = await renderApp(options);
  await openTab('prayer');
  await pressButton(/^(Excused day|Edit excused days)$/);
  return services;
}

it('excuses a range up to today', async () => {
  const {repository} = await renderExcusedDaysSheet({today: '2027-01-10'});

  await pressButton(/^From:/);
  await pressButton(/^Friday, 8 January/);
  await pressButton('Save');

  expect(repository.readCollection('excusedDays')).toEqual([
    {date: '2027-01-08'},
    {date: '2027-01-09'},
    {date: '2027-01-10'},
  ]);
});

it('does not let the range end after today', async () => {
  await renderExcusedDaysSheet({today: '2027-01-10'});

  await pressButton(/^To:/);

  expect(
    screen.getByRole('button', {name: /^Monday, 11 January/}),
  ).toBeDisabled();
});

it('clears a day that is excused', async () => {
  const {repository} = await renderExcusedDaysSheet({
    today: '2027-01-10',
    records: {excusedDays: buildExcusedDays('2027-01-10')},
  });

  await pressButton('Save');

  expect(repository.readCollection('excusedDays')).toEqual([]);
});

it('says nothing about fasts outside Ramadan', async () => {
  await renderExcusedDaysSheet({today: '2027-01-10'});

  expect(screen.queryByText(/Ramadan fast/)).toBeNull();
});

describe('in Ramadan, with today recorded as fasted', () => {
  const options = {
    today: '2027-02-12',
    records: {fastLogs: [buildFastLog({date: '2027-02-12', kind: 'ramadan'})]},
  };

  it('names the fast that would change', async () => {
    await renderExcusedDaysSheet(options);

    expect(
      screen.getByText(
        'Recorded as fasted, and will change to excused: 12 Feb',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves the fast when the offer is switched off', async () => {
    const {repository} = await renderExcusedDaysSheet(options);

    await pressSwitch('Also excuse 1 Ramadan fast');
    await pressButton('Save');

    expect(repository.readAllRecords()).toMatchObject({
      excusedDays: [{date: '2027-02-12'}],
      fastLogs: [{status: 'fasted'}],
    });
  });
});
