import {screen} from '@testing-library/react-native';
import {buildQuranCycle} from '../../support/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../support/renderApp';

async function openBookmarkSheet(cycleFields = {}) {
  const services = await renderApp({
    records: {quranCycles: [buildQuranCycle(cycleFields)]},
  });
  await openTab('quran');
  await pressButton(/^Your bookmark/);
  return services;
}

it('fills the para from a searched surah and its ayah', async () => {
  await openBookmarkSheet({bookmarkPara: 1});

  await pressButton('Surah: Not set');
  enterText('Search by name or number', 'yaseen');
  await pressButton(/^36\. Yasin/);
  enterText('Ayah', '58');
  await pressButton('Save');

  expect(screen.getByText('Yasin, ayah 58')).toBeOnTheScreen();
  expect(screen.getByText('Para 23 · Wa Ma Liya')).toBeOnTheScreen();
});

it('keeps the stored para 23 when 36:22 is typed digit by digit', async () => {
  const {repository} = await openBookmarkSheet({
    bookmarkPara: 23,
    bookmarkSurah: 36,
  });

  enterText('Ayah', '2');
  enterText('Ayah', '22');
  await pressButton('Save');

  expect(repository.readCollection('quranCycles')).toMatchObject([
    {bookmarkPara: 23, bookmarkAyah: 22},
  ]);
});

it('keeps a stepped para 23 when 36:22 is typed digit by digit', async () => {
  const {repository} = await openBookmarkSheet({
    bookmarkPara: 22,
    bookmarkSurah: 36,
  });
  await pressButton('Increase Para (juz)');

  enterText('Ayah', '2');
  enterText('Ayah', '22');
  await pressButton('Save');

  expect(repository.readCollection('quranCycles')).toMatchObject([
    {bookmarkPara: 23, bookmarkAyah: 22},
  ]);
});

it('refuses ayah 8 of Al-Fatiha inline', async () => {
  await openBookmarkSheet({bookmarkSurah: 1});

  enterText('Ayah', '8');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This surah has no ayah with that number.',
  );
});

it('clears the surah and ayah when the para moves past them', async () => {
  await openBookmarkSheet({bookmarkPara: 1, bookmarkSurah: 1, bookmarkAyah: 5});

  await pressButton('Increase Para (juz)');

  expect(
    screen.getByRole('button', {name: 'Surah: Not set'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Ayah')).toHaveDisplayValue('');
});

it('keeps the typed ayah when the surah search is closed', async () => {
  await openBookmarkSheet({bookmarkSurah: 1});
  enterText('Ayah', '5');

  await pressButton('Surah: 1. Al-Fatiha');
  await pressButton('Close');

  expect(screen.getByLabelText('Ayah')).toHaveDisplayValue('5');
});
