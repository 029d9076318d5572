import { reportTargetTypes } from '@city-guide/contract/members/report-reasons';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { kindOf } from '../modules/moderation/kinds';
import { QUEUE_FILTERS, surveyQueue, type QueueFilter } from '../modules/moderation/queue';
import { decide } from '../modules/moderation/verdicts';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { submitForm } from '../platform/pages/forms';
import { parseOrRefuse, Problem } from '../platform/problem';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { OfficePage } from './layout';
import { mailFailureNotes } from './member-parts';
import { filterQuery } from './post-parts';
import { QueueView } from './queue-view';
import { readReason } from './verdict-input';

const SHOWN = 20;

export const filterSchema = z.object({ show: z.enum(QUEUE_FILTERS).optional() });

const choiceSchema = z
  .string()
  .transform((value) => value.split(' '))
  .pipe(z.tuple([z.enum(reportTargetTypes), z.string(), z.string().transform(Number).pipe(z.int())]));
const selectionSchema = z.object({
  post: z.preprocess((value) => [value ?? []].flat(), z.array(choiceSchema).max(SHOWN)),
});

export const queuePage: Routes = (app, context) => {
  const schema = { querystring: filterSchema };

  const page = async (request: FastifyRequest, filter: QueueFilter) => (
    <OfficePage request={request} section="queue">
      {await mailFailureNotes(context)}
      <QueueView
        {...await surveyQueue(context, filter, SHOWN)}
        filter={filter}
        now={context.clock.now()}
        isRejecting={request.url.startsWith('/backoffice/reject')}
      />
    </OfficePage>
  );

  /** Decides the ticked posts, and says how that went. */
  async function decideTicked(
    { body, office: { moderatorId } }: FastifyRequest,
    action: 'approve' | 'reject',
  ) {
    const chosen = parseOrRefuse(selectionSchema, body).post;
    if (chosen.length === 0) throw new Problem(400, 'validation', say('office:queue.noneTicked'));
    const verdict = action === 'approve' ? { action } : { action, reason: readReason(body, 'note') };
    let skipped = 0;
    for (const [type, id, revision] of chosen) {
      await decide(context, kindOf(type), { ...verdict, id, revision, moderatorId }).catch((error) => {
        if (!(error instanceof Problem)) throw error;
        skipped++;
      });
    }
    return say(`office:queue.${skipped > 0 ? 'partlyDone' : 'done'}.${action}`, {
      count: chosen.length - skipped,
      skipped,
    });
  }

  app.get('/backoffice', { schema }, async (request, reply) =>
    sendPage(reply, await page(request, request.query.show)),
  );

  for (const action of ['approve', 'reject'] as const) {
    app.post(`/backoffice/${action}`, { schema }, (request, reply) => {
      const { show } = request.query;
      return submitForm(
        request,
        reply,
        () => page(request, show),
        async () => finishWith(reply, await decideTicked(request, action), `/backoffice${filterQuery(show)}`),
      );
    });
  }
};
