import {
  createSlice,
  isFulfilled,
  isPending,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { toFailure } from '../failure';

const initialState = {
  /** How many queries on screen show saved data because the server does not answer. */
  onScreen: 0,
  /** From a read that got no answer, or the device losing its network, until the next answer. */
  isDown: false,
  /** From the device losing its network until the next request. An answer then was already on its way. */
  isCutOff: false,
  /** Rises each time the connection may be back, so that what failed can try again at once. */
  recoveries: 0,
};

function noteAnswer(state: typeof initialState) {
  if (state.isCutOff) return;
  if (state.isDown) state.recoveries++;
  state.isDown = false;
}

export const outagesSlice = createSlice({
  name: 'outages',
  initialState,
  reducers: {
    outageBegan: (state) => void state.onScreen++,
    outageEnded: (state) => void state.onScreen--,
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isCutOff = !isConnected;
      if (isConnected) state.recoveries++;
      else state.isDown = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isPending, (state) => void (state.isCutOff = false))
      .addMatcher(isFulfilled, noteAnswer)
      .addMatcher(isRejectedWithValue, (state, { type, payload }) => {
        if (toFailure(payload).status > 0) noteAnswer(state);
        else if (type.includes('executeQuery')) state.isDown = true;
      }),
});

export const { outageBegan, outageEnded, networkChanged } = outagesSlice.actions;
