import { createSlice, isFulfilled, isPending, isRejected, type PayloadAction } from '@reduxjs/toolkit';

import { toFailure } from '../failure';

const initialState = {
  /** How many queries on screen show saved data because the server does not answer. */
  onScreen: 0,
  /** From a read that got no answer, or the device losing its network, until the next answer. */
  isDown: false,
  /**
   * The requests under way whose outcome will tell of the connection, oldest first. One that was made before the
   * device lost its network, or before another that has been answered, tells only of the past.
   */
  telling: [] as string[],
  /** Rises each time the connection may be back, so that what failed can try again at once. */
  recoveries: 0,
};

type Outages = typeof initialState;

function noteAnswer(state: Outages, requestId: string, isSuccess: boolean) {
  const position = state.telling.indexOf(requestId);
  if (position < 0) return;
  state.telling.splice(0, position + 1);
  // Were a failure to count, it and an unanswered read would set each other off without a pause.
  if (state.isDown && isSuccess) state.recoveries++;
  state.isDown = false;
}

function noteSilence(state: Outages, requestId: string, isOutage: boolean) {
  const position = state.telling.indexOf(requestId);
  if (position < 0) return;
  state.telling.splice(position, 1);
  state.isDown ||= isOutage;
}

export const outagesSlice = createSlice({
  name: 'outages',
  initialState,
  reducers: {
    outageBegan: (state) => void state.onScreen++,
    outageEnded: (state) => void state.onScreen--,
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected) return void state.recoveries++;
      state.isDown = true;
      state.telling = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isPending, (state, { meta }) => void state.telling.push(meta.requestId))
      .addMatcher(isFulfilled, (state, { meta }) => noteAnswer(state, meta.requestId, true))
      .addMatcher(isRejected, (state, { type, payload, meta: { requestId, rejectedWithValue } }) => {
        if (rejectedWithValue && toFailure(payload).status > 0) noteAnswer(state, requestId, false);
        else noteSilence(state, requestId, rejectedWithValue && type.includes('executeQuery'));
      }),
});

export const { outageBegan, outageEnded, networkChanged } = outagesSlice.actions;
