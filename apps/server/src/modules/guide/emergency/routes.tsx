import type { Context } from '../../../platform/context';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { wholeList } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';

const listNumbers = (db: Db) =>
  db
    .selectFrom('emergencyNumbers')
    .select(['id', 'service', 'phone', 'note', 'order'])
    .orderBy('order')
    .orderBy('id')
    .execute();

export const emergencyRoutes: Routes = (api, { db }) => {
  route(api, 'GET /emergency-numbers', async () => wholeList(await listNumbers(db)));
};

/** One web build serves any city, so the numbers travel in its page instead of in its bundle. */
export async function emergencyNumbersHead({ db }: Context) {
  return <meta name="emergency-numbers" content={JSON.stringify(await listNumbers(db))} />;
}
