import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { zoneHeard } from '../api/backend';
import { sessionEnded } from '../session/slice';
import { storedSchema } from './stored';

export type KeptScope = 'device' | 'member';

const initialState = storedSchema.kept.parse({});

export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    valueKept(state, { payload }: PayloadAction<{ scope: KeptScope; name: string; value: unknown }>) {
      Object.assign(state[payload.scope], { [payload.name]: payload.value });
    },
    memberRecognised(state, { payload: id }: PayloadAction<string>) {
      if (state.ownerId && state.ownerId !== id) state.member = initialState.member;
      state.ownerId = id;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(zoneHeard, (state, { payload: zone }) => {
        state.device['time-zone'] = zone;
      })
      .addCase(sessionEnded, (state, { payload: cause }) =>
        cause === 'signed-out' ? { ...initialState, device: state.device } : state,
      ),
});

export const { valueKept, memberRecognised } = keptSlice.actions;
