import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import {parseBackup} from '../../../src/model/backup/parseBackup';
import sample from '../../fixtures/backupVersion1.json';

/** Parses the sample with a value set at each path. An undefined value omits the field. */
function parseEditedSample(valuesByPath) {
  const document = cloneDeep(sample);
  for (const [path, value] of Object.entries(valuesByPath)) {
    set(document, path, value);
  }
  return parseBackup(JSON.stringify(document));
}

describe('a valid file', () => {
  it.each([
    ['without whitespace', JSON.stringify(sample)],
    ['with a byte order mark', `\ufeff${JSON.stringify(sample)}`],
    ['with CRLF', JSON.stringify(sample, null, 2).replaceAll('\n', '\r\n')],
    ['indented with tabs', JSON.stringify(sample, null, '\t')],
  ])('is read whole %s', (_form, content) => {
    expect(parseBackup(content)).toEqual({backup: sample});
  });

  it('reads an omitted optional field as null', () => {
    const {backup} = parseEditedSample({'fastLogs.1.note': undefined});

    expect(backup.fastLogs[1].note).toBeNull();
  });

  it('gives defaults to omitted excused days, Taraweeh, make-up count and target date', () => {
    const {backup} = parseEditedSample({
      excusedDays: undefined,
      'settings.taraweehEnabled': undefined,
      'settings.priorMakeupFastCount': undefined,
      'quranCycles.0.targetDate': undefined,
    });

    expect(backup).toMatchObject({
      excusedDays: [],
      settings: {taraweehEnabled: false, priorMakeupFastCount: 0},
      quranCycles: [{targetDate: null}],
    });
  });

  it('ignores unknown fields', () => {
    expect(
      parseEditedSample({comment: 'Mine', 'goals.0.color': 'red'}),
    ).toEqual({backup: sample});
  });

  it('accepts any non-empty string as an id', () => {
    const {backup} = parseEditedSample({'goals.0.id': "هدف 'one'"});

    expect(backup.goals[0].id).toBe("هدف 'one'");
  });

  it('converts a timestamp with an offset to UTC', () => {
    const {backup} = parseEditedSample({
      'journalEntries.0.createdAt': '2027-02-09T22:00:00+05:00',
    });

    expect(backup.journalEntries[0].createdAt).toBe('2027-02-09T17:00:00.000Z');
  });

  it('gives an amount two decimals', () => {
    const {backup} = parseEditedSample({'charityRecords.0.amount': '12.5'});

    expect(backup.charityRecords[0].amount).toBe('12.50');
  });
});

describe('a rejected file', () => {
  it.each([
    ['an empty file', '', 'empty'],
    ['a truncated file', JSON.stringify(sample).slice(0, 500), 'malformed'],
    ['plain text', 'Shopping list', 'malformed'],
    ['JSON null', 'null', 'notBackup'],
    ['a JSON array', '[]', 'notBackup'],
    ["another app's JSON", '{"habits": []}', 'notBackup'],
    [
      "another app's version 1",
      '{"schemaVersion": 1, "habits": []}',
      'notBackup',
    ],
    [
      "another app's version 2",
      '{"schemaVersion": 2, "habits": []}',
      'notBackup',
    ],
    [
      'a newer version',
      JSON.stringify({...sample, schemaVersion: 2}),
      'newerVersion',
    ],
  ])('names the cause for %s', (_description, content, cause) => {
    expect(parseBackup(content)).toEqual({rejection: {cause}});
  });

  it.each([
    ['prayerLogs', 2, 'date', '2027-02-30', 'inputErrors.invalidDate'],
    ['prayerLogs', 0, 'status', 'late', 'inputErrors.invalid'],
    ['prayerLogs', 0, 'id', '', 'inputErrors.invalid'],
    ['prayerLogs', 1, 'id', 'prayer-1', 'inputErrors.duplicate'],
    ['fastLogs', 1, 'date', '2027-02-08', 'inputErrors.duplicate'],
    ['fastLogs', 1, 'iftarTime', '05:20', 'inputErrors.iftarNotAfterSuhoor'],
    ['fastLogs', 1, 'suhoorTime', '24:00', 'inputErrors.invalidTime'],
    ['fastLogs', 1, 'note', 'a\0b', 'inputErrors.nullCharacter'],
    ['quranCycles', 0, 'bookmarkAyah', 287, 'inputErrors.ayahOutOfRange'],
    ['paraProgress', 1, 'cycleId', 'cycle-9', 'inputErrors.unknownCycle'],
    ['readingLogs', 1, 'cycleId', 'cycle-9', 'inputErrors.unknownCycle'],
    ['readingLogs', 1, 'id', 'reading-1', 'inputErrors.duplicate'],
    ['readingLogs', 0, 'pages', 605, 'inputErrors.tooManyPages'],
    ['journalEntries', 0, 'body', undefined, 'inputErrors.required'],
    ['journalEntries', 0, 'createdAt', 'yesterday', 'inputErrors.invalidDate'],
    ['goals', 0, 'progress', 31, 'inputErrors.progressAboveTarget'],
    ['goals', 0, 'status', 'completed', 'inputErrors.goalStatusMismatch'],
    ['charityRecords', 0, 'amount', '12.505', 'inputErrors.tooManyDecimals'],
    ['charityRecords', 0, 'amount', '0', 'inputErrors.notPositive'],
    [
      'charityRecords',
      0,
      'obligation',
      'voluntary',
      'inputErrors.obligationMismatch',
    ],
  ])(
    'names %s[%i].%s when it is %j',
    (section, index, field, value, message) => {
      expect(
        parseEditedSample({[`${section}.${index}.${field}`]: value}),
      ).toEqual({
        rejection: {cause: 'invalidRecord', section, index, field, message},
      });
    },
  );

  it.each([
    ['prayerLogs', 7, 'date, prayer'],
    ['excusedDays', 1, 'date'],
    ['quranCycles', 1, 'id'],
    ['paraProgress', 2, 'cycleId, para'],
    ['journalEntries', 1, 'id'],
    ['goals', 1, 'id'],
    ['charityRecords', 1, 'id'],
  ])(
    'names %s[%i] when it repeats the %s of the first record',
    (section, index, field) => {
      expect(
        parseEditedSample({[`${section}.${index}`]: sample[section][0]}),
      ).toEqual({
        rejection: {
          cause: 'invalidRecord',
          section,
          index,
          field,
          message: 'inputErrors.duplicate',
        },
      });
    },
  );

  it('names an invalid setting', () => {
    expect(parseEditedSample({'settings.hijriOffset': 3}).rejection).toEqual({
      cause: 'invalidRecord',
      section: 'settings',
      field: 'hijriOffset',
      message: 'inputErrors.invalid',
    });
  });

  it('names a missing list rather than importing it as empty', () => {
    expect(parseEditedSample({journalEntries: undefined}).rejection).toEqual({
      cause: 'invalidRecord',
      section: 'journalEntries',
      message: 'inputErrors.required',
    });
  });
});
