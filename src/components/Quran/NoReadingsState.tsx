import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import EmptyState from '../EmptyState';

interface NoReadingsStateProps {
  isCompact?: boolean;
  /** False for an archived cycle, which takes no new reading. */
  hasAction?: boolean;
}

const NoReadingsState: React.FC<NoReadingsStateProps> = ({
  isCompact,
  hasAction = true,
}) => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const action = {
    label: t('quran.history.emptyAction'),
    onPress: () => navigation.navigate('ReadingSheet', {}),
  };
  return (
    <EmptyState
      icon="quran"
      isCompact={isCompact}
      title={t('quran.history.emptyTitle')}
      message={t(
        hasAction
          ? 'quran.history.emptyMessage'
          : 'quran.history.emptyArchived',
      )}
      action={hasAction ? action : undefined}
    />
  );
};

export default NoReadingsState;
