import {shiftDate} from '../../../src/utils/localDate';
import {createTestServices} from '../../support/createTestServices';
import {buildJournalEntry} from '../../support/recordBuilders';

async function listBodies(entryFields, filter = {}, limit = 30) {
  const {repository} = await createTestServices({
    records: {journalEntries: entryFields.map(buildJournalEntry)},
  });
  return repository
    .readJournalEntries({category: null, searchText: '', ...filter}, limit)
    .map(entry => entry.body);
}

function searchBodies(bodies, searchText) {
  return listBodies(
    bodies.map(body => ({body})),
    {searchText},
  );
}

it('orders entries by date, then by creation time, newest first', async () => {
  const bodies = await listBodies([
    {
      body: 'Evening',
      date: '2027-01-09',
      createdAt: '2027-01-09T20:00:00.000Z',
    },
    {
      body: 'Backdated',
      date: '2027-01-01',
      createdAt: '2027-01-10T09:00:00.000Z',
    },
    {
      body: 'Morning',
      date: '2027-01-09',
      createdAt: '2027-01-09T06:00:00.000Z',
    },
  ]);

  expect(bodies).toEqual(['Evening', 'Morning', 'Backdated']);
});

it('filters by category', async () => {
  const entries = [
    {body: 'A dua', category: 'dua'},
    {body: 'Thanks', category: 'gratitude'},
  ];

  expect(await listBodies(entries, {category: 'dua'})).toEqual(['A dua']);
});

it('searches within the category', async () => {
  const entries = [
    {body: 'For rain', category: 'dua'},
    {body: 'It rained', category: 'gratitude'},
  ];

  expect(
    await listBodies(entries, {category: 'dua', searchText: 'rain'}),
  ).toEqual(['For rain']);
});

it('searches titles', async () => {
  const entries = [{title: 'Umrah', body: 'Day one'}, {body: 'Day two'}];

  expect(await listBodies(entries, {searchText: 'umrah'})).toEqual(['Day one']);
});

it.each([
  ['letter case', 'Sabr and shukr', 'SABR'],
  ['the case of non-ASCII letters', 'ÇAĞRI', 'çağri'],
  ['diacritics in the entry', 'رَبِّ زِدْنِي عِلْمًا', 'زدني'],
  ['diacritics in the search', 'رب زدني علما', 'زِدْنِي'],
  ['the order of words', 'Sabr and shukr', 'shukr sabr'],
])('ignores %s', async (_difference, body, searchText) => {
  expect(await searchBodies([body, 'Other'], searchText)).toEqual([body]);
});

it.each(['%', '_', "'", '"', '\\', '*', '?', '[', '🤲'])(
  'searches for %s as an ordinary character',
  async character => {
    expect(await searchBodies([`a${character}b`, 'acb'], character)).toEqual([
      `a${character}b`,
    ]);
  },
);

it('stores and finds quotes, %, emoji, Arabic and line breaks exactly', async () => {
  const body = `She said "it's 100%" 🤲\n\nالحمد لله\r\nEnd`;

  expect(await searchBodies([body, 'Other'], body)).toEqual([body]);
});

it('finds the oldest of 1,200 entries', async () => {
  const entries = Array.from({length: 1200}, (_, index) => ({
    date: shiftDate('2027-01-10', -index),
    body: index === 1199 ? 'The first page' : 'Another day',
  }));

  expect(await listBodies(entries, {searchText: 'first'})).toEqual([
    'The first page',
  ]);
});

it('returns the newest matches up to the limit', async () => {
  const entries = [
    {body: 'Day 1', date: '2027-01-01'},
    {body: 'Day 2', date: '2027-01-02'},
    {body: 'Day 3', date: '2027-01-03'},
  ];

  expect(await listBodies(entries, {searchText: 'day'}, 2)).toEqual([
    'Day 3',
    'Day 2',
  ]);
});
