import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCharityRecord} from '../../support/recordBuilders';
import {
  enterText,
  openMoreScreen,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openNewRecordSheet(options?) {
  const services = await renderApp(options);
  await openMoreScreen('charity');
  await pressButton('Add record');
  return services;
}

it.each([
  ['PK', 'Currency: Pakistani Rupee · PKR'],
  [null, 'Currency: US Dollar · USD'],
])('starts in the country %s with "%s"', async (countryCode, expectedName) => {
  await openNewRecordSheet({settings: {countryCode}});

  expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
});

it('echoes the amount as it was read', async () => {
  await openNewRecordSheet();

  enterText('Amount', '1,25,000');

  expect(screen.getByText('USD 125,000')).toBeOnTheScreen();
});

it('refuses three decimals inline', async () => {
  const {repository} = await openNewRecordSheet();

  enterText('Amount', '12.505');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 2 decimals.',
  );
  expect(repository.readCollection('charityRecords')).toEqual([]);
});

it('keeps the typed amount through a currency search', async () => {
  await openNewRecordSheet();
  enterText('Amount', '50');

  await pressButton(/^Currency:/);
  enterText('Search by name or code', 'saudi');
  await pressButton(/SAR$/);
  await pressButton('Save');

  expect(screen.getByTestId('charity-total-SAR')).toHaveTextContent('SAR 50');
});

it('selects a currency that was used before in one tap', async () => {
  await openNewRecordSheet({
    records: {charityRecords: [buildCharityRecord({currency: 'GBP'})]},
  });

  await pressRadio('GBP');

  expect(
    screen.getByRole('button', {name: 'Currency: British Pound · GBP'}),
  ).toBeOnTheScreen();
});

it('disables future dates', async () => {
  await openNewRecordSheet({today: '2027-01-10'});

  await pressButton(/^Date: Today/);

  expect(
    screen.getByRole('button', {name: /^Monday, 11 January/}),
  ).toBeDisabled();
});

it('creates one record for a double tap on Save', async () => {
  const {repository} = await openNewRecordSheet();
  enterText('Amount', '50');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(repository.readCollection('charityRecords')).toHaveLength(1);
});

it('saves the typed amount on a retry after a failed write', async () => {
  const {driver} = await openNewRecordSheet();
  enterText('Amount', '50');
  driver.failsWrites = true;
  await pressButton('Save');
  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();

  driver.failsWrites = false;
  await pressButton('Save');

  expect(screen.getByTestId('charity-total-USD')).toHaveTextContent('USD 50');
});

it('saves nothing when the typed amount is discarded', async () => {
  const {repository} = await openNewRecordSheet();
  enterText('Amount', '50');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(repository.readCollection('charityRecords')).toEqual([]);
});

it('moves a Sadqa that is edited to Zakat into the obligatory total', async () => {
  await renderApp({
    records: {
      charityRecords: [buildCharityRecord({type: 'sadqa', amount: '20.50'})],
    },
  });
  await openMoreScreen('charity');

  await pressButton(/^Sadqa/);
  await pressRadio('Zakat');
  await pressButton('Save');

  expect(screen.getByTestId('charity-obligatory-USD')).toHaveTextContent(
    'USD 20.50',
  );
  expect(screen.getByTestId('charity-voluntary-USD')).toHaveTextContent(
    'USD 0',
  );
});

it('keeps an amount that is saved unchanged in Arabic digits', async () => {
  const {repository} = await renderApp({
    settings: {language: 'ar'},
    records: {
      charityRecords: [buildCharityRecord({amount: '1250.50', note: 'Mosque'})],
    },
  });
  await openMoreScreen('charity');
  await pressButton(/Mosque/);
  expect(screen.getByLabelText('المبلغ')).toHaveDisplayValue('١٢٥٠٫٥٠');

  await pressButton('حفظ');

  expect(screen.queryByLabelText('المبلغ')).toBeNull();
  expect(repository.readCollection('charityRecords')).toMatchObject([
    {amount: '1250.50'},
  ]);
});
