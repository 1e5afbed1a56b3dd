import {screen} from '@testing-library/react-native';
import {
  buildCompleteDays,
  buildExcusedDays,
  buildFastLog,
  buildPrayerLog,
} from '../support/recordBuilders';
import {
  openMoreScreen,
  pressButton,
  pressRadio,
  renderApp,
} from '../support/renderApp';

async function renderCalendar(options?) {
  const services = await renderApp(options);
  await openMoreScreen('calendar');
  return services;
}

function getDayCell(name) {
  return screen.getByRole('button', {name});
}

it("marks each day's prayers", async () => {
  await renderCalendar({
    today: '2027-01-10',
    records: {
      prayerLogs: [
        ...buildCompleteDays('2027-01-04'),
        buildPrayerLog({date: '2027-01-05'}),
      ],
      excusedDays: buildExcusedDays('2027-01-06'),
    },
  });

  expect(getDayCell(/^Monday, 4 Jan/)).toHaveAccessibleName(/5 of 5 prayed$/);
  expect(getDayCell(/^Tuesday, 5 Jan/)).toHaveAccessibleName(/1 of 5 prayed$/);
  expect(getDayCell(/^Wednesday, 6 Jan/)).toHaveAccessibleName(/Excused day$/);
});

it.each([
  ['2027-03-01', 'Tuesday, 9 March, 1 Shawwal, Eid al-Fitr'],
  ['2027-05-01', 'Sunday, 16 May, 10 Dhul Hijjah, Eid al-Adha'],
])('marks Eid in the month of %s', async (today, expectedName) => {
  await renderCalendar({today});

  expect(getDayCell(/, Eid al-/)).toHaveAccessibleName(expectedName);
});

it('moves only the Hijri days with an offset of -1', async () => {
  await renderCalendar({today: '2026-02-10', settings: {hijriOffset: -1}});

  expect(getDayCell("Wednesday, 18 February, 29 Sha'ban")).toBeOnTheScreen();
});

it('shows the prayers and the fast of a tapped day', async () => {
  await renderCalendar({
    today: '2027-01-10',
    records: {
      prayerLogs: [buildPrayerLog({date: '2027-01-07', status: 'qada'})],
      fastLogs: [
        buildFastLog({
          date: '2027-01-07',
          suhoorTime: '05:30',
          iftarTime: '17:45',
        }),
      ],
    },
  });

  await pressButton(/^Thursday, 7 January/);

  expect(
    screen.getByRole('button', {name: /^Fajr: Late \(qada\), Dhuhr: Not yet/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fasted · Voluntary')).toBeOnTheScreen();
  expect(
    screen.getByText('Suhoor 05:30 · Iftar 17:45 · 12 h 15 min'),
  ).toBeOnTheScreen();
});

it('edits the prayers of a day older than 30 days', async () => {
  await renderCalendar({today: '2027-01-10'});
  await pressButton('Previous month');
  await pressButton(/^Tuesday, 1 December/);

  await pressButton('Edit prayers');
  await pressRadio('Asr: On time');
  await pressButton('Close');

  expect(getDayCell(/^Tuesday, 1 Dec/)).toHaveAccessibleName(/1 of 5 prayed$/);
});

it('records a fast on the tapped day', async () => {
  const {repository} = await renderCalendar({today: '2027-01-10'});
  await pressButton(/^Thursday, 7 January/);

  await pressButton('No fast recorded');
  await pressButton('Save');

  expect(repository.readCollection('fastLogs')).toMatchObject([
    {date: '2027-01-07'},
  ]);
});

it('offers no editing on a future day', async () => {
  await renderCalendar({today: '2027-01-10'});

  await pressButton(/^Wednesday, 13 January/);

  expect(screen.getByText('This day is 3 days from now.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Edit prayers|No fast recorded/}),
  ).toBeNull();
});

it('goes to a month of another year through the month chooser', async () => {
  await renderCalendar({today: '2027-01-10'});

  await pressButton(/^January 2027/);
  await pressButton('Previous year');
  await pressButton('Mar');

  expect(screen.getByText('Ramadan – Shawwal 1447')).toBeOnTheScreen();
});

it('jumps back to today', async () => {
  await renderCalendar({today: '2027-01-10'});
  await pressButton('Next month');
  await pressButton(/^Monday, 8 February/);

  await pressButton('Go to today');

  expect(getDayCell(/^Sunday, 10 January/)).toBeSelected();
});

it('pages months without reading the database', async () => {
  const {driver} = await renderCalendar({
    today: '2027-01-10',
    records: {prayerLogs: buildCompleteDays('2026-11-01', '2027-01-10')},
  });
  const executeSpy = jest.spyOn(driver, 'execute');

  await pressButton('Previous month');

  expect(getDayCell(/^Tuesday, 1 Dec/)).toHaveAccessibleName(/5 of 5 prayed$/);
  expect(executeSpy).not.toHaveBeenCalled();
});

it('tells a day of missed prayers apart from a day without logs', async () => {
  await renderCalendar({
    today: '2027-01-10',
    records: {
      prayerLogs: [buildPrayerLog({date: '2027-01-05', status: 'missed'})],
    },
  });

  expect(getDayCell(/^Tuesday, 5 Jan/)).toHaveAccessibleName(/0 of 5 prayed$/);
});
