import type { Kysely, Transaction } from 'kysely';
import type { BoardTables } from './board';
import type { GuideTables } from './guide';
import type { JobTables } from './jobs';
import type { MembersTables } from './members';
import type { ModerationTables } from './moderation';
import type { TicketRow } from './tickets';

type PlatformTables = {
  storedValues: { name: string; value: string };
  jobRuns: { name: string; startedAt: Date };
  memberActions: { memberId: string; kind: string; subject: string | null; at: Date };
};

/** Names are camel case here and snake case in SQL. */
export type Tables = PlatformTables &
  BoardTables &
  MembersTables &
  GuideTables &
  JobTables &
  ModerationTables & { tickets: TicketRow };

/** Inside a transaction use its own handle: the embedded database has a single connection. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
