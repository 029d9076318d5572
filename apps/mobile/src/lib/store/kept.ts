import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/slice';

/** A `member` value goes when its owner signs out or somebody else signs in. A `device` value stays. */
export type KeptScope = 'device' | 'member';

type KeptState = Record<KeptScope, Record<string, unknown>> & { ownerId: string | null };

const initialState: KeptState = { device: {}, member: {}, ownerId: null };

export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    valueKept(state, { payload }: PayloadAction<{ scope: KeptScope; name: string; value: unknown }>) {
      state[payload.scope][payload.name] = payload.value;
    },
    memberRecognised(state, { payload: id }: PayloadAction<string>) {
      if (state.ownerId && state.ownerId !== id) state.member = {};
      state.ownerId = id;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: cause }) =>
      cause === 'signed-out' ? { ...state, member: {}, ownerId: null } : state,
    ),
});

export const { valueKept, memberRecognised } = keptSlice.actions;
