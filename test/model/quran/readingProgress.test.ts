import {
  summarizeParas,
  UNREAD_PARAS,
} from '../../../src/model/quran/cycleProgress';
import {
  calculateDailyProgress,
  calculateReadingPace,
  calculateRequiredPace,
  inferDailyGoal,
  projectFinishDate,
  suggestPageCount,
} from '../../../src/model/quran/readingProgress';
import {
  buildCompleteParas,
  buildReadingLog,
} from '../../support/recordBuilders';

const TODAY = '2027-01-10';

describe('calculateDailyProgress', () => {
  it('counts 10 pages of para 2 and 21 of para 1 as 1.5 paras', () => {
    const readings = [
      buildReadingLog({date: TODAY, para: 2, pages: 10}),
      buildReadingLog({date: TODAY, para: 1, pages: 21}),
    ];

    expect(calculateDailyProgress(readings, 'paras', TODAY)).toBe(1.5);
  });

  it('adds 0.1 and 0.2 pages to exactly 0.3', () => {
    const readings = [
      buildReadingLog({date: TODAY, pages: 0.1}),
      buildReadingLog({date: TODAY, pages: 0.2}),
    ];

    expect(calculateDailyProgress(readings, 'pages', TODAY)).toBe(0.3);
  });

  it('omits earlier and later readings', () => {
    const readings = [
      buildReadingLog({date: '2027-01-09'}),
      buildReadingLog({date: '2027-01-11'}),
    ];

    expect(calculateDailyProgress(readings, 'pages', TODAY)).toBe(0);
  });
});

describe('inferDailyGoal', () => {
  it('sums the last reading day before today', () => {
    const readings = [
      buildReadingLog({date: '2027-01-07', pages: 20}),
      buildReadingLog({date: '2027-01-08', para: 1, pages: 1}),
      buildReadingLog({date: '2027-01-08', para: 2, pages: 9}),
      buildReadingLog({date: TODAY, pages: 3}),
    ];

    expect(inferDailyGoal(readings, TODAY)).toEqual({
      unit: 'pages',
      dailyTarget: 10,
    });
  });

  it('returns null without an earlier reading', () => {
    expect(inferDailyGoal([buildReadingLog({date: TODAY})], TODAY)).toBeNull();
  });
});

describe('suggestPageCount', () => {
  it.each([
    [4, 6],
    [10, 10],
  ])('follows %i of 10 pages with %i', (pages, expectedPages) => {
    const readings = [buildReadingLog({date: TODAY, para: 1, pages})];
    const paras = summarizeParas([], readings);
    const goal = {unit: 'pages', dailyTarget: 10};

    expect(suggestPageCount(readings, goal, paras, 1, TODAY)).toBe(
      expectedPages,
    );
  });

  it('follows 10 pages of para 1 with exactly 11 for a goal of one para', () => {
    const readings = [buildReadingLog({date: TODAY, para: 1, pages: 10})];
    const paras = summarizeParas([], readings);
    const goal = {unit: 'paras', dailyTarget: 1};

    expect(suggestPageCount(readings, goal, paras, 1, TODAY)).toBe(11);
  });

  it.each([
    [1, 41],
    [6, 40],
    [30, 23],
  ])('measures two paras from para %i as %i pages', (para, expectedPages) => {
    const goal = {unit: 'paras', dailyTarget: 2};

    expect(suggestPageCount([], goal, UNREAD_PARAS, para, TODAY)).toBe(
      expectedPages,
    );
  });

  it('stops at the last page of the mushaf', () => {
    const paras = summarizeParas(buildCompleteParas(29), [
      {para: 30, pages: 20},
    ]);
    const goal = {unit: 'pages', dailyTarget: 21};

    expect(suggestPageCount([], goal, paras, 30, TODAY)).toBe(3);
  });

  it('measures a done para by its full length', () => {
    const paras = summarizeParas(buildCompleteParas(30), []);
    const goal = {unit: 'paras', dailyTarget: 1};

    expect(suggestPageCount([], goal, paras, 1, TODAY)).toBe(21);
  });
});

describe('calculateReadingPace', () => {
  it('averages the last 14 days', () => {
    const readings = [
      buildReadingLog({date: '2026-12-27', pages: 100}),
      buildReadingLog({date: '2026-12-28', pages: 28}),
      buildReadingLog({date: '2027-01-11', pages: 100}),
    ];

    expect(calculateReadingPace(readings, '2026-11-01', TODAY)).toBe(2);
  });

  it('omits the days before the first cycle', () => {
    const readings = [buildReadingLog({date: TODAY, pages: 20})];

    expect(calculateReadingPace(readings, '2027-01-09', TODAY)).toBe(10);
  });

  it('includes the days since a reading that predates the first cycle', () => {
    const readings = [buildReadingLog({date: '2027-01-07', pages: 20})];

    expect(calculateReadingPace(readings, TODAY, TODAY)).toBe(5);
  });

  it('is 0 without readings', () => {
    expect(calculateReadingPace([], TODAY, TODAY)).toBe(0);
  });
});

describe('projectFinishDate', () => {
  it('rounds a partial day up', () => {
    expect(projectFinishDate(41, 20, '2027-01-10')).toBe('2027-01-13');
  });

  it.each([
    [604, 0],
    [604, 0.0001],
    [0, 20],
    [0, 0],
  ])('returns null for %d pages at %d a day', (remainingPages, pace) => {
    expect(projectFinishDate(remainingPages, pace, TODAY)).toBeNull();
  });
});

describe('calculateRequiredPace', () => {
  it.each([
    [604, '2027-01-30', 21],
    [504, '2027-01-20', 26],
    [10.5, '2027-01-01', 11],
  ])(
    'spreads %d pages from 1 January to %s as %i a day',
    (remainingPages, targetDate, expectedPace) => {
      expect(
        calculateRequiredPace(remainingPages, targetDate, '2027-01-01'),
      ).toBe(expectedPace);
    },
  );

  it('returns null once the date has passed', () => {
    expect(calculateRequiredPace(604, '2027-01-09', '2027-01-10')).toBeNull();
  });
});
