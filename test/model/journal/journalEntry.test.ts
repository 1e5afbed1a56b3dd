import {
  createDraft,
  hasDraftChanges,
  parseJournalDraft,
} from '../../../src/model/journal/journalEntry';
import {buildJournalEntry} from '../../support/recordBuilders';

const TODAY = '2027-01-10';
const TIMESTAMP = '2027-01-10T12:00:00.000Z';

function parseFields(fields, entry = null) {
  return parseJournalDraft(
    {...createDraft(entry, TODAY), ...fields},
    entry,
    TODAY,
    TIMESTAMP,
  );
}

describe('parseJournalDraft', () => {
  it('makes an untitled reflection of today from a body alone', () => {
    expect(parseFields({body: 'A quiet morning'}).record).toEqual({
      id: expect.any(String),
      date: '2027-01-10',
      title: null,
      body: 'A quiet morning',
      category: 'reflection',
      createdAt: '2027-01-10T12:00:00.000Z',
      updatedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it.each(['', ' \n '])('requires a body instead of %j', body => {
    expect(parseFields({title: 'Title', body}).errors).toEqual({
      body: 'inputErrors.required',
    });
  });

  it('keeps the spaces and line breaks around a body', () => {
    expect(parseFields({body: '  First\n\nSecond\n'}).record.body).toBe(
      '  First\n\nSecond\n',
    );
  });

  it('refuses a date in the future', () => {
    expect(parseFields({body: 'Text', date: '2027-01-11'}).errors).toEqual({
      date: 'inputErrors.futureDate',
    });
  });

  it('keeps the date of an entry that is already dated after today', () => {
    const entry = buildJournalEntry({date: '2027-01-11'});

    expect(parseFields({body: 'Edited'}, entry).record.date).toBe('2027-01-11');
  });

  it('keeps the id and creation time of an edited entry', () => {
    const entry = buildJournalEntry({
      id: 'entry-1',
      createdAt: '2026-05-01T08:00:00.000Z',
    });

    expect(parseFields({body: 'Edited'}, entry).record).toMatchObject({
      id: 'entry-1',
      createdAt: '2026-05-01T08:00:00.000Z',
      updatedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('accepts a title of 200 and a body of 100,000 characters', () => {
    expect(
      parseFields({title: 'a'.repeat(200), body: 'a'.repeat(100_000)}).errors,
    ).toBeUndefined();
  });

  it('refuses a title of 201 and a body of 100,001 characters', () => {
    expect(
      parseFields({title: 'a'.repeat(201), body: 'a'.repeat(100_001)}).errors,
    ).toEqual({
      title: 'inputErrors.titleTooLong',
      body: 'inputErrors.bodyTooLong',
    });
  });

  it('refuses a NUL character, at which the database would truncate the text', () => {
    expect(parseFields({body: 'Before\0after'}).errors).toEqual({
      body: 'inputErrors.nullCharacter',
    });
  });
});

describe('hasDraftChanges', () => {
  it.each([
    [{}, false],
    [{body: ' \n'}, false],
    [{category: 'dua'}, false],
    [{title: 'Title'}, true],
    [{body: 'Text'}, true],
  ])('of a new entry with %j is %s', (fields, expected) => {
    expect(
      hasDraftChanges({...createDraft(null, TODAY), ...fields}, null),
    ).toBe(expected);
  });

  it.each([
    [{}, false],
    [{body: ''}, true],
    [{category: 'dua'}, true],
    [{date: '2027-01-09'}, true],
  ])('of an existing entry with %j is %s', (fields, expected) => {
    const entry = buildJournalEntry({category: 'reflection'});

    expect(
      hasDraftChanges({...createDraft(entry, TODAY), ...fields}, entry),
    ).toBe(expected);
  });
});
