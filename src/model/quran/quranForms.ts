import type {LocalDate} from '../../utils/localDate';
import {parseNumberInput} from '../../utils/numberParser';
import {checkFormDate} from '../fieldSchemas';
import {validateFormRecord, type ValidationResult} from '../recordValidation';
import {type Bookmark, checkBookmark, findBookmarkPara} from './bookmark';
import {
  type QuranCycle,
  quranCycleSchema,
  type QuranGoal,
  quranGoalSchema,
  type QuranGoalUnit,
  type ReadingFields,
  readingLogSchema,
} from './quranRecords';

export interface ReadingFormValues {
  date: LocalDate;
  para: number;
  pages: string;
}

const readingFieldsSchema = readingLogSchema.pick({
  date: true,
  para: true,
  pages: true,
});

export function parseReadingForm(
  values: ReadingFormValues,
  today: LocalDate,
  storedDate?: LocalDate,
): ValidationResult<ReadingFields> {
  const pages = parseNumberInput(values.pages);
  return validateFormRecord(
    readingFieldsSchema,
    {...values, pages: pages.value},
    {pages: pages.error, date: checkFormDate(values.date, today, storedDate)},
  );
}

export interface QuranGoalFormValues {
  unit: QuranGoalUnit;
  dailyTarget: string;
}

export function parseQuranGoalForm({
  unit,
  dailyTarget,
}: QuranGoalFormValues): ValidationResult<QuranGoal> {
  const {value, error} = parseNumberInput(dailyTarget);
  return validateFormRecord(
    quranGoalSchema,
    {unit, dailyTarget: value},
    {dailyTarget: error},
  );
}

export interface BookmarkFormValues extends Omit<Bookmark, 'bookmarkAyah'> {
  ayah: string;
}

/** An ayah that is blank or not a number is read as absent. */
export function readFormBookmark({
  ayah,
  ...fields
}: BookmarkFormValues): Bookmark {
  return {...fields, bookmarkAyah: parseNumberInput(ayah).value ?? null};
}

/**
 * Returns the para of the form's surah and ayah, which is `chosenPara` where that
 * fits. Without a surah, or with an ayah that it lacks, the form's para stays.
 */
export function findLocationPara(
  values: BookmarkFormValues,
  chosenPara: number,
): number {
  const bookmark = {...readFormBookmark(values), bookmarkPara: chosenPara};
  return values.bookmarkSurah === null ||
    checkBookmark(bookmark) === 'inputErrors.ayahOutOfRange'
    ? values.bookmarkPara
    : findBookmarkPara(bookmark);
}

export function parseBookmarkForm(
  values: BookmarkFormValues,
  cycle: QuranCycle,
): ValidationResult<QuranCycle> {
  const {error} = parseNumberInput(values.ayah);
  return validateFormRecord(
    quranCycleSchema,
    {...cycle, ...readFormBookmark(values)},
    {bookmarkAyah: error === 'inputErrors.required' ? undefined : error},
  );
}
