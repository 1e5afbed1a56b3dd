import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useEffect, useEffectEvent} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAuthentication} from '../../hooks/useAuthentication';
import {
  journalUnlocked,
  selectIsJournalLocked,
} from '../../store/journal/journalLockSlice';
import EmptyState from '../EmptyState';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import Notice from '../Notice';

interface JournalGateProps {
  hasBackButton?: boolean;
  children: React.ReactNode;
}

/** Mounts `children` only while the journal is unlocked. */
const JournalGate: React.FC<JournalGateProps> = ({hasBackButton, children}) => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsJournalLocked);
  const {authenticate, failureMessage} = useAuthentication();

  const unlockJournal = async (): Promise<void> => {
    if ((await authenticate()) && navigation.isFocused()) {
      dispatch(journalUnlocked());
    }
  };

  // Only arriving on the screen prompts. The prompt itself changes AppState, so prompting on that would loop.
  const promptIfLocked = useEffectEvent(() => isLocked && unlockJournal());
  useEffect(() => {
    if (isFocused) {
      promptIfLocked();
    }
  }, [isFocused]);

  if (!isLocked) {
    return children;
  }
  return (
    <ScreenLayout title={t('tabs.journal')} hasBackButton={hasBackButton}>
      <ScreenScrollView>
        <EmptyState
          icon="lock"
          title={t('journal.lock.title')}
          message={t('journal.lock.message')}
          action={{label: t('journal.lock.unlock'), onPress: unlockJournal}}>
          {failureMessage && <Notice tone="error" message={failureMessage} />}
        </EmptyState>
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default JournalGate;
