import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../../platform/database/bulk';
import type { Db } from '../../../schema/tables';

const MOST_COMPARED = 20;
const TELLING_LENGTH = 40;
const THINGS_UNDER_A_FOOTER = 4;

const proposed = sql`(case when ads.edit_status = 'pending' then ads.edit else ads.content end)`;

/** Whose ads among `others` are twins of the one in `ads`. A seller may post again what has ended. */
const whose = (others: RawBuilder<unknown>) => sql<'ownCopy' | 'othersCopy' | null>`(
  select case bool_and(member_id = ads.member_id) when true then 'ownCopy' when false then 'othersCopy' end
  from (
    select member_id from (${others}) as twin
    where id <> ads.id and status <> 'draft' and (member_id <> ads.member_id or status not in ('sold', 'expired'))
    limit ${sql.lit(MOST_COMPARED)}
  ) as twins)`;

/** The same title, details and start of the description. A few words of another seller's need the same price too. */
const sameOffer = sql`
  select * from ads as other where ad_offer_key(other.content) = ad_offer_key(${proposed}) and (
    other.member_id = ads.member_id or other.price = ads.price
    or length(concat(other.content->>'title', other.content->>'description')) >= ${sql.lit(TELLING_LENGTH)})`;

/**
 * Another seller's description, unless it is a dealer's footer: the first to use it has it under several titles, or it
 * stands under many different things.
 */
const sameDescription = sql`
  with uses as (
    select id, member_id, status, created_at, content->>'title' as title,
      concat(content->>'vehicle', content->>'attributes') as details
    from ads as other
    where ad_text_key(other.content) = ad_text_key(${proposed}) and status <> 'draft'
    order by created_at limit ${sql.lit(MOST_COMPARED)}
  )
  select * from uses where member_id <> ads.member_id and (
    select count(distinct title) filter (where member_id = (select member_id from uses order by created_at limit 1)) = 1
      and count(distinct details) < ${sql.lit(THINGS_UNDER_A_FOOTER)}
    from uses)`;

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
