import { cursorSchema } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import { readTrail } from '../modules/members/audit/trail';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { say } from '../platform/texts';
import { NothingHere, OfficePage } from './layout';
import { TrailLines } from './member-parts';

export const auditPage: Routes = (app, { db, settings }) => {
  app.get(
    '/backoffice/audit',
    { schema: { querystring: z.object({ cursor: cursorSchema }) } },
    async (request, reply) => {
      const { items, nextCursor } = await readTrail(db, request.query);
      return sendPage(
        reply,
        <OfficePage request={request} section="audit" title={say('office:audit.title')}>
          {items.length > 0 ? (
            <div class="card">
              <TrailLines entries={items} city={settings.city} />
            </div>
          ) : (
            <NothingHere>{say('office:audit.empty')}</NothingHere>
          )}
          {nextCursor && (
            <a class="button plain" href={`?cursor=${nextCursor}`}>
              {say('office:audit.older')}
            </a>
          )}
        </OfficePage>,
      );
    },
  );
};
