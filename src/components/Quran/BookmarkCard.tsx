import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  getPara,
  getParaName,
  getSurah,
  getSurahName,
} from '../../model/quran/quranTables';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import AppText from '../AppText';
import {getStarPoints, STAR_VIEW_BOX} from '../Artwork/shapePaths';
import BrandCard from '../BrandCard';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';

const ORNAMENT_SIZE = 164;

const BookmarkCard: React.FC = () => {
  const {t, language, joinDetails} = useLocalization();
  const palette = usePalette();
  const navigation = useNavigation();
  const cycle = useAppSelector(selectCurrentCycle);
  const para = getPara(cycle?.bookmarkPara ?? 1);
  const surah = cycle?.bookmarkSurah;
  const ayah = cycle?.bookmarkAyah;
  const paraText = t('quran.paraNumber', {para: para.para});

  const getTitle = (): string => {
    if (!surah) {
      return paraText;
    }
    const name = getSurahName(surah, language);
    return ayah
      ? t('quran.bookmark.surahAndAyah', {name, ayah})
      : t('quran.bookmark.surahName', {name});
  };

  return (
    <BrandCard onPress={() => navigation.navigate('BookmarkSheet')}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.row}>
            <Icon id="bookmark" color="onBrandAccent" size={14} />
            <AppText
              variant="captionStrong"
              color="onBrandAccent"
              style={layoutStyles.shrink}>
              {t('quran.bookmark.title')}
            </AppText>
          </View>
          <AppText variant="heading" color="onBrand">
            {getTitle()}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {surah
              ? joinDetails([paraText, getParaName(para.para, language)])
              : t('quran.bookmark.addDetail')}
          </AppText>
        </View>
        <View aria-hidden style={[styles.ornament, layoutStyles.centered]}>
          <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
            <Svg
              width={ORNAMENT_SIZE}
              height={ORNAMENT_SIZE}
              viewBox={STAR_VIEW_BOX}
              style={styles.stars}>
              {[38, 49].map(radius => (
                <Polygon
                  key={radius}
                  points={getStarPoints(radius)}
                  fill="none"
                  stroke={palette.brandHighlight}
                  strokeWidth={0.6}
                />
              ))}
            </Svg>
          </View>
          <AppText
            variant={surah ? 'title' : 'heading'}
            typeface="calligraphy"
            language="ar"
            color="onBrand"
            maxFontSizeMultiplier={1}
            isCentered>
            {surah ? getSurah(surah).arabicName : para.arabicName}
          </AppText>
        </View>
      </View>
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  ornament: {width: 96},
  stars: {flexShrink: 0},
});

export default BookmarkCard;
