import type { AdContent, AdPrice } from '@city-guide/contract/board/ad-input';
import type { AdMove, AdStatus, PriceType } from '@city-guide/contract/board/states';
import type { Generated } from 'kysely';
import type { Keyed } from './keyed';

/** For each price that an offer has had, the time in milliseconds until which it was public. */
type EarlierPrices = Record<string, number>;

export type AdRow = Keyed & {
  id: string;
  memberId: string;
  /** As last recorded. Read it through `statusAt`, which allows for an expiry that no job has seen yet. */
  status: AdStatus;
  revision: number;
  content: AdContent;
  price: number | null;
  priceType: PriceType;
  earlierPrices: EarlierPrices;
  previousPrice: number | null;
  previousPriceLapsesAt: Date | null;
  /** A change to a live ad, which only the owner and moderators see. */
  edit: AdContent | null;
  editStatus: 'pending' | 'rejected' | null;
  /** The price of an edit that makes another offer of the ad. It waits with the edit. */
  editPrice: AdPrice | null;
  /** What a rejection brings back, where a new price has applied ahead of its edit. */
  priceBeforeEdit: (AdPrice & { earlierPrices: EarlierPrices }) | null;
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
