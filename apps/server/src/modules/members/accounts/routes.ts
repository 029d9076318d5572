import { meChangesSchema, meSchema, type Me } from '@city-guide/contract/members/me';
import type { Routes } from '../../../platform/module';
import { bearerOf, memberOf } from './access';
import { deleteAccount, type DeletionStep } from './deletion';
import { revokeToken } from './members';

export const accountRoutes =
  (onDeletion: DeletionStep[]): Routes =>
  (api, context) => {
    const { db } = context;
    const config = { access: 'member' } as const;
    const response = { 200: meSchema };

    async function readMe(id: string): Promise<Me> {
      const member = await db
        .selectFrom('members')
        .select([
          'id',
          'displayName',
          'email',
          'avatarUrl',
          'isEmployer',
          'isModerator',
          'banReason',
          'createdAt',
        ])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { ...member, createdAt: member.createdAt.toISOString() };
    }

    api.get('/me', { config, schema: { response } }, (request) => readMe(memberOf(request).id));

    api.patch('/me', { config, schema: { body: meChangesSchema, response } }, async (request) => {
      const { id } = memberOf(request);
      await db.updateTable('members').set(request.body).where('id', '=', id).execute();
      return readMe(id);
    });

    api.delete('/me', { config }, async (request, reply) => {
      await deleteAccount(context, memberOf(request).id, onDeletion);
      return reply.code(204).send();
    });

    api.post('/me/sign-out', { config }, async (request, reply) => {
      await revokeToken(db, bearerOf(request) ?? '');
      return reply.code(204).send();
    });
  };
