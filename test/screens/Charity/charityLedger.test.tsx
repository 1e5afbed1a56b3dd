import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {buildCharityRecord} from '../../support/recordBuilders';
import {
  changeAppState,
  enterText,
  launchApp,
  openMoreScreen,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openLedger(charityRecords) {
  const services = await renderApp({
    today: '2027-01-10',
    records: {charityRecords},
  });
  await openMoreScreen('charity');
  return services;
}

it('totals 19.99 and 4.35 as 24.34', async () => {
  await openLedger([
    buildCharityRecord({amount: '19.99'}),
    buildCharityRecord({amount: '4.35'}),
  ]);

  expect(screen.getByTestId('charity-total-USD')).toHaveTextContent(
    'USD 24.34',
  );
});

it('never adds two currencies', async () => {
  await openLedger([
    buildCharityRecord({amount: '20.00', currency: 'USD'}),
    buildCharityRecord({amount: '5000.00', currency: 'PKR'}),
  ]);

  expect(screen.getByTestId('charity-total-USD')).toHaveTextContent('USD 20');
  expect(screen.getByTestId('charity-total-PKR')).toHaveTextContent(
    'PKR 5,000',
  );
});

describe('with records on the last day of 1447 and the first of 1448', () => {
  const records = [
    buildCharityRecord({date: '2026-06-15', amount: '100.00'}),
    buildCharityRecord({date: '2026-06-16', amount: '7.00'}),
  ];

  it('totals only the second in 1448', async () => {
    await openLedger(records);

    expect(screen.getByText('Given in 1448 AH')).toBeOnTheScreen();
    expect(screen.getByTestId('charity-total-USD')).toHaveTextContent('USD 7');
  });

  it('totals only the first in 1447', async () => {
    await openLedger(records);

    await pressButton('Previous year');

    expect(screen.getByText('Given in 1447 AH')).toBeOnTheScreen();
    expect(screen.getByTestId('charity-total-USD')).toHaveTextContent(
      'USD 100',
    );
  });

  it('lists both', async () => {
    await openLedger(records);

    expect(screen.getAllByRole('button', {name: /^Sadqa/})).toHaveLength(2);
  });
});

it('counts a record dated tomorrow once its date arrives', async () => {
  const {clock} = await openLedger([
    buildCharityRecord({date: '2027-01-11', amount: '20.00'}),
  ]);
  expect(
    screen.getByText('Nothing is recorded for this year.'),
  ).toBeOnTheScreen();

  clock.timestamp = '2027-01-11T12:00:00Z';
  await changeAppState('active');

  expect(screen.getByTestId('charity-total-USD')).toHaveTextContent('USD 20');
});

it('lists only Zakat and Fitrana under Obligatory', async () => {
  await openLedger([
    buildCharityRecord({type: 'zakat'}),
    buildCharityRecord({type: 'fitrana'}),
    buildCharityRecord({type: 'sadqa'}),
  ]);

  await pressRadio('Obligatory');

  expect(screen.getAllByText(/^(Zakat|Fitrana)$/)).toHaveLength(2);
  expect(screen.queryByText('Sadqa')).toBeNull();
});

it('offers to show all records when a filter finds none', async () => {
  await openLedger([buildCharityRecord({type: 'sadqa'})]);
  await pressRadio('Obligatory');

  await pressButton('Show all');

  expect(screen.getByText('Sadqa')).toBeOnTheScreen();
});

it('lists a Sadqa that is added under the Obligatory filter', async () => {
  await openLedger([buildCharityRecord({type: 'zakat'})]);
  await pressRadio('Obligatory');

  await pressButton('Add record');
  await pressRadio('Sadqa');
  enterText('Amount', '5');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: /^Sadqa/})).toBeOnTheScreen();
});

it('restores the total when a deletion is undone', async () => {
  await openLedger([buildCharityRecord({amount: '20.00'})]);
  await pressButton(/^Sadqa/);
  await pressButton('Delete this record');
  expect(screen.getByText('A private record of your giving')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByTestId('charity-total-USD')).toHaveTextContent('USD 20');
});

describe('with 2,000 records', () => {
  const records = Array.from({length: 2000}, () =>
    buildCharityRecord({amount: '0.10'}),
  );

  it('renders at most 30 and totals them all', async () => {
    await openLedger(records);

    expect(screen.getAllByText('Sadqa').length).toBeLessThanOrEqual(30);
    expect(screen.getByTestId('charity-total-USD')).toHaveTextContent(
      'USD 200',
    );
  });

  it('reads at most 30 rows in any query from launch to the ledger', async () => {
    const services = await createTestServices({
      records: {charityRecords: records},
    });
    const execute = jest.spyOn(services.driver, 'execute');

    await launchApp(services);
    await openMoreScreen('charity');

    const rowCounts = execute.mock.results.map(({value}) => value.length);
    expect(Math.max(...rowCounts)).toBe(30);
  });
});
