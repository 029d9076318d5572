/* global afterAll, beforeEach */
// For tests that call the demo server.
import { backend } from '@/lib/api/backend';
import { store } from '@/lib/store';

// Its answers arrive when they will, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The store's last timers must run before Jest takes their environment away.
afterAll(async () => {
  store.dispatch(backend.util.resetApiState());
  await new Promise((resolve) => setTimeout(resolve, 200));
});
