import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  isFulfilled,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore, type PersistedState } from 'redux-persist';

import { backend } from '../api/backend';
import { TAG_TYPES } from '../api/tags';
import { sessionEnded, sessionSlice, sessionStarted } from '../session/slice';
import { readVault, writeVault } from '../session/token-vault';
import { cacheReducer } from './cache-rules';
import { keptSlice } from './kept';
import { outagesSlice } from './outages';
import { CACHE_VERSION, capCache, openCache } from './saved-cache';
import { storedSchema } from './stored';
import { withdrawalsSlice } from './withdrawals';

const sessionEffects = createListenerMiddleware();

sessionEffects.startListening({
  matcher: isAnyOf(sessionStarted, sessionEnded),
  effect: async (action, { dispatch }) => {
    if (sessionEnded.match(action)) dispatch(backend.util.resetApiState());
    // What was fetched for a guest, or for the member before, no longer holds.
    else if (store.getState().session.startedAt > 0) dispatch(backend.util.invalidateTags([...TAG_TYPES]));
    await writeVault(store.getState().session.token);
  },
});

/** Calls the listener after each call that succeeds, and returns the way to stop. */
export const onAnyAnswer = (listener: () => Promise<void>) =>
  sessionEffects.startListening({ matcher: isFulfilled, effect: listener });

// With redux-persist's default timeout, a slow read would start empty and then overwrite what was stored.
const onDevice = { storage: AsyncStorage, timeout: 0 };

const openKept = async (stored: PersistedState) =>
  stored && { ...storedSchema.kept.parse(stored), _persist: stored._persist };

const reducer = combineReducers({
  session: sessionSlice.reducer,
  outages: outagesSlice.reducer,
  withdrawnAt: withdrawalsSlice.reducer,
  kept: persistReducer({ ...onDevice, key: 'kept', version: 1, migrate: openKept }, keptSlice.reducer),
  backend: persistReducer(
    {
      ...onDevice,
      key: 'cache',
      version: CACHE_VERSION,
      whitelist: ['queries', 'provided'],
      transforms: [capCache],
      migrate: openCache,
      throttle: 50,
    },
    cacheReducer,
  ),
});

export const store = configureStore({
  reducer,
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      sessionEffects.middleware,
      backend.middleware,
    ),
});

/** Resolves once the token, the kept values and the cache have been read from the device. */
export const restoreStore = () =>
  Promise.all([
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
    readVault().then(
      (token) => token && store.dispatch(sessionStarted({ token, startedAt: 0 })),
      // An unreadable keychain, as after restoring a backup to another phone, starts the app as a guest.
      () => {},
    ),
  ]);

export type AppState = ReturnType<typeof store.getState>;

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
