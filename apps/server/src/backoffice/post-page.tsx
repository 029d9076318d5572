import { idParamsSchema } from '@city-guide/contract/common/paging';
import { reportTargetTypes } from '@city-guide/contract/members/report-reasons';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { kindOf, proposedVersion } from '../modules/moderation/kinds';
import { readQueue, type QueueFilter } from '../modules/moderation/queue';
import { readOpenReports } from '../modules/moderation/reports';
import { decide, findPost } from '../modules/moderation/verdicts';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { submitForm } from '../platform/pages/forms';
import { say } from '../platform/texts';
import { finishWith } from './guard';
import { OfficePage } from './layout';
import { filterQuery, postAddress } from './post-parts';
import { postView } from './post-view';
import { filterSchema } from './queue-page';
import { readVerdict } from './verdict-input';

const PATH = '/backoffice/posts/:type/:id';

const targetSchema = idParamsSchema.extend({ type: z.enum(reportTargetTypes) });
type Target = z.output<typeof targetSchema>;

export const postPage: Routes = (app, context) => {
  const schema = { params: targetSchema, querystring: filterSchema };

  /** Whether the post is in the queue, and the address of the one after it, wrapping round at the end. */
  async function placeOf(target: Target, filter: QueueFilter) {
    const entries = await readQueue(context, filter);
    const index = entries.findIndex(({ type, id }) => type === target.type && id === target.id);
    const next = index >= 0 && entries.length > 1 ? entries[(index + 1) % entries.length] : undefined;
    return { isQueued: index >= 0, next: next && postAddress(next, filter) };
  }

  async function page(request: FastifyRequest, target: Target, filter: QueueFilter) {
    const kind = kindOf(target.type);
    const post = await findPost(context, kind, target.id);
    const { next } = await placeOf(target, filter);
    return (
      <OfficePage request={request} section="queue" title={proposedVersion(post).title}>
        {await postView(context, kind, post, next)}
      </OfficePage>
    );
  }

  app.get(PATH, { schema }, async (request, reply) =>
    sendPage(reply, await page(request, request.params, request.query.show)),
  );

  app.post(PATH, { schema }, (request, reply) => {
    const {
      params: target,
      query: { show },
      office: { moderatorId },
    } = request;
    return submitForm(
      request,
      reply,
      () => page(request, target, show),
      async () => {
        const verdict = readVerdict(request.body);
        const { isQueued, next = `/backoffice${filterQuery(show)}` } = await placeOf(target, show);
        const { outcome, title } = await decide(context, kindOf(target.type), {
          ...verdict,
          id: target.id,
          moderatorId,
        });
        if (outcome === 'dismiss' && (await readOpenReports(context.db, target.type, target.id)).length > 0)
          return finishWith(reply, say('office:verdict.moreReports'), postAddress(target, show));
        const post = say(`office:post.named.${target.type}`, { title });
        return finishWith(
          reply,
          say(`office:done.${outcome}`, { post }),
          isQueued ? next : postAddress(target),
        );
      },
    );
  });
};
