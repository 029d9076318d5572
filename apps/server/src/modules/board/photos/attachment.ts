import { invalid } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Trx } from '../../../schema/tables';

/** Only the uploader can attach a photo. Someone else's is refused in the same words as a swept one. */
export async function requireOwnPhotos(trx: Trx, memberId: string, photoIds: string[]) {
  if (photoIds.length === 0) return;
  const own = await trx
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', photoIds)
    .where('memberId', '=', memberId)
    .execute();
  const faults = photoIds.flatMap((id, index) =>
    own.some((photo) => photo.id === id)
      ? []
      : { path: `photoIds.${index}`, message: say('refusals:photo.swept') },
  );
  if (faults.length > 0) throw invalid(faults);
}

/** Records which photos an ad uses now, and discards those that it leaves and no other ad uses. */
export async function linkPhotos(trx: Trx, adId: string, before: string[], after: string[]) {
  const added = after.filter((id) => !before.includes(id));
  const dropped = before.filter((id) => !after.includes(id));
  if (added.length > 0) {
    await trx
      .insertInto('adPhotos')
      .values(added.map((photoId) => ({ adId, photoId })))
      .execute();
    await trx.updateTable('photos').set({ wasAttached: true }).where('id', 'in', added).execute();
  }
  if (dropped.length > 0) {
    await trx.deleteFrom('adPhotos').where('adId', '=', adId).where('photoId', 'in', dropped).execute();
    await trx
      .updateTable('photos')
      .set({ memberId: null })
      .where('id', 'in', dropped)
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('adPhotos').whereRef('photoId', '=', 'photos.id'))),
      )
      .execute();
  }
}
