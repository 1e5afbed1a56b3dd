import {StackActions, useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useLocalization} from '../contexts/LocalizationContext';
import {useBackInterceptor} from '../hooks/useBackInterceptor';
import {waitForPaint} from '../utils/waitForPaint';
import ConfirmDialog from './ConfirmDialog';

interface DiscardGuardProps {
  /** Called when the user goes back. */
  hasUnsavedChanges(): boolean;
}

/** Asks before going back loses what the user entered. */
const DiscardGuard: React.FC<DiscardGuardProps> = ({hasUnsavedChanges}) => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  useBackInterceptor(() => {
    const shouldAsk = hasUnsavedChanges();
    setIsAsking(shouldAsk);
    return shouldAsk;
  });

  const handleDiscardConfirm = async (): Promise<void> => {
    setIsAsking(false);
    // iOS cannot dismiss the dialog and the sheet that presents it at the same time.
    await waitForPaint();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  };

  return (
    isAsking && (
      <ConfirmDialog
        icon="edit"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={handleDiscardConfirm}
        onCancel={() => setIsAsking(false)}
      />
    )
  );
};

export default DiscardGuard;
