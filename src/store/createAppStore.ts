import {configureStore, type Store} from '@reduxjs/toolkit';
import type {RuntimeServices} from '../services/AppServices';
import {rootReducer} from './rootReducer';
import {loadSnapshot} from './snapshot';
import type {AppDispatch, RootState} from './storeTypes';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Returns a store loaded from `services.repository`. Throws if a read fails. */
export function createAppStore(services: RuntimeServices): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks traverse years of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(loadSnapshot());
  return store;
}
