import { startsFrom } from '@city-guide/contract/common/moves';
import { jobStateOf, RESUME_MOVES } from '@city-guide/contract/members/job-states';
import type { ResumeInput } from '@city-guide/contract/members/jobs';
import type { Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { textVector } from '../../platform/language/text-vector';
import { atLimit, illegalMove, notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { JobTables } from '../../schema/jobs';
import type { Db, Trx } from '../../schema/tables';
import { authorNameColumn } from '../members/posts/authors';
import { spendSave } from './shared';

const MAX_RESUMES = 5;

export const resumeTerms = ({ language }: Context, post: Pick<ResumeInput, 'position' | 'experience'>) =>
  textVector(language, post.position, post.experience);

/** With `memberId`, another member's résumé counts as missing. */
const lockResume = (trx: Trx, id: string, memberId?: string) =>
  trx
    .selectFrom('resumes')
    .select(['status', 'rejectionReason'])
    .where((eb) => eb.and({ id, memberId }))
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('resume'));

const updateResume = (trx: Trx, id: string, changes: Updateable<JobTables['resumes']>) =>
  trx
    .updateTable('resumes')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .returning(authorNameColumn)
    .executeTakeFirstOrThrow();

const takenDown = () => new Problem(409, 'taken-down', say('refusals:job.resumeTakenDown'));

export function moveOwnResume(db: Db, memberId: string, id: string, move: 'show' | 'hide') {
  return db.transaction().execute(async (trx) => {
    if (!startsFrom(RESUME_MOVES[move], jobStateOf(await lockResume(trx, id, memberId)))) throw takenDown();
    return updateResume(trx, id, { status: RESUME_MOVES[move].to });
  });
}

export async function takeDownResume(trx: Trx, { id, reason }: { id: string; reason: string }) {
  const move = RESUME_MOVES['take-down'];
  if (!startsFrom(move, jobStateOf(await lockResume(trx, id))))
    throw illegalMove(say('refusals:job.resumeAlreadyDown'));
  return updateResume(trx, id, { status: move.to, rejectionReason: reason });
}

/** Posts a résumé, or with `id` changes one. */
export function saveResume(context: Context, memberId: string, input: ResumeInput, id?: string) {
  const now = context.clock.now();
  const fields = {
    ...input,
    salaryWanted: input.salaryWanted ?? null,
    terms: resumeTerms(context, input),
    updatedAt: now,
  };

  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, memberId, now);
    if (id !== undefined) {
      if (jobStateOf(await lockResume(trx, id, memberId)) === 'refused') throw takenDown();
      return updateResume(trx, id, fields);
    }
    const own = await trx.selectFrom('resumes').select('id').where('memberId', '=', memberId).execute();
    if (own.length >= MAX_RESUMES) throw atLimit('resume', MAX_RESUMES);
    return trx
      .insertInto('resumes')
      .values({ ...fields, id: newId(), memberId, status: 'active', createdAt: now })
      .returningAll()
      .returning(authorNameColumn)
      .executeTakeFirstOrThrow();
  });
}
