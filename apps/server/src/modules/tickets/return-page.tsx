import type { Routes } from '../../platform/module';
import { NarrowPage, sendPage } from '../../platform/pages/document';
import { servePages } from '../../platform/pages/scope';
import { say } from '../../platform/texts';
import { RETURN_PATH } from './orders';

/** Where the cinema sends the buyer afterwards. Arriving here proves nothing and changes nothing. */
export const ticketReturnPage: Routes = async (app, context) => {
  await servePages(app, context);
  app.get(RETURN_PATH, (_request, reply) =>
    sendPage(
      reply,
      <NarrowPage
        site={context.site}
        title={say('pages:ticketReturn.title')}
        lead={say('pages:ticketReturn.lead')}
      />,
    ),
  );
};
