import { startsFrom, statusAt } from '@city-guide/contract/common/moves';
import { jobStateOf, VACANCY_MOVES } from '@city-guide/contract/members/job-states';
import type { VacancyInput } from '@city-guide/contract/members/jobs';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { textVector } from '../../platform/language/text-vector';
import { atLimit, illegalMove, notFound } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { JobTables } from '../../schema/jobs';
import type { Trx } from '../../schema/tables';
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

/** Posts a vacancy, or with `id` changes one. Any change goes to review; a live one keeps its dates. */
export function saveVacancy(
  context: Context,
  memberId: string,
  input: VacancyInput,
  id?: string,
): Promise<VacancyRow> {
  const now = context.clock.now();
  const content = { ...input, salaryFrom: input.salaryFrom ?? null, salaryTo: input.salaryTo ?? null };
  const fields = {
    ...content,
    terms: vacancyTerms(context, input),
    status: VACANCY_MOVES.submit.to,
    rejectionReason: null,
    updatedAt: now,
  } as const;

  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, memberId, now);
    const before = id === undefined ? undefined : await lockVacancy(trx, id, memberId);
    const wasOpen = before && isOpen(before, now);
    if (wasOpen && Object.entries(content).every(([key, value]) => before[key as keyof VacancyRow] === value))
      return before;
    if (!wasOpen) await requireFreePlace(trx, memberId, now);

    const write = before
      ? trx
          .updateTable('vacancies')
          .set({
            ...fields,
            revision: before.revision + 1,
            ...(!wasOpen && { publishedAt: null, expiresAt: null }),
          })
          .where('id', '=', before.id)
          .returningAll()
      : trx
          .insertInto('vacancies')
          .values({ ...fields, id: newId(), memberId, createdAt: now })
          .returningAll();
    return write.executeTakeFirstOrThrow();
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
