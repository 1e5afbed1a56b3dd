import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import ActionButton from '../ActionButton';

interface FormActionsProps {
  onSave(): void;
  /** Given only while an existing record is edited. */
  onDelete?(): void;
  deleteLabel?: string;
}

const FormActions: React.FC<FormActionsProps> = ({
  onSave,
  onDelete,
  deleteLabel,
}) => {
  const {t} = useLocalization();
  return (
    <>
      <ActionButton label={t('common.save')} onPress={onSave} />
      {onDelete && (
        <ActionButton
          label={deleteLabel ?? t('common.deleteRecord')}
          variant="destructiveText"
          isCompact
          onPress={onDelete}
        />
      )}
    </>
  );
};

export default FormActions;
