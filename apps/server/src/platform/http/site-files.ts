import type { Routes } from '../module';

// The API stays open to crawlers, which need it to draw the web app's screens.
const ROBOTS = 'User-agent: *\nDisallow: /backoffice\nDisallow: /account/\n';

/** The files that crawlers and phones look for at fixed addresses. */
export const siteFiles: Routes = (app, { settings: { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } }) => {
  const unlisted = { schema: { hide: true } };
  app.get('/robots.txt', unlisted, async () => ROBOTS);

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', unlisted, async () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/ads/*' }] }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', unlisted, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
};
