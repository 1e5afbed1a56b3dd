import React, {useState} from 'react';
import LabeledField from '../../components/LabeledField';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import SearchSheet from '../../components/Layout/SearchSheet';
import PickerButton from '../../components/PickerButton';
import ParaStepper from '../../components/Quran/ParaStepper';
import SurahRow from '../../components/Quran/SurahRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {type Bookmark, moveBookmark} from '../../model/quran/bookmark';
import {
  type BookmarkFormValues,
  findLocationPara,
  parseBookmarkForm,
  readFormBookmark,
} from '../../model/quran/quranForms';
import {createQuranCycle} from '../../model/quran/quranRecords';
import {getAyahCount, getSurahName} from '../../model/quran/quranTables';
import {searchSurahs} from '../../model/quran/surahSearch';
import {updateCurrentCycle} from '../../store/quran/cycleThunks';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';

const BookmarkSheet: React.FC = () => {
  const {t, today, language, formatDigits} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const cycle = useAppSelector(selectCurrentCycle) ?? createQuranCycle(today);
  const [isChoosingSurah, setIsChoosingSurah] = useState(false);
  // Kept apart from the form's para, which follows each digit of a partly typed ayah.
  const [chosenPara, setChosenPara] = useState(cycle.bookmarkPara);

  const toFormValues = ({
    bookmarkPara,
    bookmarkSurah,
    bookmarkAyah,
  }: Bookmark): BookmarkFormValues => ({
    bookmarkPara,
    bookmarkSurah,
    ayah: formatDigits(bookmarkAyah ?? ''),
  });
  const {values, errors, isDirty, setValues, submit} = useForm(
    toFormValues(cycle),
    fields => parseBookmarkForm(fields, cycle),
  );
  const surah = values.bookmarkSurah;

  const changeLocation = (fields: Partial<BookmarkFormValues>): void =>
    setValues({
      ...fields,
      bookmarkPara: findLocationPara({...values, ...fields}, chosenPara),
    });

  const handleParaChange = (para: number): void => {
    setChosenPara(para);
    setValues(toFormValues(moveBookmark(readFormBookmark(values), para)));
  };

  const handleSurahSelect = (bookmarkSurah: number): void => {
    setIsChoosingSurah(false);
    const isReplacement = surah !== null && surah !== bookmarkSurah;
    changeLocation({bookmarkSurah, ayah: isReplacement ? '' : values.ayah});
  };

  const saveBookmark = (): void =>
    submit(({bookmarkPara, bookmarkSurah, bookmarkAyah}) =>
      commitAndClose(
        updateCurrentCycle({bookmarkPara, bookmarkSurah, bookmarkAyah}),
      ),
    );

  if (isChoosingSurah) {
    return (
      <SearchSheet
        title={t('quran.bookmark.surah')}
        searchLabel={t('quran.bookmark.searchSurah')}
        findItems={searchSurahs}
        renderItem={item => <SurahRow surah={item} />}
        onSelect={handleSurahSelect}
        onCancel={() => setIsChoosingSurah(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={t('quran.bookmark.title')}
      isDirty={isDirty}
      actions={<FormActions onSave={saveBookmark} />}>
      <ParaStepper para={values.bookmarkPara} onChange={handleParaChange} />
      <LabeledField label={t('quran.bookmark.surah')}>
        <PickerButton
          label={t('quran.bookmark.surah')}
          icon="quran"
          valueText={
            surah === null
              ? null
              : t('quran.bookmark.numberedSurah', {
                  surah,
                  name: getSurahName(surah, language),
                })
          }
          onPress={() => setIsChoosingSurah(true)}
          onClear={() => setValues({bookmarkSurah: null, ayah: ''})}
        />
      </LabeledField>
      <LabeledInput
        label={t('quran.bookmark.ayah')}
        placeholder={
          surah === null
            ? undefined
            : t('quran.bookmark.ayahRange', {lastAyah: getAyahCount(surah)})
        }
        hint={t('quran.bookmark.hint')}
        inputMode="numeric"
        value={values.ayah}
        onChangeText={ayah => changeLocation({ayah})}
        error={errors.bookmarkAyah}
      />
    </BottomSheet>
  );
};

export default BookmarkSheet;
