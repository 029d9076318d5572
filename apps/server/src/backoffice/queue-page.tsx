import { reportTargetTypes } from '@city-guide/contract/members/report-reasons';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { flagsOf, readWordList } from '../modules/moderation/flags';
import { kindOf } from '../modules/moderation/kinds';
import { countQueue, readQueue, type QueueFilter } from '../modules/moderation/queue';
import { decide } from '../modules/moderation/verdicts';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { submitForm } from '../platform/pages/forms';
import { parseOrRefuse, Problem } from '../platform/problem';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { OfficePage } from './layout';
import { filterQuery } from './post-parts';
import { QueueView, type QueueItem } from './queue-view';

const SHOWN = 20;

export const filterSchema = z.object({ show: z.enum([...reportTargetTypes, 'reported']).optional() });

const choiceSchema = z
  .string()
  .transform((value) => value.split(' '))
  .pipe(z.tuple([z.enum(reportTargetTypes), z.string(), z.string().transform(Number).pipe(z.int())]));
const selectionSchema = z.object({
  post: z.preprocess((value) => [value ?? []].flat(), z.array(choiceSchema).max(SHOWN)),
});

export const queuePage: Routes = (app, context) => {
  const schema = { querystring: filterSchema };

  async function page(request: FastifyRequest, filter: QueueFilter) {
    const words = await readWordList(context);
    const items: QueueItem[] = [];
    for (const entry of await readQueue(context.db, filter, SHOWN)) {
      const kind = kindOf(entry.type);
      const [post] = await kind.find([entry.id], context);
      if (post) items.push({ ...entry, kind, post, flags: await flagsOf(context, kind, post, words) });
    }
    return (
      <OfficePage request={request} section="queue">
        <QueueView
          items={items}
          counts={await countQueue(context.db)}
          filter={filter}
          now={context.clock.now()}
        />
      </OfficePage>
    );
  }

  app.get('/backoffice', { schema }, async (request, reply) =>
    sendPage(reply, await page(request, request.query.show)),
  );

  app.post('/backoffice/approve', { schema }, (request, reply) =>
    submitForm(
      request,
      reply,
      () => page(request, request.query.show),
      async () => {
        const chosen = parseOrRefuse(selectionSchema, request.body).post;
        if (chosen.length === 0) throw new Problem(400, 'validation', say('office:queue.noneTicked'));
        let skipped = 0;
        for (const [type, id, revision] of chosen) {
          await decide(context, kindOf(type), {
            action: 'approve',
            id,
            revision,
            moderatorId: request.office.moderatorId,
          }).catch((error) => {
            if (!(error instanceof Problem)) throw error;
            skipped++;
          });
        }
        const approved = chosen.length - skipped;
        return finishWith(
          reply,
          skipped > 0
            ? say('office:queue.partlyApproved', { approved, count: skipped })
            : say('office:queue.approved', { count: approved }),
          `/backoffice${filterQuery(request.query.show)}`,
        );
      },
    ),
  );
};
