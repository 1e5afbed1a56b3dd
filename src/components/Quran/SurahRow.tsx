import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {
  getAyahCount,
  getSurah,
  getSurahName,
} from '../../model/quran/quranTables';
import AppText from '../AppText';
import PreferenceRow from '../PreferenceRow';

interface SurahRowProps {
  surah: number;
}

const SurahRow: React.FC<SurahRowProps> = ({surah}) => {
  const {t, language} = useLocalization();
  return (
    <PreferenceRow
      title={t('quran.bookmark.numberedSurah', {
        surah,
        name: getSurahName(surah, language),
      })}
      subtitle={t('quran.bookmark.ayahCount', {count: getAyahCount(surah)})}>
      {language === 'en' && (
        <AppText
          variant="heading"
          typeface="calligraphy"
          language="ar"
          color="primary">
          {getSurah(surah).arabicName}
        </AppText>
      )}
    </PreferenceRow>
  );
};

export default SurahRow;
