import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { OfflineCache } from '../services/OfflineCache';
import type { PlatformServices } from '../services/platformServices';
import { baseApi } from './api/baseApi';
import { addDecisionListeners } from './listeners/decisionListeners';
import { addFailureListeners } from './listeners/failureListeners';
import { addPersistenceListeners } from './listeners/persistenceListeners';
import { addProfileListeners } from './listeners/profileListeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreServices } from './types';

export function createAppStore(services: PlatformServices): Store<RootState> {
  const extra: StoreServices = { ...services, offlineCache: new OfflineCache(services) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra });
  addDecisionListeners(listeners.startListening);
  addFailureListeners(listeners.startListening);
  addPersistenceListeners(listeners.startListening);
  addProfileListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    // Actions carry personal codes and tokens.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse every cached order on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}
