import React from 'react';
import EntryLoader from '../../components/Journal/EntryLoader';
import JournalGate from '../../components/Journal/JournalGate';
import type {RootScreenProps} from '../../types/routes';

const JournalEditorScreen: React.FC<RootScreenProps<'JournalEditor'>> = ({
  route,
}) => (
  <JournalGate hasBackButton>
    <EntryLoader key={route.params.entryId} entryId={route.params.entryId} />
  </JournalGate>
);

export default JournalEditorScreen;
