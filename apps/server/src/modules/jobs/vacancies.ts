import { startsFrom, statusAt } from '@city-guide/contract/common/moves';
import { jobStateOf, VACANCY_MOVES } from '@city-guide/contract/members/job-states';
import type { VacancyInput } from '@city-guide/contract/members/jobs';
import type { Selectable } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../platform/context';
import { textVector } from '../../platform/language/text-vector';
import { atLimit, illegalMove, notFound } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { JobTables } from '../../schema/jobs';
import type { Trx } from '../../schema/tables';
import { createOnce, requireSeen, type Attempt, type Revision } from '../members/posts/repeats';
import { checkChangedPhone } from './changed-phone';
import { spendSave } from './shared';

const MAX_OPEN = 20;

export type VacancyRow = Selectable<JobTables['vacancies']>;

const stateAt = (row: VacancyRow, now: Date) => jobStateOf({ ...row, status: statusAt(row, now) });

const isOpen = (row: VacancyRow, now: Date) => startsFrom(VACANCY_MOVES.close, stateAt(row, now));

/** The status that a move leads to, or 409 where the table has no such move. */
export function vacancyStatusAfter(
  row: VacancyRow,
  move: 'approve' | 'reject' | 'take-down' | 'close',
  now: Date,
) {
  if (!startsFrom(VACANCY_MOVES[move], stateAt(row, now)))
    throw illegalMove(say(`refusals:vacancyMove.${move}`));
  return VACANCY_MOVES[move].to;
}

export const vacancyTerms = (
  { language }: Context,
  post: Pick<VacancyRow, 'title' | 'employerName' | 'description'>,
) => textVector(language, `${post.title} ${post.employerName}`, post.description);

/** With `memberId`, another member's vacancy counts as missing. */
export async function lockVacancy(trx: Trx, id: string, memberId?: string): Promise<VacancyRow> {
  const row = await trx
    .selectFrom('vacancies')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!row || (memberId && row.memberId !== memberId)) throw notFound('vacancy');
  return row;
}

async function requireFreePlace(trx: Trx, memberId: string, now: Date) {
  const open = await trx
    .selectFrom('vacancies')
    .select('id')
    .where('memberId', '=', memberId)
    .where((eb) => eb('status', '=', 'pending').or(eb('status', '=', 'active').and('expiresAt', '>', now)))
    .execute();
  if (open.length >= MAX_OPEN) throw atLimit('vacancy', MAX_OPEN);
}

const contentOf = (input: VacancyInput) => ({
  ...input,
  salaryFrom: input.salaryFrom ?? null,
  salaryTo: input.salaryTo ?? null,
});

const submitted = (context: Context, input: VacancyInput, now: Date) => ({
  ...contentOf(input),
  terms: vacancyTerms(context, input),
  status: VACANCY_MOVES.submit.to,
  rejectionReason: null,
  updatedAt: now,
});

export function postVacancy(context: Context, attempt: Attempt<VacancyInput>): Promise<VacancyRow> {
  const { memberId, input } = attempt;
  const now = context.clock.now();
  return context.db.transaction().execute(async (trx) => {
    const id = await createOnce(trx, 'vacancies', attempt, async (stamp) => {
      await spendSave(trx, memberId, now);
      await requireFreePlace(trx, memberId, now);
      await trx
        .insertInto('vacancies')
        .values({ ...submitted(context, input, now), ...stamp, createdAt: now })
        .execute();
    });
    return lockVacancy(trx, id);
  });
}

/** Any change goes to review; a live vacancy keeps its dates. */
export function editVacancy(
  context: Context,
  { memberId, input, id, revision }: Revision<VacancyInput>,
): Promise<VacancyRow> {
  const now = context.clock.now();
  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, memberId, now);
    const before = await lockVacancy(trx, id, memberId);
    requireSeen(before.revision, revision);
    checkChangedPhone(before, input);
    const wasOpen = isOpen(before, now);
    if (wasOpen && isDeepStrictEqual({ ...before, ...contentOf(input) }, before)) return before;
    if (!wasOpen) await requireFreePlace(trx, memberId, now);
    return trx
      .updateTable('vacancies')
      .set({
        ...submitted(context, input, now),
        revision: before.revision + 1,
        ...(!wasOpen && { publishedAt: null, expiresAt: null }),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function closeVacancy({ db, clock }: Context, memberId: string, id: string): Promise<VacancyRow> {
  return db.transaction().execute(async (trx) => {
    const status = vacancyStatusAfter(await lockVacancy(trx, id, memberId), 'close', clock.now());
    return trx
      .updateTable('vacancies')
      .set({ status })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
