import { cursorSchema } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import { readTrail } from '../modules/members/audit/trail';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { pageFrom } from '../platform/paging';
import { NothingHere, OfficePage } from './layout';
import { TrailLines } from './member-parts';

export const auditPage: Routes = (app, { db, settings }) => {
  app.get(
    '/backoffice/audit',
    { schema: { querystring: z.object({ cursor: cursorSchema }) } },
    async (request, reply) => {
      const { items, nextCursor } = pageFrom(
        await readTrail(db, request.query),
        (entry) => entry,
        ({ at, id }) => [at, id],
      );
      return sendPage(
        reply,
        <OfficePage request={request} section="Audit" title="Audit trail">
          {items.length > 0 ? (
            <div class="card">
              <TrailLines entries={items} city={settings.city} />
            </div>
          ) : (
            <NothingHere>All that moderators do is recorded here.</NothingHere>
          )}
          {nextCursor && (
            <a class="button plain" href={`?cursor=${nextCursor}`}>
              Older
            </a>
          )}
        </OfficePage>,
      );
    },
  );
};
