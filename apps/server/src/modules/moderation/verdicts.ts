import type { Context } from '../../platform/context';
import { changePosts } from '../../platform/locks';
import { illegalMove, notFound } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { Trx } from '../../schema/tables';
import { removeDiscardedPhotos } from '../board/photos/removal';
import { recordAction } from '../members/audit/trail';
import type { Decision, Post, PostKind } from '../members/posts/post-kind';
import { markTakeDown, unmarkPhoneOf } from './marks';
import { dismissReports, upholdReports } from './reports';

export type Verdict =
  | { action: 'approve'; revision: number; moveTo?: string }
  | { action: 'reject'; revision: number; reason: string }
  | { action: 'take-down'; reason: string }
  | { action: 'dismiss'; lastReport?: number };

export async function findPost(context: Context, kind: PostKind, id: string): Promise<Post> {
  const [post] = await kind.find([id], context);
  if (!post) throw notFound(kind.type);
  return post;
}

/** Makes the move, and returns what the audit trail should add about it. */
async function apply(
  context: Context,
  trx: Trx,
  { review, takeDown }: PostKind,
  verdict: Verdict & Decision,
) {
  if (verdict.action === 'dismiss') return null;
  if (verdict.action === 'take-down') await takeDown(trx, verdict, context);
  else if (!review) throw illegalMove(say('refusals:moderation.notWaiting'));
  else if (verdict.action === 'reject') await review.reject(trx, verdict, context);
  else return (await review.approve(trx, verdict, context)) ?? null;
  return verdict.reason;
}

/** The one path of every decision, from a page or from the API: the move, its reports and its record together. */
export async function decide(context: Context, kind: PostKind, verdict: Verdict & Decision) {
  const { action, id, moderatorId } = verdict;
  const [post] = await kind.find([id], context);
  const target = { targetType: kind.type, targetId: id };
  const outcome =
    (action === 'approve' || action === 'reject') && post?.waiting?.edit
      ? (`${action}-edit` as const)
      : action;

  const decided = await changePosts(context, async (trx, at) => {
    const detail = await apply(context, trx, kind, verdict);
    if (!post) throw notFound(kind.type);
    if (verdict.action === 'dismiss') await dismissReports(trx, target, at, verdict.lastReport);
    // A verdict on a waiting edit says nothing about the live version that was reported.
    if (outcome === 'take-down' || outcome === 'reject') await upholdReports(trx, target, at);
    if (outcome === 'take-down') await markTakeDown(context, trx, post);
    if (outcome === 'approve') await unmarkPhoneOf(trx, id);
    await recordAction(trx, {
      ...target,
      at,
      action: outcome,
      moderatorId,
      memberId: post.authorId,
      subject: post.title,
      detail,
    });
    return post;
  });
  if (decided.photos?.length || decided.waiting?.edit) await removeDiscardedPhotos(context);
  return { outcome, title: decided.title };
}
