import { DAY } from '@city-guide/contract/common/durations';
import { cursorSchema } from '@city-guide/contract/common/paging';
import type { FastifyRequest } from 'fastify';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { spendAllowance } from '../../platform/allowance';
import { Problem } from '../../platform/problem';
import { searchWords, termsQuery, termsVector, type SearchLanguage } from '../../platform/search-language';
import type { Trx } from '../../schema/tables';
import { memberOf } from '../members/accounts/access';

const SAVES = {
  kind: 'job-post',
  max: 60,
  windowMs: DAY,
  message: 'You can save 60 vacancies and résumés a day. Try again tomorrow.',
};

/** Also locks the member's row, so that a count of their posts holds until the transaction ends. */
export const spendSave = (trx: Trx, memberId: string, now: Date) => spendAllowance(trx, memberId, SAVES, now);

export const ownListQuery = z.strictObject({ cursor: cursorSchema });

export async function requireEmployer(request: FastifyRequest) {
  if (!memberOf(request).isEmployer)
    throw new Problem(403, 'not-employer', 'This is for employers. Turn on "I am an employer" under More.');
}

export const termsFor = (language: SearchLanguage, heading: string, text: string) =>
  termsVector([...language.termsOf(`${heading} ${text}`), ...language.joinedTermsOf(heading)]);

export function matchesSearch(language: SearchLanguage, query = '') {
  const words = searchWords(query);
  return words.length > 0 ? sql<SqlBool>`terms @@ ${termsQuery(language.matchesOf(words))}` : sql.lit(true);
}
