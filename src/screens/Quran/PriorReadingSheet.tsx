import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/Layout/BottomSheet';
import ParaCell from '../../components/Quran/ParaCell';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useParaSummaries} from '../../hooks/useParaSummaries';
import {useProgressRecorder} from '../../hooks/useProgressRecorder';

const PriorReadingSheet: React.FC = () => {
  const {t} = useLocalization();
  const paras = useParaSummaries();
  const recordAndClose = useProgressRecorder(paras);
  const [lastPara, setLastPara] = useState(0);
  const doneParas = paras
    .filter(({para, state}) => para <= lastPara && state !== 'complete')
    .map(({para}) => para);

  return (
    <BottomSheet
      title={t('quran.prior.title')}
      actions={
        <ActionButton
          label={
            lastPara === 0
              ? t('quran.para.markDone')
              : t('quran.prior.action', {para: lastPara})
          }
          isDisabled={doneParas.length === 0}
          onPress={() => recordAndClose([], doneParas)}
        />
      }>
      <AppText variant="caption" color="textMuted">
        {t('quran.prior.explanation')}
      </AppText>
      <View style={styles.grid}>
        {paras.map(({para, state}) => (
          <ParaCell
            key={para}
            para={para}
            state={para <= lastPara ? 'complete' : state}
            onPress={setLastPara}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});

export default PriorReadingSheet;
