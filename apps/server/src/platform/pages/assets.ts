import fastifyStatic from '@fastify/static';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { Routes } from '../module';
import { packagePath } from '../paths';
import { ICON_PATH, LOGO_PATH } from '../site';
import { ASSETS_PATH } from './document';

export const pageAssets: Routes = async (app, { site }) => {
  if (site.logoFile)
    app.get(LOGO_PATH, (_request, reply) =>
      reply.type('image/png').header('cache-control', 'max-age=86400').send(site.logoFile),
    );
  if (site.iconFile)
    app.get(ICON_PATH, (_request, reply) =>
      reply.type('image/png').header('cache-control', 'no-cache').send(site.iconFile),
    );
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
