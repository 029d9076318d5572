import { pageOf } from '@city-guide/contract/common/paging';
import { emergencyNumberSchema } from '@city-guide/contract/guide/emergency';
import type { Context } from '../../../platform/context';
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

export const emergencyRoutes: Routes = (app, { db }) => {
  app.get('/emergency-numbers', { schema: { response: { 200: pageOf(emergencyNumberSchema) } } }, async () =>
    wholeList(await listNumbers(db)),
  );
};

/** One web build serves any city, so the numbers travel in its page instead of in its bundle. */
export async function emergencyNumbersHead({ db }: Context) {
  return <meta name="emergency-numbers" content={JSON.stringify(await listNumbers(db))} />;
}
