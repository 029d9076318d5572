import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = {
  token: string | null;
  /** When the member signed in. What was fetched earlier was fetched as somebody else. */
  startedAt: number;
  /** Rises whenever a sign-in ends. What was begun in an earlier turn is neither shown nor sent. */
  turn: number;
};

const guest: SessionState = { token: null, startedAt: 0, turn: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: guest,
  reducers: {
    sessionStarted: ({ turn }, { payload }: PayloadAction<Omit<SessionState, 'turn'>>) => ({
      ...payload,
      turn,
    }),
    sessionEnded: ({ turn }, _action: PayloadAction<'signed-out' | 'expired'>) => ({
      ...guest,
      turn: turn + 1,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
