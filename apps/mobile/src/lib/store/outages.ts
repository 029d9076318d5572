import { createSlice } from '@reduxjs/toolkit';

/** Counts the queries on screen that show saved data because the server did not answer. */
export const outagesSlice = createSlice({
  name: 'outages',
  initialState: 0,
  reducers: { outageBegan: (count) => count + 1, outageEnded: (count) => count - 1 },
});

export const { outageBegan, outageEnded } = outagesSlice.actions;
