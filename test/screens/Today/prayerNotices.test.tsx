import {screen} from '@testing-library/react-native';
import {
  buildCompleteDays,
  buildExcusedDays,
  buildFastLog,
} from '../../support/recordBuilders';
import {pressButton, pressRadio, renderApp} from '../../support/renderApp';

describe('an unfinished yesterday', () => {
  it('lets Isha be logged after midnight', async () => {
    await renderApp({
      timestamp: '2027-01-11T00:20:00Z',
      records: {
        prayerLogs: buildCompleteDays('2027-01-10').filter(
          log => log.prayer !== 'isha',
        ),
      },
    });
    expect(
      screen.getByText('1 prayer from yesterday is not logged'),
    ).toBeOnTheScreen();

    await pressButton('Log now');
    await pressRadio('Isha: On time');
    await pressButton('Close');

    expect(screen.getByTestId('today-streak')).toHaveTextContent('1');
    expect(screen.queryByRole('button', {name: 'Log now'})).toBeNull();
  });
});

describe('"Still excused"', () => {
  it('excuses today in one tap', async () => {
    await renderApp({
      today: '2027-01-10',
      records: {excusedDays: buildExcusedDays('2027-01-09')},
    });

    await pressButton('Still excused');

    expect(
      screen.getByText('Today is excused. Your streak is kept.'),
    ).toBeOnTheScreen();
  });

  it("excuses today's Ramadan fast when yesterday's was excused", async () => {
    const {repository} = await renderApp({
      today: '2027-02-12',
      records: {
        excusedDays: buildExcusedDays('2027-02-11'),
        fastLogs: [
          buildFastLog({
            date: '2027-02-11',
            kind: 'ramadan',
            status: 'excused',
          }),
        ],
      },
    });

    await pressButton('Still excused');

    expect(repository.readCollection('fastLogs')[1]).toMatchObject({
      date: '2027-02-12',
      status: 'excused',
    });
  });

  it('asks about the fast on the first day of Ramadan', async () => {
    await renderApp({
      today: '2027-02-08',
      records: {excusedDays: buildExcusedDays('2027-02-07')},
    });

    await pressButton('Still excused');

    expect(
      screen.getByRole('switch', {name: 'Also excuse 1 Ramadan fast'}),
    ).toBeChecked();
  });
});

describe('around Ramadan', () => {
  it('shows no Taraweeh row and no Ramadan day on an ordinary day', async () => {
    await renderApp({today: '2027-01-10'});

    expect(screen.queryByText(/Taraweeh|Ramadan day/)).toBeNull();
  });

  it('adds the Taraweeh row in one tap on the eve', async () => {
    await renderApp({today: '2027-02-07'});

    await pressButton('Show Taraweeh');

    expect(
      screen.getByRole('button', {name: 'Taraweeh: Not yet'}),
    ).toBeOnTheScreen();
  });

  it('hints at the Hijri adjustment on the first day', async () => {
    await renderApp({today: '2027-02-08'});

    expect(
      screen.getByText('Different date where you live?'),
    ).toBeOnTheScreen();
  });

  it('opens the adjustment from the Hijri date', async () => {
    await renderApp({today: '2027-01-10'});

    await pressButton(/^2 Sha'ban 1448/);

    expect(
      screen.getByRole('button', {name: 'Increase Hijri adjustment'}),
    ).toBeOnTheScreen();
  });

  it('moves only the Hijri date with an offset of -1', async () => {
    await renderApp({today: '2026-02-19', settings: {hijriOffset: -1}});

    expect(screen.getByText('1 Ramadan 1447')).toBeOnTheScreen();
    expect(screen.getByText('Thursday, 19 February 2026')).toBeOnTheScreen();
  });
});
