import {screen} from '@testing-library/react-native';
import {buildExcusedDays, buildPrayerLog} from '../../support/recordBuilders';
import {openTab, pressButton, renderApp} from '../../support/renderApp';

async function renderMakeupPrayers(records) {
  await renderApp({today: '2027-01-10', records});
  await openTab('prayer');
  await pressButton(/^Prayers to make up/);
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', {name: /^Made up/})
    .map(button => button.props.accessibilityLabel);
}

it('lists missed prayers oldest first, in the order of the day', async () => {
  await renderMakeupPrayers({
    prayerLogs: [
      buildPrayerLog({date: '2027-01-09', prayer: 'asr', status: 'missed'}),
      buildPrayerLog({date: '2027-01-09', prayer: 'fajr', status: 'missed'}),
      buildPrayerLog({date: '2019-05-01', prayer: 'isha', status: 'missed'}),
    ],
  });

  expect(listRowLabels()).toEqual([
    'Made up, Isha, 1 May 2019',
    'Made up, Fajr, Yesterday',
    'Made up, Asr, Yesterday',
  ]);
});

it('lists neither unset prayers nor those of an excused day', async () => {
  await renderMakeupPrayers({
    prayerLogs: [buildPrayerLog({date: '2027-01-05', status: 'missed'})],
    excusedDays: buildExcusedDays('2027-01-05'),
  });

  expect(screen.getByText('Nothing to make up')).toBeOnTheScreen();
});

describe('a prayer that is made up', () => {
  const prayerLogs = [buildPrayerLog({date: '2027-01-09', status: 'missed'})];

  it('leaves the list', async () => {
    await renderMakeupPrayers({prayerLogs});

    await pressButton('Made up, Fajr, Yesterday');

    expect(listRowLabels()).toEqual([]);
  });

  it('returns to the list on undo', async () => {
    await renderMakeupPrayers({prayerLogs});
    await pressButton('Made up, Fajr, Yesterday');

    await pressButton('Undo');

    expect(listRowLabels()).toEqual(['Made up, Fajr, Yesterday']);
  });
});
