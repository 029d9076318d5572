import { SECOND } from '@city-guide/contract/common/durations';

import { createBackoff } from '@/lib/api/freshness';
import { loadRules } from '@/lib/rules';

const routes = require.context('../../../app', true, /\.tsx$/, 'lazy');

// Long enough for the first screen's data and pictures to go first.
const HEAD_START_MS = 2 * SECOND;

async function fetchScreens() {
  await routes('./emergency.tsx');
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  await loadRules();
  for (const route of routes.keys()) await routes(route);
}

/** A browser fetches a screen's code on first use, when the network may be gone. So it is all fetched early. */
export function preloadScreens(backoff = createBackoff()) {
  fetchScreens().catch(() => backoff.schedule(() => preloadScreens(backoff)));
}
