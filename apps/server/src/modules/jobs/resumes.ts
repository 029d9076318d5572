import type { ResumeInput } from '@city-guide/contract/members/jobs';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { notFound, Problem } from '../../platform/problem';
import type { JobTables } from '../../schema/jobs';
import type { Db } from '../../schema/tables';
import { spendSave, termsFor } from './shared';

const MAX_RESUMES = 5;

export const authorName = sql<string>`(select display_name from members where id = user_id)`.as('authorName');

export const withTextDate = <Row extends { updatedAt: Date }>(row: Row) => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

export const resumeTerms = ({ language }: Context, post: Pick<ResumeInput, 'position' | 'experience'>) =>
  termsFor(language, post.position, post.experience);

/** Changes one's own résumé, unless a moderator has taken it down. */
export async function changeResume(
  db: Db,
  userId: string,
  id: string,
  changes: Updateable<JobTables['resumes']>,
) {
  const changed = await db
    .updateTable('resumes')
    .set(changes)
    .where((eb) => eb.and({ id, userId }))
    .where('rejectionReason', 'is', null)
    .returningAll()
    .returning(authorName)
    .executeTakeFirst();
  if (changed) return changed;
  const isOwn = await db
    .selectFrom('resumes')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  throw isOwn
    ? new Problem(409, 'taken-down', 'A moderator took this résumé down. You can only delete it.')
    : notFound('résumé');
}

/** Posts a résumé, or with `id` changes one. */
export function saveResume(context: Context, userId: string, input: ResumeInput, id?: string) {
  const now = context.clock.now();
  const fields = {
    ...input,
    salaryWanted: input.salaryWanted ?? null,
    terms: resumeTerms(context, input),
    updatedAt: now,
  };

  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, userId, now);
    if (id !== undefined) return changeResume(trx, userId, id, fields);
    const own = await trx.selectFrom('resumes').select('id').where('userId', '=', userId).execute();
    if (own.length >= MAX_RESUMES)
      throw new Problem(409, 'resume-limit', `You have ${MAX_RESUMES} résumés. Delete one first.`);
    return trx
      .insertInto('resumes')
      .values({ ...fields, id: newId(), userId, status: 'active', createdAt: now })
      .returningAll()
      .returning(authorName)
      .executeTakeFirstOrThrow();
  });
}
