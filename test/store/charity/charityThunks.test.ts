import {
  deleteCharityRecord,
  saveCharityRecord,
} from '../../../src/store/charity/charityThunks';
import {undoLastChange} from '../../../src/store/commitChanges';
import {createTestStore} from '../../support/createTestServices';
import {buildCharityRecord} from '../../support/recordBuilders';

it('stores 19.99 and 4.35 as 2,434 hundredths', async () => {
  const {store, repository} = await createTestStore();

  store.dispatch(
    saveCharityRecord(buildCharityRecord({amount: '19.99'}), null),
  );
  store.dispatch(saveCharityRecord(buildCharityRecord({amount: '4.35'}), null));

  expect(
    repository.readCharitySubtotals({start: '2027-01-01', end: '2027-01-31'}),
  ).toMatchObject([{amountHundredths: 2434}]);
});

it('stores the largest amount exactly', async () => {
  const {store, repository} = await createTestStore();

  store.dispatch(
    saveCharityRecord(buildCharityRecord({amount: '99999999999.99'}), null),
  );

  expect(repository.readCollection('charityRecords')).toMatchObject([
    {amount: '99999999999.99'},
  ]);
});

it('restores every field of a deleted record on undo', async () => {
  const record = buildCharityRecord({
    type: 'fitrana',
    amount: '4.35',
    currency: 'PKR',
    date: '2026-03-19',
    note: "مسجد 100% O'Brien\n🌙",
  });
  const {store, repository} = await createTestStore({
    records: {charityRecords: [record]},
  });
  store.dispatch(deleteCharityRecord(record));
  expect(repository.readCollection('charityRecords')).toEqual([]);

  store.dispatch(undoLastChange());

  expect(repository.readCollection('charityRecords')).toEqual([record]);
});

it('keeps the stored amount when an edit fails', async () => {
  const record = buildCharityRecord({amount: '20.00'});
  const {store, repository, driver} = await createTestStore({
    records: {charityRecords: [record]},
  });
  driver.failsWrites = true;

  store.dispatch(saveCharityRecord({...record, amount: '50.00'}, record));

  expect(repository.readCollection('charityRecords')).toMatchObject([
    {amount: '20.00'},
  ]);
});
