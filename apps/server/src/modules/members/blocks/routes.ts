import type { Context } from '../../../platform/context';
import { route } from '../../../platform/http/route';
import { holdMember } from '../../../platform/locks';
import type { Routes } from '../../../platform/module';
import { pageByTime } from '../../../platform/paging';
import { atLimit, notFound, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { memberOf } from '../accounts/access';

const MAX_BLOCKS = 500;

async function block({ db, clock }: Context, memberId: string, blockedId: string) {
  if (blockedId === memberId) throw new Problem(400, 'own-account', say('refusals:member.blocksSelf'));
  await db.transaction().execute(async (trx) => {
    await holdMember(trx, memberId);
    await trx
      .selectFrom('members')
      .select('id')
      .where('id', '=', blockedId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => notFound('member'));
    const others = await trx
      .selectFrom('blocks')
      .select('blockedId')
      .where('memberId', '=', memberId)
      .where('blockedId', '!=', blockedId)
      .execute();
    if (others.length >= MAX_BLOCKS) throw atLimit('block', MAX_BLOCKS);
    await trx
      .insertInto('blocks')
      .values({ memberId, blockedId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export const blockRoutes: Routes = (api, context) => {
  const { db } = context;

  route(api, 'GET /me/blocks', { access: 'member' }, (request) => {
    const blocked = db
      .selectFrom('blocks')
      .innerJoin('members', 'members.id', 'blockedId')
      .select(['id', 'displayName', 'blocks.createdAt as blockedAt'])
      .where('memberId', '=', memberOf(request).id);
    return pageByTime(blocked, request.query.cursor, 'blocks.createdAt');
  });

  route(api, 'PUT /me/blocks/:id', { access: 'member' }, (request) =>
    block(context, memberOf(request).id, request.params.id),
  );

  route(api, 'DELETE /me/blocks/:id', { access: 'member' }, (request) =>
    db
      .deleteFrom('blocks')
      .where('memberId', '=', memberOf(request).id)
      .where('blockedId', '=', request.params.id)
      .execute(),
  );
};
