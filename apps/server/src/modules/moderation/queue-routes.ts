import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { proposedVersion } from './kinds';
import { pageOfQueue, type QueueItem } from './queue';
import { readOpenReports } from './reports';

export const queueRoutes: Routes = (api, context) => {
  async function describe({ type, id, since, post, flags, reports }: QueueItem) {
    const { title, text, facts = {}, photos = [] } = proposedVersion(post);
    const latestFirst = reports > 0 ? (await readOpenReports(context.db, type, id)).reverse() : [];
    const byMember = [...new Set(latestFirst.map(({ reporterId }) => reporterId))].flatMap((member) => {
      const [latest, ...earlier] = latestFirst.filter(({ reporterId }) => reporterId === member);
      return latest ? { ...latest, ...(earlier.length > 0 && { earlier }) } : [];
    });
    return {
      type,
      id,
      revision: post.revision,
      isWaiting: Boolean(post.waiting),
      since,
      title,
      text,
      facts,
      photos,
      flags,
      reports: byMember,
    };
  }

  route(api, 'GET /backoffice/queue', { access: 'moderator' }, async ({ query }) => {
    const page = await pageOfQueue(context, query.cursor);
    return { ...page, items: await Promise.all(page.items.map(describe)) };
  });
};
