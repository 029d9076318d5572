import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState = {
  token: string | null;
  /** When the member signed in. What was fetched earlier was fetched as somebody else. */
  startedAt: number;
};

const guest: SessionState = { token: null, startedAt: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: guest,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<SessionState>) => payload,
    sessionEnded: (_, _action: PayloadAction<'signed-out' | 'expired'>) => guest,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
