import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { zoneHeard } from '../api/backend';
import { sessionEnded, sessionStarted } from '../session/slice';
import { storedSchema } from './stored';

export type KeptScope = 'device' | 'member';

const initialState = storedSchema.kept.parse({});

export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    valueKept(
      state,
      { payload }: PayloadAction<{ scope: KeptScope | 'guest'; name: string; value: unknown }>,
    ) {
      Object.assign(state[payload.scope], { [payload.name]: payload.value });
    },
    memberRecognised(state, { payload }: PayloadAction<{ id: string; displayName: string }>) {
      state.ownerId = payload.id;
      state.ownerName = payload.displayName;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(zoneHeard, (state, { payload: zone }) => {
        state.device['time-zone'] = zone;
      })
      .addCase(sessionStarted, (state) => {
        state.guest = initialState.guest;
      })
      .addCase(sessionEnded, (state, { payload: cause }) =>
        cause === 'signed-out' ? { ...initialState, device: state.device } : state,
      ),
});

export const { valueKept, memberRecognised } = keptSlice.actions;
