import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { mapPage, pageByOffset } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import type { Db } from '../../../schema/tables';
import { recordAction } from '../../members/audit/trail';
import { withDate } from './stories';

/** One page of the stories whose title holds `words`, hidden ones included. */
export async function listAllStories(db: Db, words: string, cursor: string | undefined) {
  const stories = db
    .selectFrom('stories')
    .select(['id', 'title', 'publishedAt', 'addedAt', 'isHidden'])
    .where(sql<boolean>`strpos(lower(title), lower(${words})) > 0`)
    .orderBy('listedAt', 'desc')
    .orderBy('id');
  return mapPage(
    await pageByOffset(cursor, (limit, offset) => stories.limit(limit).offset(offset).execute()),
    withDate,
  );
}

export type ListedStory = Awaited<ReturnType<typeof listAllStories>>['items'][number];

type Change = { id: string; isHidden: boolean; reason?: string; moderatorId: string | undefined };

/** No import writes the mark, so it lasts. Setting it to what it is already records nothing. */
export function setStoryHidden({ db, clock }: Context, { id, isHidden, reason, moderatorId }: Change) {
  return db.transaction().execute(async (trx) => {
    const story = await trx
      .selectFrom('stories')
      .select(['title', 'isHidden'])
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('story'));
    if (story.isHidden === isHidden) return;
    await trx.updateTable('stories').set({ isHidden }).where('id', '=', id).execute();
    const action = isHidden ? 'hide-story' : 'show-story';
    await recordAction(trx, { at: clock.now(), action, moderatorId, subject: story.title, detail: reason });
  });
}
