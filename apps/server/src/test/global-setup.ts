import buildServer from '../../../../scripts/build-server.mjs';
import makeEmbeddedTemplates from './templates';

export default async function setup() {
  await buildServer();
  return makeEmbeddedTemplates();
}
