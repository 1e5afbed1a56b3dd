import React, {useState} from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import BottomSheet from '../../components/Layout/BottomSheet';
import {layoutStyles} from '../../components/layoutStyles';
import NavigationRow from '../../components/NavigationRow';
import Pill from '../../components/Pill';
import PreferenceRow from '../../components/PreferenceRow';
import ProgressBar from '../../components/ProgressBar';
import SectionHeading from '../../components/SectionHeading';
import SwitchRow from '../../components/SwitchRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useParaSummaries} from '../../hooks/useParaSummaries';
import {useProgressRecorder} from '../../hooks/useProgressRecorder';
import {getPara} from '../../model/quran/quranTables';
import {moveBookmarkToPara, reopenPara} from '../../store/quran/cycleThunks';
import {
  selectCurrentCycle,
  selectQuranGoal,
} from '../../store/quran/quranSelectors';
import type {RootScreenProps} from '../../types/routes';

const STATE_TONES = {
  not_started: 'neutral',
  in_progress: 'accent',
  complete: 'primary',
} as const;

const ParaSheet: React.FC<RootScreenProps<'ParaSheet'>> = ({
  route,
  navigation,
}) => {
  const {t, today, language, formatPercent} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const paras = useParaSummaries();
  const recordAndClose = useProgressRecorder(paras);
  const {para, state, pageCount, pagesRead, remainingPages} =
    paras[route.params.para - 1];
  const {arabicName, transliteratedName, firstPage} = getPara(para);
  const isBookmarked = useAppSelector(
    root => selectCurrentCycle(root)?.bookmarkPara === para,
  );
  const isGoalInParas = useAppSelector(
    root => selectQuranGoal(root)?.unit === 'paras',
  );
  const [logsRemainder, setLogsRemainder] = useState(true);

  const fraction = 1 - remainingPages / pageCount;
  const pagesText = t('quran.progressIn.pages', {
    progress: pagesRead,
    count: pageCount,
  });
  const remainder =
    logsRemainder && remainingPages > 0
      ? [{date: today, para, pages: remainingPages}]
      : [];

  return (
    <BottomSheet
      title={t('quran.paraNumber', {para})}
      subtitle={language === 'en' ? transliteratedName : undefined}
      titleAccessory={
        <AppText
          variant="heading"
          typeface="calligraphy"
          language="ar"
          color="onBrandAccent"
          maxFontSizeMultiplier={1}>
          {arabicName}
        </AppText>
      }
      actions={
        <>
          {state === 'complete' ? (
            <ActionButton
              label={t('quran.para.reopen')}
              icon="restart"
              variant="neutral"
              onPress={() => commitAndClose(reopenPara(para))}
            />
          ) : (
            <ActionButton
              label={t('quran.para.markDone')}
              icon="check"
              onPress={() => recordAndClose(remainder, [para])}
            />
          )}
          <ActionButton
            label={t('quran.logReading')}
            variant="tonal"
            onPress={() => navigation.replace('ReadingSheet', {para})}
          />
        </>
      }>
      <View style={layoutStyles.stack}>
        <SectionHeading
          title={
            isGoalInParas
              ? t('quran.para.percentRead', {
                  percent: formatPercent(Math.round(fraction * 100)),
                })
              : pagesText
          }
          subtitle={isGoalInParas ? pagesText : undefined}>
          <Pill label={t(`quran.states.${state}`)} tone={STATE_TONES[state]} />
        </SectionHeading>
        <ProgressBar fraction={fraction} />
        <AppText variant="caption" color="textMuted">
          {t('quran.para.pageRange', {
            firstPage,
            lastPage: firstPage + pageCount - 1,
          })}
        </AppText>
      </View>
      <View>
        {isBookmarked ? (
          <PreferenceRow
            icon="bookmark"
            title={t('quran.para.bookmarkIsHere')}
          />
        ) : (
          <NavigationRow
            icon="bookmark"
            title={t('quran.para.moveBookmark')}
            onPress={() => commitAndClose(moveBookmarkToPara(para))}
          />
        )}
        {remainingPages > 0 && (
          <>
            <Divider />
            <SwitchRow
              icon="quran"
              title={t('quran.para.logRemainder', {count: remainingPages})}
              subtitle={t('quran.para.logRemainderHint')}
              isOn={logsRemainder}
              onChange={setLogsRemainder}
            />
          </>
        )}
      </View>
    </BottomSheet>
  );
};

export default ParaSheet;
