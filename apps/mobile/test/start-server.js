import { join } from 'node:path';

import { startDemoServer } from '../../../e2e/support/demo-server';

export default async function startServer({ rootDir }) {
  globalThis.demoServer = await startDemoServer({ DEMO_ADS: '24' }, join(rootDir, '../..'));
  process.env.EXPO_PUBLIC_API_URL = globalThis.demoServer.url;
}
