import type { OwnAd } from '@city-guide/contract/board/views';

import type { Draft } from '@/lib/drafts/draft';

export type OwnRow = { id: string } & ({ ad: OwnAd; hasUnsent: boolean } | { draft: Draft });

export type Question = { title: string } & (
  { about: 'sold' | 'found' | 'delete' | 'discard' | 'more'; ad: OwnAd } | { about: 'delete'; draft: Draft }
);
