import type { Moves } from '../common/moves';

export const VACANCY_STATUSES = ['pending', 'active', 'closed', 'expired'] as const;
export const RESUME_STATUSES = ['active', 'hidden'] as const;

/** A post that a moderator closed or hid keeps their reason, and with it has fewer moves than its status allows. */
type State<Statuses extends readonly string[]> = Statuses[number] | 'refused';

export const jobStateOf = <Status extends string>(post: {
  status: Status;
  rejectionReason: string | null;
}) => (post.rejectionReason === null ? post.status : ('refused' as const));

export const VACANCY_MOVES = {
  submit: { from: [...VACANCY_STATUSES, 'refused'], to: 'pending' },
  approve: { from: ['pending'], to: 'active' },
  reject: { from: ['pending'], to: 'closed' },
  'take-down': { from: VACANCY_STATUSES, to: 'closed' },
  close: { from: ['pending', 'active'], to: 'closed' },
  expire: { from: ['active'], to: 'expired' },
} as const satisfies Moves<State<typeof VACANCY_STATUSES>>;

export const RESUME_MOVES = {
  show: { from: RESUME_STATUSES, to: 'active' },
  hide: { from: RESUME_STATUSES, to: 'hidden' },
  'take-down': { from: RESUME_STATUSES, to: 'hidden' },
} as const satisfies Moves<State<typeof RESUME_STATUSES>>;
