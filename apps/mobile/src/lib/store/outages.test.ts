import { createAsyncThunk } from '@reduxjs/toolkit';

import { networkChanged, outagesSlice } from './outages';

const read = createAsyncThunk('backend/executeQuery', async () => {});
const asked = (id) => read.pending(id, undefined);
const answered = (id) => read.fulfilled(undefined, id, undefined);
const unanswered = (id) => read.rejected(null, id, undefined, { status: 0, fields: [] });
const aborted = (id) => read.rejected(new Error('Aborted'), id, undefined);
const lost = networkChanged(false);
const after = (...actions) => actions.reduce(outagesSlice.reducer, undefined);

test('stays offline through an answer that was on its way when the network went', () => {
  expect(after(asked('old'), lost, answered('old')).isDown).toBe(true);
  expect(after(asked('old'), lost, asked('new'), answered('old')).isDown).toBe(true);
});

test('takes the answer to a later request as the end of the outage, whatever the device says', () => {
  expect(after(lost, asked('new'), answered('new'))).toMatchObject({ isDown: false, recoveries: 1 });
});

test('does not take a failure that the server sent as a reason to try everything again at once', () => {
  const failed = read.rejected(null, 'second', undefined, { status: 503, fields: [] });
  expect(after(asked('first'), asked('second'), unanswered('first'), failed).recoveries).toBe(0);
});

test('goes offline when a read gets no answer, unless a later request has had one', () => {
  expect(after(asked('old'), asked('new'), answered('old'), unanswered('new')).isDown).toBe(true);
  expect(after(asked('old'), asked('new'), answered('new'), unanswered('old')).isDown).toBe(false);
});

test('learns nothing from a request that was called off, and forgets it', () => {
  expect(after(asked('old'), aborted('old'))).toEqual(after({ type: 'start' }));
});
