import {StackActions, useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useDraftAutosave} from '../../hooks/useDraftAutosave';
import {useForm} from '../../hooks/useForm';
import {
  createDraft,
  hasDraftChanges,
  type JournalDraft,
  type JournalEntry,
  parseJournalDraft,
} from '../../model/journal/journalEntry';
import {
  deleteJournalEntry,
  discardDraft,
  saveJournalEntry,
} from '../../store/journal/journalThunks';
import type {AppThunk} from '../../store/storeTypes';
import ActionButton from '../ActionButton';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import IconButton from '../IconButton';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import Notice from '../Notice';
import EntryFields from './EntryFields';

interface EntryEditorProps {
  /** Null for a new entry. */
  entry: JournalEntry | null;
  restoredDraft: JournalDraft | null;
}

const EntryEditor: React.FC<EntryEditorProps> = ({entry, restoredDraft}) => {
  const {t, today} = useLocalization();
  const {clock} = useServices();
  const navigation = useNavigation();
  const commitAndClose = useCommitAndClose();
  const form = useForm(restoredDraft ?? createDraft(entry, today), draft =>
    parseJournalDraft(draft, entry, today, clock.getTimestamp()),
  );
  const {flushDraft, stopAutosave} = useDraftAutosave(
    hasDraftChanges(form.values, entry) ? form.values : null,
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const finishWith = (write: AppThunk<boolean>): void => {
    setIsConfirmingDelete(false);
    flushDraft();
    commitAndClose(write, () => {
      stopAutosave();
      navigation.dispatch(StackActions.pop());
    });
  };

  return (
    <ScreenLayout
      title={t(entry ? 'journal.editEntry' : 'journal.newEntry')}
      hasBackButton
      headerAccessory={
        <>
          {entry && (
            <IconButton
              icon="remove"
              accessibilityLabel={t('journal.delete.action')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
          <ActionButton
            label={t('common.save')}
            icon="check"
            isCompact
            onPress={() =>
              form.submit(record => finishWith(saveJournalEntry(record)))
            }
          />
        </>
      }>
      <ScreenScrollView>
        {restoredDraft && (
          <Notice
            tone="accent"
            icon="edit"
            message={t('journal.draft.restored')}
            action={{
              label: t('journal.draft.discard'),
              onPress: () => finishWith(discardDraft()),
            }}
          />
        )}
        <EntryFields form={form} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={() => !flushDraft()} />
      {entry && isConfirmingDelete && (
        <ConfirmDialog
          icon="remove"
          title={t('journal.delete.title')}
          message={t('journal.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => finishWith(deleteJournalEntry(entry))}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default EntryEditor;
