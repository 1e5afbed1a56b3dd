import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {writeErrorDismissed} from '../../store/feedbackSlice';
import {elevationStyles} from '../../utils/designTokens';
import Notice from '../Notice';

/** Reports a failed write on the screen or sheet that has the focus. */
const WriteErrorNotice: React.FC = () => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasWriteError = useAppSelector(state => state.feedback.hasWriteError);

  return (
    isFocused &&
    hasWriteError && (
      <Notice
        tone="error"
        style={elevationStyles.raised}
        message={t('common.writeFailed')}
        action={{
          label: t('common.dismiss'),
          onPress: () => dispatch(writeErrorDismissed()),
        }}
      />
    )
  );
};

export default WriteErrorNotice;
