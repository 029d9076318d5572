import type { Context } from '../../platform/context';
import { changePosts } from '../../platform/locks';
import { illegalMove, notFound } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { Trx } from '../../schema/tables';
import { removeDiscardedPhotos } from '../board/photos/removal';
import { recordAction } from '../members/audit/trail';
import type { Decision, Post, PostKind } from '../members/posts/post-kind';

export type Verdict =
  | { action: 'approve'; revision: number }
  | { action: 'reject'; revision: number; reason: string }
  | { action: 'take-down'; reason: string }
  | { action: 'dismiss' };

export async function findPost(context: Context, kind: PostKind, id: string): Promise<Post> {
  const [post] = await kind.find([id], context);
  if (!post) throw notFound(kind.type);
  return post;
}

function apply(context: Context, trx: Trx, { review, takeDown }: PostKind, verdict: Verdict & Decision) {
  if (verdict.action === 'dismiss') return;
  if (verdict.action === 'take-down') return takeDown(trx, verdict, context);
  if (!review) throw illegalMove(say('refusals:moderation.notWaiting'));
  return verdict.action === 'approve'
    ? review.approve(trx, verdict, context)
    : review.reject(trx, verdict, context);
}

/** The one path of every decision, from a page or from the API: the move, its reports and its record together. */
export async function decide(context: Context, kind: PostKind, verdict: Verdict & Decision): Promise<Post> {
  const { action, id, moderatorId } = verdict;
  const [post] = await kind.find([id], context);
  const target = { targetType: kind.type, targetId: id };
  // A verdict on a waiting edit says nothing about the live version that was reported.
  const answersReports =
    action === 'dismiss' || action === 'take-down' || (action === 'reject' && !post?.isPublic);

  const decided = await changePosts(context, async (trx, at) => {
    await apply(context, trx, kind, verdict);
    if (!post) throw notFound(kind.type);
    if (answersReports) {
      await trx
        .updateTable('reports')
        .set({ closedAt: at })
        .where((eb) => eb.and(target))
        .where('closedAt', 'is', null)
        .execute();
    }
    const detail = 'reason' in verdict ? verdict.reason : null;
    await recordAction(trx, {
      ...target,
      at,
      action,
      moderatorId,
      memberId: post.authorId,
      subject: post.title,
      detail,
    });
    return post;
  });
  if (decided.photos?.length || decided.waiting?.edit) await removeDiscardedPhotos(context);
  return decided;
}
