import React, {useState} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import Notice from '../../components/Notice';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAuthentication} from '../../hooks/useAuthentication';
import {eraseAllData} from '../../store/backup/backupThunks';
import {normalizeSearchText} from '../../utils/searchText';

const EraseSheet: React.FC = () => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const {authenticateIfLocked, failureMessage} = useAuthentication();
  const [typedWord, setTypedWord] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const word = t('erase.word');
  const isConfirmed =
    normalizeSearchText(typedWord).trim() === normalizeSearchText(word);

  // A successful erase returns the navigator to first launch, which unmounts this sheet.
  const eraseData = async (): Promise<void> => {
    if (await authenticateIfLocked()) {
      setIsBusy(true);
      await dispatch(eraseAllData());
      setIsBusy(false);
    }
  };

  return (
    <BottomSheet
      title={t('erase.title')}
      actions={
        <ActionButton
          label={t('erase.confirm')}
          icon="remove"
          variant="destructive"
          isDisabled={!isConfirmed}
          isBusy={isBusy}
          onPress={eraseData}
          testID="dialog-confirm"
        />
      }>
      <AppText>{t('erase.explanation')}</AppText>
      <LabeledInput
        label={t('erase.instruction', {word})}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedWord}
        onChangeText={setTypedWord}
      />
      {failureMessage && <Notice tone="error" message={failureMessage} />}
    </BottomSheet>
  );
};

export default EraseSheet;
