import type { Routes } from '../../platform/module';
import { NarrowPage, sendPage } from '../../platform/pages/document';
import { servePages } from '../../platform/pages/scope';
import { RETURN_PATH } from './orders';

/** Where the cinema sends the buyer afterwards. Arriving here proves nothing and changes nothing. */
export const ticketReturnPage: Routes = async (app, context) => {
  await servePages(app, context);
  const lead = 'Close this window. The app shows your order as soon as the cinema confirms it.';
  app.get(RETURN_PATH, (_request, reply) =>
    sendPage(reply, <NarrowPage site={context.settings.city.name} title="Back to the app" lead={lead} />),
  );
};
