import { PUBLIC_STATUSES } from '@city-guide/contract/board/states';
import type { AdPhoto } from '@city-guide/contract/board/views';
import { DAY } from '@city-guide/contract/common/durations';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../platform/context';
import { batched } from '../../../platform/database/batched';
import { anyOf } from '../../../platform/database/bulk';
import { prepared, unseen } from '../../../platform/database/prepared';
import { keyedHash } from '../../../platform/keyed-hash';
import type { Db, Trx } from '../../../schema/tables';
import { hashToken } from '../../members/accounts/members';
import { hasUnbannedAuthor } from '../../members/posts/authors';
import { photoView } from './addresses';

const PASS_DAYS = 7;

export const withholdPhotos = (trx: Trx, ids: string[]) =>
  trx.updateTable('photos').set({ wasTakenDown: true }).where('id', '=', anyOf(ids)).execute();

/** A photo is withheld while its owner is banned, and from a take-down until an approved ad shows it. */
async function withheldAmong(db: Db, ids: readonly string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const isOnPublicAd = sql`exists (
    select from ad_photos join ads on ads.id = ad_id
    where photo_id = photos.id and content->'photoIds' ? photos.id
      and status in (${sql.join(PUBLIC_STATUSES.map((status) => sql.lit(status)))}))`;
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', sql<string>`any(${unseen(ids, 'text[]')})`)
    .where(sql<SqlBool>`(not ${hasUnbannedAuthor()} or (was_taken_down and not ${isOnPublicAd}))`)
    .modifyEnd(prepared)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export const isWithheld = batched(async (db, ids: readonly string[]) => {
  const withheld = await withheldAmong(db, ids);
  return ids.map((id) => withheld.has(id));
});

const dayNumber = ({ clock }: Context) => Math.floor(clock.now().getTime() / DAY);

const passFor = (context: Context, id: string, lastDay: number) =>
  `${lastDay}.${keyedHash(context, 'photo', `${id} ${lastDay}`)}`;

export function isValidPass(context: Context, id: string, pass: string) {
  const lastDay = Number.parseInt(pass);
  return lastDay >= dayNumber(context) && hashToken(pass) === hashToken(passFor(context, id, lastDay));
}

/** How the owner and moderators get these photos. An image view sends no token, so a withheld one's address holds a pass. */
export async function privatePhotoViews(context: Context, ids: string[]) {
  const withheld = await withheldAmong(context.db, ids);
  return (id: string): AdPhoto => {
    const { url, thumbUrl } = photoView(id);
    const query = withheld.has(id) ? `?pass=${passFor(context, id, dayNumber(context) + PASS_DAYS)}` : '';
    return { id, url: url + query, thumbUrl: thumbUrl + query };
  };
}
