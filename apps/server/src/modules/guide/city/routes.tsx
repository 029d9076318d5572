import { partForApp } from '@city-guide/contract/texts/languages';
import type { Context } from '../../../platform/context';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';

const textsForApp = ({ settings }: Context) => ({
  locale: settings.city.locale,
  texts: partForApp(settings.texts),
});

export const cityRoutes: Routes = (api, context) => {
  const { city, SITE_NAME, SITE_LOGO } = context.settings;
  route(api, 'GET /city', () => ({ ...city, site: SITE_NAME || SITE_LOGO ? context.site : undefined }));
  route(api, 'GET /texts', () => textsForApp(context));
};

/** One web build serves any language, so the texts travel in its page, and are there for the first frame. */
export const textsHead = async (context: Context) => (
  <meta name="texts" content={JSON.stringify(textsForApp(context))} />
);
