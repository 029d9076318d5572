import { DAY } from '../common/durations';
import { startsFrom, statusAt, type Moves } from '../common/moves';
import { BOARD_LIMITS } from './limits';

export const AD_STATUSES = ['draft', 'pending', 'active', 'rejected', 'expired', 'sold'] as const;
export type AdStatus = (typeof AD_STATUSES)[number];

export const INTENTS = ['offer', 'wanted'] as const;
export type Intent = (typeof INTENTS)[number];

export const PRICE_TYPES = ['fixed', 'negotiable', 'free', 'on-request'] as const;
export type PriceType = (typeof PRICE_TYPES)[number];

export const AD_MOVES = {
  submit: { from: ['draft', 'rejected', 'expired'], to: 'pending' },
  approve: { from: ['pending'], to: 'active' },
  reject: { from: ['pending'], to: 'rejected' },
  'take-down': { from: ['active', 'expired', 'sold'], to: 'rejected' },
  expire: { from: ['active'], to: 'expired' },
  renew: { from: ['active', 'expired'], to: 'active' },
  sold: { from: ['active', 'expired'], to: 'sold' },
} as const satisfies Moves<AdStatus>;

export type AdMove = keyof typeof AD_MOVES;

export const OWNER_ACTIONS = ['submit', 'renew', 'sold', 'edit', 'delete'] as const;
export type OwnerAction = (typeof OWNER_ACTIONS)[number];

export const PUBLIC_STATUSES: readonly AdStatus[] = ['active', 'sold', 'expired'];

/** The tabs of My ads. */
export const OWN_AD_GROUPS = {
  current: ['pending', 'active', 'rejected'],
  drafts: ['draft'],
  ended: ['expired', 'sold'],
} as const satisfies Record<string, readonly AdStatus[]>;

export type OwnAdGroup = keyof typeof OWN_AD_GROUPS;

export const takesPlace = (status: AdStatus) => status === 'active' || status === 'pending';

type Timed = { status: AdStatus; expiresAt: Date | null };

/** Whole days, rounded up, for an active ad; null for any other. */
export const daysLeftAt = (ad: Timed, now: Date) =>
  ad.expiresAt && statusAt(ad, now) === 'active'
    ? Math.ceil((ad.expiresAt.getTime() - now.getTime()) / DAY)
    : null;

export function canMove(ad: Timed, move: AdMove, now: Date): boolean {
  const isTooEarly = move === 'renew' && (daysLeftAt(ad, now) ?? 0) > BOARD_LIMITS.renewalDays;
  return startsFrom(AD_MOVES[move], statusAt(ad, now)) && !isTooEarly;
}

export const ownerActionsAt = (ad: Timed, now: Date): OwnerAction[] =>
  OWNER_ACTIONS.filter((action) =>
    action === 'delete' ? true : action === 'edit' ? ad.status !== 'sold' : canMove(ad, action, now),
  );
