import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import type { Context } from '../../platform/context';
import { adKind } from '../board/ads/ad-kind';
import { commentKind, reviewKind } from '../guide/posts/post-kinds';
import { resumeKind, vacancyKind } from '../jobs/post-kinds';
import type { PostKind } from '../members/posts/post-kind';

const KINDS: Record<ReportTargetType, PostKind> = {
  ad: adKind,
  vacancy: vacancyKind,
  comment: commentKind,
  review: reviewKind,
  resume: resumeKind,
};

export const POST_KINDS = Object.values(KINDS);

export const kindOf = (type: ReportTargetType) => KINDS[type];

export async function findInOrder(context: Context, kind: PostKind, ids: string[]) {
  const posts = await kind.find(ids, context);
  return posts.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}
