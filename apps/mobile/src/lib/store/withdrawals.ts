import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** When the member last put rows out of their sight, as by a block. No list holds on to rows read before then. */
export const withdrawalsSlice = createSlice({
  name: 'withdrawnAt',
  initialState: 0,
  reducers: { rowsWithdrawn: (_, { payload: at }: PayloadAction<number>) => at },
});

export const { rowsWithdrawn } = withdrawalsSlice.actions;
