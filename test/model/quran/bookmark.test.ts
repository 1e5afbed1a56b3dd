import {
  checkBookmark,
  findBookmarkPara,
  moveBookmark,
} from '../../../src/model/quran/bookmark';

function buildBookmark(
  bookmarkPara,
  bookmarkSurah = null,
  bookmarkAyah = null,
) {
  return {bookmarkPara, bookmarkSurah, bookmarkAyah};
}

describe('checkBookmark', () => {
  it('accepts a para without a surah', () => {
    expect(checkBookmark(buildBookmark(12))).toBeUndefined();
  });

  it.each([
    [3, 92, 3, 4],
    [5, 82, 7, 6],
    [9, 93, 11, 10],
    [15, 1, 14, 13],
    [27, 56, 20, 19],
    [29, 45, 20, 21],
    [36, 22, 22, 23],
  ])(
    'accepts %i:%i in Madani para %i and Indo-Pak para %i',
    (surah, ayah, madaniPara, indoPakPara) => {
      expect(
        checkBookmark(buildBookmark(madaniPara, surah, ayah)),
      ).toBeUndefined();
      expect(
        checkBookmark(buildBookmark(indoPakPara, surah, ayah)),
      ).toBeUndefined();
    },
  );

  it.each([
    [36, 21, 23],
    [36, 28, 22],
    [2, 142, 1],
  ])('rejects %i:%i in para %i', (surah, ayah, para) => {
    expect(checkBookmark(buildBookmark(para, surah, ayah))).toBe(
      'inputErrors.bookmarkOutsidePara',
    );
  });

  it.each([8, 0, -1])('rejects ayah %i of surah 1', ayah => {
    expect(checkBookmark(buildBookmark(1, 1, ayah))).toBe(
      'inputErrors.ayahOutOfRange',
    );
  });

  it('rejects an ayah without a surah', () => {
    expect(checkBookmark(buildBookmark(1, null, 5))).toBe(
      'inputErrors.ayahWithoutSurah',
    );
  });

  it.each([1, 2, 3])('accepts surah 2 without an ayah in para %i', para => {
    expect(checkBookmark(buildBookmark(para, 2))).toBeUndefined();
  });

  it('rejects surah 2 without an ayah in para 4', () => {
    expect(checkBookmark(buildBookmark(4, 2))).toBe(
      'inputErrors.bookmarkOutsidePara',
    );
  });
});

describe('findBookmarkPara', () => {
  it('returns the para in which a surah starts', () => {
    expect(findBookmarkPara(buildBookmark(1, 18))).toBe(15);
  });

  it('returns the para of an ayah', () => {
    expect(findBookmarkPara(buildBookmark(1, 2, 255))).toBe(3);
  });

  it('keeps a para that fits by the Indo-Pak convention', () => {
    expect(findBookmarkPara(buildBookmark(23, 36, 22))).toBe(23);
  });
});

describe('moveBookmark', () => {
  it('keeps a surah and ayah that fit the new para', () => {
    expect(moveBookmark(buildBookmark(22, 36, 22), 23)).toEqual({
      bookmarkPara: 23,
      bookmarkSurah: 36,
      bookmarkAyah: 22,
    });
  });

  it('clears a surah and ayah that do not fit the new para', () => {
    expect(moveBookmark(buildBookmark(22, 36, 22), 24)).toEqual({
      bookmarkPara: 24,
      bookmarkSurah: null,
      bookmarkAyah: null,
    });
  });
});
