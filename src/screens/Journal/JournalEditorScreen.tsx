import React from 'react';
import DraftConflict from '../../components/Journal/DraftConflict';
import EntryEditor from '../../components/Journal/EntryEditor';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {readDraft} from '../../store/journal/journalThunks';
import type {RootScreenProps} from '../../types/routes';

const JournalEditorScreen: React.FC<RootScreenProps<'JournalEditor'>> = ({
  route,
  navigation,
}) => {
  const {entryId} = route.params;
  const draft = useRepositoryQuery('journalDraft', readDraft);

  return draft && draft.entryId !== entryId ? (
    <DraftConflict
      onOpenDraft={() => navigation.setParams({entryId: draft.entryId})}
    />
  ) : (
    <EntryEditor key={entryId} entryId={entryId} storedDraft={draft} />
  );
};

export default JournalEditorScreen;
