import fastifyStatic from '@fastify/static';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { Routes } from '../module';
import { packagePath } from '../paths';
import { ASSETS_PATH } from './document';

export const pageAssets: Routes = async (app) => {
  const inter = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/inter/wght.css'));
  const shared = { decorateReply: false, index: false } as const;
  await app.register(fastifyStatic, {
    ...shared,
    prefix: ASSETS_PATH,
    root: packagePath('apps/server/assets'),
  });
  await app.register(fastifyStatic, {
    ...shared,
    prefix: `${ASSETS_PATH}/inter`,
    root: inter,
    maxAge: '30d',
  });
};
