import {StackActions, useNavigation} from '@react-navigation/native';
import React, {useEffect, useEffectEvent, useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useDraftAutosave} from '../../hooks/useDraftAutosave';
import {useForm} from '../../hooks/useForm';
import {
  createDraft,
  type JournalDraft,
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
import JournalGate from './JournalGate';

interface EntryEditorProps {
  /** Null for a new entry. */
  entryId: string | null;
  storedDraft: JournalDraft | null;
}

/** Holds the text outside the gate, so that locking keeps it even when the draft cannot be stored. */
const EntryEditor: React.FC<EntryEditorProps> = ({entryId, storedDraft}) => {
  const {t, today} = useLocalization();
  const {clock, repository} = useServices();
  const navigation = useNavigation();
  const commitAndClose = useCommitAndClose();
  const [entry] = useState(() =>
    entryId === null ? null : repository.readJournalEntry(entryId),
  );
  const form = useForm(storedDraft ?? createDraft(entry, today), draft =>
    parseJournalDraft(draft, entry, today, clock.getTimestamp()),
  );
  const {flushDraft, stopAutosave} = useDraftAutosave(form.values, entry);
  const [isDraftRestored, setIsDraftRestored] = useState(storedDraft !== null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // An undo can restore a discarded draft after the editor has opened.
  const restoreDraft = useEffectEvent((draft: JournalDraft | null) => {
    if (draft && !form.isDirty) {
      form.setValues(draft);
      setIsDraftRestored(true);
    }
  });
  useEffect(() => restoreDraft(storedDraft), [storedDraft]);

  const finishWith = (write: AppThunk<boolean>): void => {
    setIsConfirmingDelete(false);
    flushDraft();
    commitAndClose(write, () => {
      stopAutosave();
      navigation.dispatch(StackActions.pop());
    });
  };

  return (
    <>
      <JournalGate hasBackButton>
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
            {isDraftRestored && (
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
      </JournalGate>
      <DiscardGuard hasUnsavedChanges={() => !flushDraft()} />
    </>
  );
};

export default EntryEditor;
