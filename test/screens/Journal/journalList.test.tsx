import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList, StyleSheet} from 'react-native';
import {shiftDate} from '../../../src/utils/localDate';
import {buildJournalEntry} from '../../support/recordBuilders';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openJournal(entryFields, settings?) {
  const services = await renderApp({
    settings,
    records: {journalEntries: entryFields.map(buildJournalEntry)},
  });
  await openTab('journal');
  return services;
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

function buildDailyEntries(entryCount) {
  return Array.from({length: entryCount}, (_, index) =>
    buildJournalEntry({
      date: shiftDate('2027-01-10', -index),
      body: `Page ${index}`,
    }),
  );
}

it('shows the first entry that is written from the empty state', async () => {
  await openJournal([]);

  await pressButton('Write your first entry');
  enterText('Entry text', 'Bismillah');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: /Bismillah/})).toBeOnTheScreen();
});

it('lists entries newest first under their months', async () => {
  await openJournal([
    {body: 'Page A', date: '2026-12-31'},
    {body: 'Page B', date: '2027-01-01'},
    {body: 'Page C', date: '2027-01-09'},
  ]);

  expect(listTexts(/^Page|^(January|December) \d{4}$/)).toEqual([
    'January 2027',
    'Page C',
    'Page B',
    'December 2026',
    'Page A',
  ]);
});

it('shows only the chosen category', async () => {
  await openJournal([
    {body: 'Page A', category: 'dua'},
    {body: 'Page B', category: 'gratitude'},
  ]);

  await pressRadio('Dua');

  expect(listTexts(/^Page/)).toEqual(['Page A']);
});

it('shows only the entries that match the search', async () => {
  await openJournal([{body: 'Page on sabr'}, {body: 'Page on shukr'}]);

  await pressButton('Search your journal');
  enterText('Search your journal', 'SABR');
  await advanceTime(250);

  expect(listTexts(/^Page/)).toEqual(['Page on sabr']);
});

it('offers to show all entries when nothing matches', async () => {
  await openJournal([{body: 'Page A', category: 'dua'}]);
  await pressRadio('Gratitude');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(listTexts(/^Page/)).toEqual(['Page A']);
});

it.each([
  ['en', 'رب زدني علما', 'rtl', /^IBMPlexSansArabic/],
  ['en', 'شکر ہے', 'rtl', /^NotoNastaliqUrdu/],
  ['ar', 'A quiet morning', 'ltr', /^Sora/],
  ['en', 'Today: شکر ہے', 'ltr', /^IBMPlexSansArabic/],
])(
  'gives an entry its own direction and font in the %s UI: %s',
  async (language, body, writingDirection, fontPattern) => {
    await openJournal([{body}], {language});

    expect(
      StyleSheet.flatten(screen.getByText(body).props.style),
    ).toMatchObject({
      writingDirection,
      fontFamily: expect.stringMatching(fontPattern),
    });
  },
);

it('reads 30 and renders 6 of 3,650 entries for the first screen', async () => {
  const {driver} = await renderApp({
    records: {journalEntries: buildDailyEntries(3650)},
  });
  const executeSpy = jest.spyOn(driver, 'execute');

  await openTab('journal');

  expect(executeSpy.mock.results.flatMap(result => result.value)).toHaveLength(
    30,
  );
  expect(listTexts(/^Page/)).toHaveLength(6);
});

it('loads 30 more entries at the end of the list', async () => {
  await openJournal(buildDailyEntries(100));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});
