import type { OwnAd } from '@city-guide/contract/board/views';

import type { Draft } from '@/lib/drafts/drafts';

export type OwnRow = { id: string } & ({ ad: OwnAd } | { draft: Draft });

/** A draft on the device has a key, an ad on the server has an id, and one thing may have both. */
export type Target = { title: string; id?: string; draftKey?: string };

export type Question = Target & { about: 'sold' | 'delete' | 'more' };
