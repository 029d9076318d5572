/* global expect, jest */
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { join } from 'node:path';

import { backend } from '@/lib/api/backend';
import { store } from '@/lib/store';

import './live-server';

export const APP = join(__dirname, '../src/app');
export const PATIENCE = { timeout: 60_000 };

/** Renders the whole app at an address, and waits until it has nothing left to load. */
export async function openApp(address) {
  // The router's renderer switches to fake timers, which would hold up the real server's answers.
  const fakeTimers = jest.spyOn(jest, 'useFakeTimers').mockImplementation(() => jest);
  renderRouter(APP, { initialUrl: address });
  fakeTimers.mockRestore();
  jest.useRealTimers();

  await waitFor(() => {
    expect(screen.getAllByRole(/heading|button/).length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(store.dispatch(backend.util.getRunningQueriesThunk()).length).toBe(0);
  }, PATIENCE);
}
