import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {BackupImport} from '../../hooks/useBackupImport';
import type {BackupRejection} from '../../model/backup/parseBackup';
import ImportDialog from './ImportDialog';
import RowNotice from './RowNotice';

interface ImportFeedbackProps {
  backupImport: BackupImport;
}

/** The confirmation, the rejection or the success of an import. */
const ImportFeedback: React.FC<ImportFeedbackProps> = ({
  backupImport: {state, confirmImport, cancelImport},
}) => {
  const {t, formatList} = useLocalization();

  const describeRejection = (rejection: BackupRejection): string => {
    if (rejection.cause !== 'invalidRecord') {
      return t(`backup.rejections.${rejection.cause}`);
    }
    const {section, index, field, message} = rejection;
    const location = formatList([
      t(`backup.sections.${section}`),
      ...(index === undefined
        ? []
        : [t('backup.recordNumber', {position: index + 1})]),
      ...(field === undefined ? [] : [t('backup.fieldName', {field})]),
    ]);
    const reason = t(
      message === 'inputErrors.required' ? 'backup.missingValue' : message,
    );
    return t('backup.rejections.invalidRecord', {location, reason});
  };

  switch (state.status) {
    case 'rejected':
      return (
        <RowNotice
          tone="error"
          message={`${describeRejection(state.rejection)} ${t('backup.nothingChanged')}`}
        />
      );
    case 'imported':
      return (
        <RowNotice tone="primary" icon="check" message={t('backup.imported')} />
      );
    case 'confirming':
      return (
        <ImportDialog
          backup={state.backup}
          canLock={state.canLock}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      );
    default:
      return null;
  }
};

export default ImportFeedback;
