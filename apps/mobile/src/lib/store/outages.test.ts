import { createAsyncThunk } from '@reduxjs/toolkit';

import { networkChanged, outagesSlice } from './outages';

const read = createAsyncThunk('backend/executeQuery', async () => {});
const [asked, answered] = [read.pending('1', undefined), read.fulfilled(undefined, '1', undefined)];
const lost = networkChanged(false);
const isDownAfter = (...actions) => actions.reduce(outagesSlice.reducer, undefined).isDown;

test('stays offline through an answer that was on its way when the network went', () => {
  expect(isDownAfter(asked, lost, answered)).toBe(true);
});

test('takes the answer to a later request as the end of the outage, whatever the device says', () => {
  expect(isDownAfter(lost, asked, answered)).toBe(false);
});
