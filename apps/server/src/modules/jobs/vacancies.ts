import { displayPhone } from '@city-guide/contract/common/phone';
import type { Vacancy, VacancyInput } from '@city-guide/contract/members/jobs';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { notFound, Problem } from '../../platform/problem';
import type { JobTables } from '../../schema/jobs';
import type { Trx } from '../../schema/tables';
import { spendSave, termsFor } from './shared';

const MAX_OPEN = 20;

type Row = Selectable<JobTables['vacancies']>;

/** Expiry holds on every read, whether or not it has been recorded. */
export const vacancyStatus = ({ status, expiresAt }: Row, now: Date) =>
  status === 'active' && expiresAt && expiresAt <= now ? 'expired' : status;

const isOpen = (row: Row, now: Date) => ['pending', 'active'].includes(vacancyStatus(row, now));

export const toVacancy = (row: Row, { clock, settings }: Context): Vacancy => ({
  ...row,
  phoneText: displayPhone(row.phone, settings.city.phoneRegion),
  status: vacancyStatus(row, clock.now()),
  publishedAt: row.publishedAt?.toISOString() ?? null,
  expiresAt: row.expiresAt?.toISOString() ?? null,
});

export const vacancyTerms = (
  { language }: Context,
  post: Pick<Row, 'title' | 'employerName' | 'description'>,
) => termsFor(language, `${post.title} ${post.employerName}`, post.description);

/** With `ownerId`, another member's vacancy counts as missing. */
export async function lockVacancy(trx: Trx, id: string, ownerId?: string): Promise<Row> {
  const row = await trx
    .selectFrom('vacancies')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!row || (ownerId && row.userId !== ownerId)) throw notFound('vacancy');
  return row;
}

async function requireFreePlace(trx: Trx, userId: string, now: Date) {
  const open = await trx
    .selectFrom('vacancies')
    .select('id')
    .where('userId', '=', userId)
    .where((eb) => eb('status', '=', 'pending').or(eb('status', '=', 'active').and('expiresAt', '>', now)))
    .execute();
  if (open.length >= MAX_OPEN)
    throw new Problem(409, 'vacancy-limit', `You have ${MAX_OPEN} open vacancies. Close one first.`);
}

/** Posts a vacancy, or with `id` changes one. Any change goes to review; a live one keeps its dates. */
export function saveVacancy(
  context: Context,
  userId: string,
  input: VacancyInput,
  id?: string,
): Promise<Row> {
  const now = context.clock.now();
  const content = { ...input, salaryFrom: input.salaryFrom ?? null, salaryTo: input.salaryTo ?? null };
  const fields = {
    ...content,
    terms: vacancyTerms(context, input),
    status: 'pending',
    rejectionReason: null,
    updatedAt: now,
  } as const;

  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, userId, now);
    const before = id === undefined ? undefined : await lockVacancy(trx, id, userId);
    const wasOpen = before && isOpen(before, now);
    if (wasOpen && Object.entries(content).every(([key, value]) => before[key as keyof Row] === value))
      return before;
    if (!wasOpen) await requireFreePlace(trx, userId, now);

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
          .values({ ...fields, id: newId(), userId, createdAt: now })
          .returningAll();
    return write.executeTakeFirstOrThrow();
  });
}

export function closeVacancy({ db, clock }: Context, userId: string, id: string): Promise<Row> {
  return db.transaction().execute(async (trx) => {
    if (!isOpen(await lockVacancy(trx, id, userId), clock.now()))
      throw new Problem(409, 'illegal-move', 'This vacancy is no longer open.');
    return trx
      .updateTable('vacancies')
      .set({ status: 'closed' })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
