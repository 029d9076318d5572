import { startsFrom } from '@city-guide/contract/common/moves';
import { jobStateOf, RESUME_MOVES } from '@city-guide/contract/members/job-states';
import type { ResumeInput } from '@city-guide/contract/members/jobs';
import type { Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { textVector } from '../../platform/language/text-vector';
import { atLimit, illegalMove, notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { JobTables } from '../../schema/jobs';
import type { Db, Trx } from '../../schema/tables';
import { authorNameColumn } from '../members/posts/authors';
import { createOnce, requireSeen, type Attempt, type Revision } from '../members/posts/repeats';
import { checkChangedPhone } from './changed-phone';
import { spendSave } from './shared';

const MAX_RESUMES = 5;

export const resumeTerms = ({ language }: Context, post: Pick<ResumeInput, 'position' | 'experience'>) =>
  textVector(language, post.position, post.experience);

/** With `memberId`, another member's résumé counts as missing. */
const lockResume = (trx: Trx, id: string, memberId?: string) =>
  trx
    .selectFrom('resumes')
    .select(['status', 'revision', 'phone', 'rejectionReason'])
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

const columnsOf = (context: Context, input: ResumeInput, now: Date) => ({
  ...input,
  salaryWanted: input.salaryWanted ?? null,
  terms: resumeTerms(context, input),
  updatedAt: now,
});

export function postResume(context: Context, attempt: Attempt<ResumeInput>) {
  const { memberId, input } = attempt;
  const now = context.clock.now();
  return context.db.transaction().execute(async (trx) => {
    const id = await createOnce(trx, 'resumes', attempt, async (stamp) => {
      await spendSave(trx, memberId, now);
      const own = await trx.selectFrom('resumes').select('id').where('memberId', '=', memberId).execute();
      if (own.length >= MAX_RESUMES) throw atLimit('resume', MAX_RESUMES);
      await trx
        .insertInto('resumes')
        .values({ ...columnsOf(context, input, now), ...stamp, status: 'active', createdAt: now })
        .execute();
    });
    return trx
      .selectFrom('resumes')
      .selectAll()
      .select(authorNameColumn)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  });
}

export function editResume(context: Context, { memberId, input, id, revision }: Revision<ResumeInput>) {
  const now = context.clock.now();
  return context.db.transaction().execute(async (trx) => {
    await spendSave(trx, memberId, now);
    const before = await lockResume(trx, id, memberId);
    if (jobStateOf(before) === 'refused') throw takenDown();
    requireSeen(before.revision, revision);
    checkChangedPhone(before, input);
    return updateResume(trx, id, { ...columnsOf(context, input, now), revision: before.revision + 1 });
  });
}
