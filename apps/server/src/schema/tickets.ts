import type { Ticket } from '@city-guide/contract/members/tickets';

export type TicketRow = Omit<
  Ticket,
  'startsAt' | 'createdAt' | 'movedFrom' | 'isAwaited' | 'isWatched' | 'userId'
> & {
  memberId: string;
  startsAt: Date;
  movedFrom: Date | null;
  createdAt: Date;
  /** When the checkout was last opened. */
  openedAt: Date;
  isPretend: boolean;
  /** Hidden from its member. The row stays, since the cinema may still report a payment. */
  isRemoved: boolean;
};
