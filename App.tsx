import React from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import AppearanceProvider from './src/components/Startup/AppearanceProvider';
import LoadingView from './src/components/Startup/LoadingView';
import StoredSettingsProvider from './src/components/Startup/StoredSettingsProvider';
import {ServicesContext} from './src/contexts/ServicesContext';
import {useAppStartup} from './src/hooks/useAppStartup';
import NavigationRoot from './src/navigation/NavigationRoot';
import ErrorScreen from './src/screens/ErrorScreen';
import type {AppServices} from './src/services/AppServices';
import {NewerDatabaseError} from './src/services/db/schemaMigrations';
import {matchLanguage} from './src/utils/language';

function renderRecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): React.ReactNode {
  return <ErrorScreen cause="render" onRetry={resetErrorBoundary} />;
}

interface AppProps {
  services: AppServices;
}

const App: React.FC<AppProps> = ({services}) => {
  const {startup, retryStartup} = useAppStartup(services);

  return (
    <SafeAreaProvider>
      {startup.status === 'loading' && <LoadingView />}
      {startup.status === 'failed' && (
        <AppearanceProvider
          language={matchLanguage(services.deviceLocale)}
          theme="system"
          hijriOffset={0}
          today={services.clock.getToday()}>
          <ErrorScreen
            cause={
              startup.error instanceof NewerDatabaseError
                ? 'newerDatabase'
                : 'startup'
            }
            onRetry={retryStartup}
          />
        </AppearanceProvider>
      )}
      {startup.status === 'ready' && (
        <ServicesContext value={startup.services}>
          <StoreProvider store={startup.store}>
            <StoredSettingsProvider>
              <ErrorBoundary fallbackRender={renderRecoveryScreen}>
                <NavigationRoot />
              </ErrorBoundary>
            </StoredSettingsProvider>
          </StoreProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
};

export default App;
