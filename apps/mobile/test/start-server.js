import { join } from 'node:path';

import { createApiClient } from '../../../e2e/support/api';
import { startDemoServer } from '../../../e2e/support/demo-server';
import { routeAddresses } from '../../../e2e/support/routes';

export default async function startServer({ rootDir }) {
  globalThis.demoServer = await startDemoServer({ DEMO_ADS: '40' }, join(rootDir, '../..'));
  const client = createApiClient(globalThis.demoServer.url);
  const member = await client.demo('members');
  // The environment is all that reaches Jest's workers.
  process.env.EXPO_PUBLIC_API_URL = globalThis.demoServer.url;
  process.env.DEMO_CONTENT = JSON.stringify({ member, addresses: await routeAddresses(client, member) });
}
