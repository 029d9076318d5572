import type { City } from '@city-guide/contract/common/city';
import { DAY } from '@city-guide/contract/common/durations';
import { displayPhone } from '@city-guide/contract/common/phone';
import type { FastifyRequest } from 'fastify';
import { sql, type SqlBool } from 'kysely';
import { spendAllowance, type Allowance } from '../../platform/allowance';
import { Problem } from '../../platform/problem';
import type { SearchLanguage } from '../../platform/language/language';
import { matchesOf, vectorQuery } from '../../platform/language/text-vector';
import { say } from '../../platform/texts';
import type { Trx } from '../../schema/tables';
import { memberOf } from '../members/accounts/access';
import { withUserId } from '../members/posts/authors';

const SAVES: Allowance = { kind: 'job-post', max: 60, windowMs: DAY };

/** Also locks the member's row, so that a count of their posts holds until the transaction ends. */
export const spendSave = (trx: Trx, memberId: string, now: Date) => spendAllowance(trx, memberId, SAVES, now);

export async function requireEmployer(request: FastifyRequest) {
  if (!memberOf(request).isEmployer) throw new Problem(403, 'not-employer', say('refusals:job.notEmployer'));
}

export const matchesSearch = (language: SearchLanguage, query: string | undefined) =>
  query ? sql<SqlBool>`terms @@ ${vectorQuery(matchesOf(language, query))}` : sql.lit(true);

/** A whole vacancy or résumé, as the API gives it. */
export const jobPostView = <Row extends { memberId: string; phone: string }>(
  row: Row,
  { phoneRegion }: City,
) => ({
  ...withUserId(row),
  phoneText: displayPhone(row.phone, phoneRegion),
});
