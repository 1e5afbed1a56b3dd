import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {discardDraft} from '../../store/journal/journalThunks';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import JournalGate from './JournalGate';

interface DraftConflictProps {
  onOpenDraft(): void;
}

/** Shown instead of the editor while the one draft belongs to another entry. */
const DraftConflict: React.FC<DraftConflictProps> = ({onOpenDraft}) => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();

  return (
    <JournalGate hasBackButton>
      <ScreenLayout title={t('tabs.journal')} hasBackButton>
        <ScreenScrollView>
          <EmptyState
            icon="edit"
            title={t('journal.draft.title')}
            message={t('journal.draft.conflict')}
            action={{label: t('journal.draft.open'), onPress: onOpenDraft}}>
            <ActionButton
              label={t('journal.draft.discard')}
              variant="destructiveText"
              onPress={() => dispatch(discardDraft())}
            />
          </EmptyState>
        </ScreenScrollView>
      </ScreenLayout>
    </JournalGate>
  );
};

export default DraftConflict;
