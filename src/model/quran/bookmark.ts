import type {ValidationMessage} from '../recordValidation';
import {getAyahCount, PARAS} from './quranTables';

export interface Bookmark {
  bookmarkPara: number;
  bookmarkSurah: number | null;
  bookmarkAyah: number | null;
}

interface AyahReference {
  surah: number;
  ayah: number;
}

/** Madani and Indo-Pak mushafs start seven paras at different ayahs. */
const PARA_CONVENTIONS = ['madaniStart', 'indoPakStart'] as const;

function isAtOrBefore(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah
    ? first.ayah <= second.ayah
    : first.surah < second.surah;
}

/** Returns the para of `reference` in each convention, Madani first. */
function findParas(reference: AyahReference): number[] {
  return PARA_CONVENTIONS.map(
    convention =>
      PARAS.filter(para => isAtOrBefore(para[convention], reference)).length,
  );
}

function isAyahInSurah(surah: number, ayah: number): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= getAyahCount(surah);
}

/** Whether the ayah, or without one any part of the surah, is in the para by either convention. */
function isInPara({
  bookmarkPara,
  bookmarkSurah: surah,
  bookmarkAyah: ayah,
}: Bookmark): boolean {
  if (surah === null) {
    return true;
  }
  const firstPara = Math.min(...findParas({surah, ayah: ayah ?? 1}));
  const lastPara = Math.max(
    ...findParas({surah, ayah: ayah ?? getAyahCount(surah)}),
  );
  return bookmarkPara >= firstPara && bookmarkPara <= lastPara;
}

export function checkBookmark(
  bookmark: Bookmark,
): ValidationMessage | undefined {
  const {bookmarkSurah, bookmarkAyah} = bookmark;
  if (bookmarkSurah === null) {
    return bookmarkAyah === null ? undefined : 'inputErrors.ayahWithoutSurah';
  }
  if (bookmarkAyah !== null && !isAyahInSurah(bookmarkSurah, bookmarkAyah)) {
    return 'inputErrors.ayahOutOfRange';
  }
  return isInPara(bookmark) ? undefined : 'inputErrors.bookmarkOutsidePara';
}

/** Returns the para of the bookmark's surah and ayah, keeping the current para if it fits. */
export function findBookmarkPara(bookmark: Bookmark): number {
  const {bookmarkPara, bookmarkSurah: surah, bookmarkAyah: ayah} = bookmark;
  return surah !== null &&
    checkBookmark(bookmark) === 'inputErrors.bookmarkOutsidePara'
    ? findParas({surah, ayah: ayah ?? 1})[0]
    : bookmarkPara;
}

/** Moves the bookmark to `para`, clearing its surah and ayah if they no longer fit. */
export function moveBookmark(
  {bookmarkSurah, bookmarkAyah}: Bookmark,
  para: number,
): Bookmark {
  const bookmark = {bookmarkPara: para, bookmarkSurah, bookmarkAyah};
  return checkBookmark(bookmark)
    ? {bookmarkPara: para, bookmarkSurah: null, bookmarkAyah: null}
    : bookmark;
}
