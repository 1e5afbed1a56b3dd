import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {readDraft} from '../../store/journal/journalThunks';
import Notice from '../Notice';

const DraftNotice: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const draft = useRepositoryQuery('journalDraft', readDraft);

  return (
    draft && (
      <Notice
        tone="accent"
        icon="edit"
        message={t('journal.draft.title')}
        action={{
          label: t('journal.draft.continue'),
          onPress: () =>
            navigation.navigate('JournalEditor', {entryId: draft.entryId}),
        }}
      />
    )
  );
};

export default DraftNotice;
