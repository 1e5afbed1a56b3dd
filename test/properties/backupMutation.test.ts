import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep';
import get from 'lodash-es/get';
import mapValues from 'lodash-es/mapValues';
import set from 'lodash-es/set';
import {importBackup, pickBackup} from '../../src/store/backup/backupThunks';
import sample from '../fixtures/backupVersion1.json';
import {createTestStore} from '../support/createTestServices';
import {buildGoal, buildJournalEntry} from '../support/recordBuilders';
import {PROPERTY_OPTIONS} from './propertyOptions';

const SAMPLE_TEXT = JSON.stringify(sample);

function listPaths(value, path = []) {
  return typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [
        [...path, key],
        ...listPaths(value[key], [...path, key]),
      ])
    : [];
}

function replaceValue(path, value) {
  return JSON.stringify(set(cloneDeep(sample), path, value));
}

const pathArbitrary = fc.constantFrom(...listPaths(sample));

/** A value from the same field of another record, which produces duplicate keys. */
const copiedFieldArbitrary = pathArbitrary.map(path => {
  const [section, , ...field] = path;
  return replaceValue(path, get(sample, [section, 0, ...field]));
});

const mutatedBackupArbitrary = fc.oneof(
  copiedFieldArbitrary,
  fc
    .tuple(
      pathArbitrary,
      fc.oneof(fc.jsonValue(), fc.string(), fc.nat(40), fc.constant(undefined)),
    )
    .map(([path, value]) => replaceValue(path, value)),
  fc
    .tuple(fc.nat(SAMPLE_TEXT.length), fc.string({maxLength: 1}))
    .map(
      ([index, text]) =>
        SAMPLE_TEXT.slice(0, index) + text + SAMPLE_TEXT.slice(index + 1),
    ),
);

function convertToSets(records) {
  return mapValues(records, list => new Set(list));
}

function listExpectedRecords(backup) {
  const {settings, quranGoal} = backup;
  const lists = Object.entries(backup).filter(([, value]) =>
    Array.isArray(value),
  );
  return {
    ...Object.fromEntries(lists),
    settings: [{...settings, onboarded: true}],
    quranGoal: quranGoal ? [quranGoal] : [],
    journalDraft: [],
    lastExport: [],
  };
}

it('imports a mutated backup whole or changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedBackupArbitrary, async content => {
      const {store, repository, backupFiles} = await createTestStore({
        records: {goals: [buildGoal()], journalEntries: [buildJournalEntry()]},
      });
      const originalRecords = repository.readAllRecords();
      backupFiles.pickResult = {status: 'picked', content};

      const {backup} = await store.dispatch(pickBackup());
      if (backup) {
        store.dispatch(importBackup(backup, true));
      }

      expect(convertToSets(repository.readAllRecords())).toEqual(
        convertToSets(backup ? listExpectedRecords(backup) : originalRecords),
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 300},
  );
});
