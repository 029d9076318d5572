import type { Context } from '../../../platform/context';
import { todayIn } from '../../../platform/today';

/** Today's promotions, those that end soonest first. */
export function selectCurrentPromotions(context: Context) {
  const today = todayIn(context);
  return context.db
    .selectFrom('promotions')
    .innerJoin('organisations', 'organisations.id', 'promotions.organisationId')
    .select(['promotions.id', 'organisationId', 'name as organisationName', 'imageUrl'])
    .select(['title', 'description', 'validFrom', 'validTo'])
    .where('validFrom', '<=', today)
    .where('validTo', '>=', today)
    .orderBy('validTo')
    .orderBy('promotions.id');
}
