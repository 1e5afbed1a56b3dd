import {
  findCurrentPara,
  listFinishedParas,
  splitReading,
  summarizeParas,
  sumRemainingPages,
  UNREAD_PARAS,
} from '../../../src/model/quran/cycleProgress';
import {countCycleDays} from '../../../src/model/quran/quranRecords';
import {buildCompleteParas} from '../../support/recordBuilders';

describe('summarizeParas', () => {
  it.each([
    [10, 11],
    [20.9, 0.1],
    [25, 0],
  ])('leaves para 1 after %d pages with %d', (pages, expectedPages) => {
    expect(summarizeParas([], [{para: 1, pages}])[0].remainingPages).toBe(
      expectedPages,
    );
  });

  it('leaves no pages in a done para that has no reading', () => {
    expect(summarizeParas(buildCompleteParas(1), [])[0].remainingPages).toBe(0);
  });

  it('leaves 583 pages after 25 pages of para 1', () => {
    expect(sumRemainingPages(summarizeParas([], [{para: 1, pages: 25}]))).toBe(
      583,
    );
  });
});

describe('findCurrentPara', () => {
  it('returns the bookmarked para while it has pages left', () => {
    expect(findCurrentPara(UNREAD_PARAS, 12)).toBe(12);
  });

  it('skips a para that is read but not marked done', () => {
    expect(findCurrentPara(summarizeParas([], [{para: 1, pages: 21}]), 1)).toBe(
      2,
    );
  });

  it('wraps from para 30 to the first para with pages left', () => {
    const paras = summarizeParas(buildCompleteParas(2), [
      {para: 30, pages: 23},
    ]);

    expect(findCurrentPara(paras, 30)).toBe(3);
  });

  it('returns the bookmarked para when every page is read', () => {
    expect(
      findCurrentPara(summarizeParas(buildCompleteParas(30), []), 30),
    ).toBe(30);
  });
});

describe('splitReading', () => {
  it('keeps a reading that ends with its para whole', () => {
    expect(splitReading({para: 1, pages: 21}, UNREAD_PARAS)).toEqual([
      {para: 1, pages: 21},
    ]);
  });

  it('spreads the excess over the following paras', () => {
    const paras = summarizeParas([], [{para: 1, pages: 15.75}]);

    expect(splitReading({para: 1, pages: 30}, paras)).toEqual([
      {para: 1, pages: 5.25},
      {para: 2, pages: 20},
      {para: 3, pages: 4.75},
    ]);
  });

  it('skips a done para', () => {
    const paras = summarizeParas([{para: 2, state: 'complete'}], []);

    expect(splitReading({para: 1, pages: 25}, paras)).toEqual([
      {para: 1, pages: 21},
      {para: 3, pages: 4},
    ]);
  });

  it('keeps the excess in para 30', () => {
    expect(splitReading({para: 30, pages: 25}, UNREAD_PARAS)).toEqual([
      {para: 30, pages: 25},
    ]);
  });

  it('keeps a repeated reading of a done para in that para', () => {
    const paras = summarizeParas(buildCompleteParas(1), []);

    expect(splitReading({para: 1, pages: 5}, paras)).toEqual([
      {para: 1, pages: 5},
    ]);
  });
});

describe('listFinishedParas', () => {
  it('lists only the paras that the readings leave without pages', () => {
    const readings = [
      {para: 1, pages: 21},
      {para: 2, pages: 19},
    ];

    expect(listFinishedParas(readings, UNREAD_PARAS)).toEqual([1]);
  });

  it('omits a para that is already done', () => {
    const paras = summarizeParas(buildCompleteParas(1), []);

    expect(listFinishedParas([{para: 1, pages: 21}], paras)).toEqual([]);
  });
});

describe('countCycleDays', () => {
  it.each([
    ['2027-02-08', '2027-03-08', 29],
    ['2027-02-08', '2027-02-08', 1],
    ['2027-02-08', '2027-02-07', 1],
  ])('counts %s to %s as %i', (startedAt, completedAt, expectedCount) => {
    expect(countCycleDays(startedAt, completedAt)).toBe(expectedCount);
  });
});
