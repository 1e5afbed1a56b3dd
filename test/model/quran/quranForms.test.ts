import {
  findLocationPara,
  parseBookmarkForm,
  parseQuranGoalForm,
  parseReadingForm,
} from '../../../src/model/quran/quranForms';
import {buildQuranCycle} from '../../support/recordBuilders';

describe('parseReadingForm', () => {
  it.each([
    ['١٢', 12],
    ['۱۲', 12],
    [' 12 ', 12],
    ['5,25', 5.25],
    ['0.01', 0.01],
    ['604', 604],
  ])('reads "%s" as %d pages', (pages, expectedPages) => {
    const {record} = parseReadingForm(
      {date: '2027-01-10', para: 3, pages},
      '2027-01-10',
    );

    expect(record).toEqual({date: '2027-01-10', para: 3, pages: expectedPages});
  });

  it.each([
    ['', 'inputErrors.required'],
    ['0', 'inputErrors.notPositive'],
    ['-2', 'inputErrors.notPositive'],
    ['604.01', 'inputErrors.tooManyPages'],
    ['12.505', 'inputErrors.tooManyDecimals'],
    ['1e3', 'inputErrors.notANumber'],
    ['1,2,3', 'inputErrors.misplacedSeparator'],
  ])('refuses "%s" pages with %s', (pages, expectedError) => {
    const {errors} = parseReadingForm(
      {date: '2027-01-10', para: 3, pages},
      '2027-01-10',
    );

    expect(errors).toEqual({pages: expectedError});
  });

  it('refuses a future date', () => {
    const {errors} = parseReadingForm(
      {date: '2027-01-11', para: 3, pages: '4'},
      '2027-01-10',
    );

    expect(errors).toEqual({date: 'inputErrors.futureDate'});
  });

  it('accepts the unchanged future date of a stored reading', () => {
    const {record} = parseReadingForm(
      {date: '2027-01-11', para: 3, pages: '4'},
      '2027-01-10',
      '2027-01-11',
    );

    expect(record.date).toBe('2027-01-11');
  });
});

describe('parseQuranGoalForm', () => {
  it.each([
    ['30', 'paras', 30],
    ['604', 'pages', 604],
    ['٠٫٥', 'paras', 0.5],
  ])('accepts %s %s', (dailyTarget, unit, expectedTarget) => {
    expect(parseQuranGoalForm({unit, dailyTarget}).record).toEqual({
      unit,
      dailyTarget: expectedTarget,
    });
  });

  it.each([
    ['0', 'pages', 'inputErrors.notPositive'],
    ['0', 'paras', 'inputErrors.notPositive'],
    ['31', 'paras', 'inputErrors.tooManyParas'],
    ['605', 'pages', 'inputErrors.tooManyPages'],
    ['', 'pages', 'inputErrors.required'],
  ])('refuses "%s" %s with %s', (dailyTarget, unit, expectedError) => {
    expect(parseQuranGoalForm({unit, dailyTarget}).errors).toEqual({
      dailyTarget: expectedError,
    });
  });
});

describe('parseBookmarkForm', () => {
  it.each([
    ['٧', 7],
    [' ', null],
  ])('reads the ayah "%s" as %s', (ayah, expectedAyah) => {
    const {record} = parseBookmarkForm(
      {bookmarkPara: 1, bookmarkSurah: 1, ayah},
      buildQuranCycle(),
    );

    expect(record.bookmarkAyah).toBe(expectedAyah);
  });

  it.each([
    ['8', 'inputErrors.ayahOutOfRange'],
    ['2.5', 'inputErrors.notWholeNumber'],
    ['two', 'inputErrors.notANumber'],
  ])('refuses the ayah "%s" of surah 1 with %s', (ayah, expectedError) => {
    const {errors} = parseBookmarkForm(
      {bookmarkPara: 1, bookmarkSurah: 1, ayah},
      buildQuranCycle(),
    );

    expect(errors).toEqual({bookmarkAyah: expectedError});
  });
});

describe('findLocationPara', () => {
  it('returns to the chosen para once the ayah fits it', () => {
    expect(
      findLocationPara({bookmarkPara: 22, bookmarkSurah: 36, ayah: '22'}, 23),
    ).toBe(23);
  });

  it('returns the Madani para when the chosen para does not fit', () => {
    expect(
      findLocationPara({bookmarkPara: 6, bookmarkSurah: 5, ayah: '82'}, 1),
    ).toBe(7);
  });

  it("keeps the form's para without a surah", () => {
    expect(
      findLocationPara({bookmarkPara: 22, bookmarkSurah: null, ayah: '5'}, 1),
    ).toBe(22);
  });

  it("keeps the form's para for an ayah that the surah lacks", () => {
    expect(
      findLocationPara({bookmarkPara: 23, bookmarkSurah: 36, ayah: '840'}, 1),
    ).toBe(23);
  });
});
