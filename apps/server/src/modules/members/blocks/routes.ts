import { cursorSchema, idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { blockedMemberSchema } from '@city-guide/contract/members/blocks';
import { z } from 'zod';
import type { Routes } from '../../../platform/module';
import { newestFirst, pageFrom } from '../../../platform/paging';
import { notFound, Problem } from '../../../platform/problem';
import { memberOf } from '../accounts/access';

const MAX_BLOCKS = 500;

export const blockRoutes: Routes = (api, { db, clock }) => {
  const config = { access: 'member' } as const;
  const schema = { params: idParamsSchema };
  const listSchema = {
    querystring: z.strictObject({ cursor: cursorSchema }),
    response: { 200: pageOf(blockedMemberSchema) },
  };

  api.get('/me/blocks', { config, schema: listSchema }, async (request) => {
    const rows = await db
      .selectFrom('blocks')
      .innerJoin('members', 'members.id', 'blockedId')
      .select(['id', 'displayName', 'blocks.createdAt'])
      .where('memberId', '=', memberOf(request).id)
      .$call(newestFirst('blocks.createdAt', 'id', request.query.cursor))
      .execute();
    return pageFrom(
      rows,
      (row) => ({ ...row, blockedAt: row.createdAt.toISOString() }),
      (row) => [row.createdAt, row.id],
    );
  });

  api.put('/me/blocks/:id', { config, schema }, async (request, reply) => {
    const memberId = memberOf(request).id;
    const blockedId = request.params.id;
    if (blockedId === memberId) throw new Problem(400, 'own-account', 'You cannot block yourself.');
    await db.transaction().execute(async (trx) => {
      await trx.selectFrom('members').select('id').where('id', '=', memberId).forNoKeyUpdate().execute();
      const other = await trx
        .selectFrom('members')
        .select('id')
        .where('id', '=', blockedId)
        .forKeyShare()
        .executeTakeFirst();
      if (!other) throw notFound('member');
      const others = await trx
        .selectFrom('blocks')
        .select('blockedId')
        .where('memberId', '=', memberId)
        .where('blockedId', '!=', blockedId)
        .execute();
      if (others.length >= MAX_BLOCKS) {
        throw new Problem(
          409,
          'block-limit',
          `You can block up to ${MAX_BLOCKS} members. Unblock one first.`,
        );
      }
      await trx
        .insertInto('blocks')
        .values({ memberId, blockedId, createdAt: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
    return reply.code(204).send();
  });

  api.delete('/me/blocks/:id', { config, schema }, async (request, reply) => {
    await db
      .deleteFrom('blocks')
      .where('memberId', '=', memberOf(request).id)
      .where('blockedId', '=', request.params.id)
      .execute();
    return reply.code(204).send();
  });
};
