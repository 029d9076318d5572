import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../../platform/database/bulk';
import type { Db } from '../../../schema/tables';

const MOST_COMPARED = 50;

const proposed = sql`(case when ads.edit_status = 'pending' then ads.edit else ads.content end)`;

/** Whose ads among `others` are twins of the one in `ads`. A seller may post again what has ended. */
const whose = (others: RawBuilder<unknown>) => sql<'ownCopy' | 'othersCopy' | null>`(
  select case bool_and(member_id = ads.member_id) when true then 'ownCopy' when false then 'othersCopy' end
  from (
    select member_id from (${others}) as twin
    where id <> ads.id and status <> 'draft' and (member_id <> ads.member_id or status not in ('sold', 'expired'))
    limit ${sql.lit(MOST_COMPARED)}
  ) as twins)`;

/** The same title, details and start of the description. */
const sameOffer = sql`select * from ads as other where ad_offer_key(other.content) = ad_offer_key(${proposed})`;

/** Another seller's description, unless the first to use it puts it under several titles, as a dealer does a footer. */
const sameDescription = sql`
  with users as (
    select id, member_id, status, created_at, content->>'title' as title from ads as other
    where ad_text_key(other.content) = ad_text_key(${proposed}) and status <> 'draft'
    order by created_at limit ${sql.lit(MOST_COMPARED)}
  )
  select * from users where member_id <> ads.member_id and 1 = (
    select count(distinct title) from users where member_id = (select member_id from users order by created_at limit 1))`;

// `offset 0` keeps the planner to the order written, which follows indexes whatever the statistics say.
const samePhoto = sql`
  select other.* from jsonb_array_elements_text(${proposed}->'photoIds') as shown (id),
    lateral (select id from photos where likeness = (select likeness from photos where id = shown.id) offset 0) as alike,
    lateral (select ad_id from ad_photos where photo_id = alike.id offset 0) as link,
    lateral (select id, member_id, status from ads as other where id = link.ad_id offset 0) as other`;

/** These ads, each with whom it shares its offer, its description and a photo. */
export const readWithCopies = (db: Db, ids: string[]) =>
  db
    .selectFrom('ads')
    .selectAll()
    .select([
      whose(sameOffer).as('sameOffer'),
      whose(sameDescription).as('sameDescription'),
      whose(samePhoto).as('samePhoto'),
    ])
    .where('id', '=', anyOf(ids))
    .execute();
