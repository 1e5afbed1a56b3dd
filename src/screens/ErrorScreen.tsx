import React from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import ScreenScrollView from '../components/Layout/ScreenScrollView';
import {layoutStyles} from '../components/layoutStyles';
import {useLocalization} from '../contexts/LocalizationContext';

interface ErrorScreenProps {
  cause: 'startup' | 'newerDatabase' | 'render';
  onRetry(): void;
}

const ErrorScreen: React.FC<ErrorScreenProps> = ({cause, onRetry}) => {
  const {t} = useLocalization();
  return (
    <SafeAreaView style={layoutStyles.fill}>
      <ScreenScrollView>
        <EmptyState
          icon="alert"
          title={t(`errors.${cause}.title`)}
          message={t(`errors.${cause}.message`)}
          action={{label: t('errors.retry'), icon: 'restart', onPress: onRetry}}
        />
      </ScreenScrollView>
    </SafeAreaView>
  );
};

export default ErrorScreen;
