import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';

export const UPLOAD_PLACES = { all: 64, ofMember: 2 * PHOTO_LIMITS.perAd };

/** `stop` is aborted when the upload must give its place up. */
export type UploadPlace = { memberId: string; isArriving: boolean; stop: AbortController };

/** Bounds the memory that uploads hold, in a way that slow senders cannot use to keep others out. */
export function createUploadPlaces() {
  const taken = new Set<UploadPlace>();
  const heldBy = (memberId: string) => [...taken].filter((place) => place.memberId === memberId).length;

  /** Stops the oldest unfinished upload of whoever holds the most places, if they hold more than this member. */
  function makeRoomFor(memberId: string) {
    const [slowest] = [...taken]
      .filter((place) => place.isArriving && heldBy(place.memberId) > heldBy(memberId))
      .sort((one, other) => heldBy(other.memberId) - heldBy(one.memberId));
    slowest?.stop.abort();
    return slowest !== undefined && taken.delete(slowest);
  }

  return {
    take(memberId: string): UploadPlace | undefined {
      if (heldBy(memberId) >= UPLOAD_PLACES.ofMember) return undefined;
      if (taken.size >= UPLOAD_PLACES.all && !makeRoomFor(memberId)) return undefined;
      const place = { memberId, isArriving: true, stop: new AbortController() };
      taken.add(place);
      return place;
    },
    giveBack: (place: UploadPlace) => void taken.delete(place),
  };
}
