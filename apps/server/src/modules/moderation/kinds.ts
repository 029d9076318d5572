import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../schema/tables';
import { adKind } from '../board/ads/ad-kind';
import { commentKind, reviewKind } from '../guide/posts/post-kinds';
import { resumeKind, vacancyKind } from '../jobs/post-kinds';
import type { Post, PostContent, PostKind } from '../members/posts/post-kind';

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

/** What an approval would publish. */
export const proposedVersion = (post: Post): PostContent => post.waiting?.edit?.after ?? post;

/** The phones on posts of every kind. */
export function allPhones(db: Db) {
  const parts = POST_KINDS.flatMap(({ phones }) => phones?.(db) ?? []);
  type Row = { id: string; authorId: string; phone: string; createdAt: Date };
  return db.selectFrom(sql<Row>`(${sql.join(parts, sql` union all `)})`.as('phones'));
}
