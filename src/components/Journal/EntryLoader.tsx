import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {readDraft, saveDraft} from '../../store/journal/journalThunks';
import type {RootScreenProps} from '../../types/routes';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import EntryEditor from './EntryEditor';

interface EntryLoaderProps {
  entryId: string | null;
}

/** Opens the editor with its draft. The one draft may belong to another entry, which is settled first. */
const EntryLoader: React.FC<EntryLoaderProps> = ({entryId}) => {
  const {t} = useLocalization();
  const {repository} = useServices();
  const dispatch = useAppDispatch();
  const navigation =
    useNavigation<RootScreenProps<'JournalEditor'>['navigation']>();
  const [entry] = useState(() =>
    entryId === null ? null : repository.readJournalEntry(entryId),
  );
  const [draft, setDraft] = useState(() => readDraft(repository));

  if (!draft || draft.entryId === entryId) {
    return <EntryEditor entry={entry} restoredDraft={draft} />;
  }

  const handleDraftDiscard = (): void => {
    if (dispatch(saveDraft(null))) {
      setDraft(null);
    }
  };

  return (
    <ScreenLayout title={t('tabs.journal')} hasBackButton>
      <ScreenScrollView>
        <EmptyState
          icon="edit"
          title={t('journal.draft.title')}
          message={t('journal.draft.conflict')}
          action={{
            label: t('journal.draft.open'),
            onPress: () => navigation.setParams({entryId: draft.entryId}),
          }}>
          <ActionButton
            label={t('journal.draft.discard')}
            variant="destructiveText"
            onPress={handleDraftDiscard}
          />
        </EmptyState>
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default EntryLoader;
