import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { OfflineCache } from '../services/OfflineCache';
import type { PlatformServices } from '../services/platformServices';
import type { rootReducer } from './rootReducer';

export interface StoreServices extends PlatformServices {
  offlineCache: OfflineCache;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;

/** An asynchronous thunk rejects with a value for `toAppError`. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
