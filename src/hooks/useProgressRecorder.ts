import {StackActions, useNavigation} from '@react-navigation/native';
import type {ParaSummary} from '../model/quran/cycleProgress';
import type {ReadingFields} from '../model/quran/quranRecords';
import {recordProgress} from '../store/quran/cycleThunks';
import {useCommitAndClose} from './useCommitAndClose';

/** Returns a function that records progress and closes the sheet, into the celebration after the last para. */
export function useProgressRecorder(
  paras: ParaSummary[],
): (readings: ReadingFields[], doneParas: number[]) => void {
  const commitAndClose = useCommitAndClose();
  const navigation = useNavigation();
  const celebrate = (): void =>
    navigation.dispatch(StackActions.replace('KhatmCelebration'));

  return (readings, doneParas) => {
    const completesCycle =
      doneParas.length > 0 &&
      paras.every(
        ({para, state}) => state === 'complete' || doneParas.includes(para),
      );
    commitAndClose(
      recordProgress(readings, doneParas),
      completesCycle ? celebrate : undefined,
    );
  };
}
