import type { Ticket } from '@city-guide/contract/members/tickets';

export type TicketRow = Omit<Ticket, 'startsAt' | 'createdAt' | 'isAwaited' | 'userId'> & {
  memberId: string;
  startsAt: Date;
  createdAt: Date;
  /** When the checkout was last opened. */
  openedAt: Date;
  isPretend: boolean;
};
