import type { AdContent } from '@city-guide/contract/board/ad-input';
import type { AdMove, AdStatus, PriceType } from '@city-guide/contract/board/states';
import type { Generated } from 'kysely';

export type AdRow = {
  id: string;
  memberId: string;
  /** As last recorded. Read it through `statusAt`, which allows for an expiry that no job has seen yet. */
  status: AdStatus;
  revision: number;
  content: AdContent;
  price: number | null;
  priceType: PriceType;
  previousPrice: number | null;
  /** A change to a live ad, which only the owner and moderators see. */
  edit: AdContent | null;
  editStatus: 'pending' | 'rejected' | null;
  rejectionReason: string | null;
  /** Set while the ad, or its edit, waits for a moderator. */
  waitingSince: Date | null;
  createdAt: Date;
  updatedAt: Date;
  publishedAt: Date | null;
  expiresAt: Date | null;
  isReminded: boolean;
  /** The place in the list, where higher is newer. A renewal gives a new one. */
  position: number | null;
  firstPosition: number | null;
  idempotencyKey: string | null;
  requestDigest: string | null;
};

export type AdEvent = AdMove | 'edit' | 'approve-edit' | 'reject-edit' | 'delete';

export type BoardTables = {
  ads: AdRow;
  adMoves: {
    id: Generated<number>;
    adId: string;
    memberId: string | null;
    /** Null for the clock, for the back-office key and for a deleted account. */
    actorId: string | null;
    at: Date;
    move: AdEvent;
    fromStatus: AdStatus;
    /** Null when the ad was deleted. */
    toStatus: AdStatus | null;
    reason: string | null;
    title: string | null;
  };
  /** A photo without a member is discarded: nothing can attach it, and its files are about to go. */
  photos: {
    id: string;
    memberId: string | null;
    /** A perceptual hash, as 64 binary digits. */
    fingerprint: string | null;
    /** Shared by photos that look the same. Null until the photo has been compared. */
    likeness: string | null;
    wasAttached: boolean;
    wasTakenDown: Generated<boolean>;
    createdAt: Date;
  };
  adPhotos: { adId: string; photoId: string };
  /** Written by triggers, for the search: the ads that may have come onto the board, changed or left it. */
  adChanges: { number: Generated<number>; adId: string };
  savedAds: { id: Generated<number>; memberId: string; adId: string };
  savedSearches: {
    id: string;
    memberId: string;
    query: string;
    seenPosition: number;
    notifiedPosition: number;
    createdAt: Date;
  };
};
