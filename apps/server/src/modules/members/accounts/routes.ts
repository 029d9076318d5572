import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import type { Db } from '../../../schema/tables';
import { bearerOf, memberOf } from './access';
import { deleteAccount, type DeletionStep } from './deletion';
import { revokeToken } from './members';

const readMe = (db: Db, id: string) =>
  db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const accountRoutes =
  (onDeletion: DeletionStep[]): Routes =>
  (api, context) => {
    const { db } = context;

    route(api, 'GET /me', { access: 'member' }, (request) => readMe(db, memberOf(request).id));

    route(api, 'PATCH /me', { access: 'member' }, async (request) => {
      const { id } = memberOf(request);
      await db.updateTable('members').set(request.body).where('id', '=', id).execute();
      return readMe(db, id);
    });

    route(api, 'DELETE /me', { access: 'member' }, (request) =>
      deleteAccount(context, memberOf(request).id, onDeletion),
    );

    route(api, 'POST /me/sign-out', { access: 'member' }, (request) =>
      revokeToken(db, bearerOf(request) ?? ''),
    );
  };
