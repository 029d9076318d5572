import type { AdCard } from '@city-guide/contract/board/views';
import type { ReplyOf } from '@city-guide/contract/routes/table';

export type ShownAd = ReplyOf<'GET /ads/:id'>;

/** The ad, or what a list knew of it. */
export type AdOutline = ShownAd | AdCard;
