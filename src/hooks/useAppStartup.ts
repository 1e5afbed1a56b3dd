import noop from 'lodash-es/noop';
import {useCallback, useEffect, useState} from 'react';
import type {AppServices, RuntimeServices} from '../services/AppServices';
import {type AppStore, createAppStore} from '../store/createAppStore';

export type StartupState =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'ready'; store: AppStore; services: RuntimeServices};

async function startApp(appServices: AppServices): Promise<StartupState> {
  try {
    const services = {
      ...appServices,
      repository: await appServices.openRepository(),
    };
    return {status: 'ready', services, store: createAppStore(services)};
  } catch (error) {
    return {status: 'failed', error};
  }
}

/** Opens the database and loads the store. A failure changes no stored data and can be retried. */
export function useAppStartup(services: AppServices): {
  startup: StartupState;
  retryStartup(): void;
} {
  const [startup, setStartup] = useState<StartupState>({status: 'loading'});

  const runStartup = useCallback(() => {
    startApp(services).then(setStartup);
  }, [services]);

  useEffect(() => {
    runStartup();
    // A shared export outlives its share sheet. A failed deletion is repeated at the next launch.
    services.backupFiles.deleteCachedFiles().catch(noop);
  }, [runStartup, services]);

  const retryStartup = (): void => {
    setStartup({status: 'loading'});
    runStartup();
  };
  return {startup, retryStartup};
}
