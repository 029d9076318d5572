import type { Page } from '@city-guide/contract/common/paging';
import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import { backend, pageItems } from '../api/backend';

type TargetType = (CommentTarget | ReviewTarget)['targetType'];

export const guideBackend = backend.enhanceEndpoints({
  addTagTypes: ['Subject', 'OwnReviews', 'Favourites'],
});

/** Provided by whatever shows a subject's rating or comment count, so that a new post refreshes it. */
export const subjectTag = (targetType: TargetType, id: string) => ({
  type: 'Subject' as const,
  id: `${targetType}:${id}`,
});

export const subjectTags = (targetType: TargetType, items: { id: string }[] = []) =>
  items.map(({ id }) => subjectTag(targetType, id));

export const pagedSubjectTags = (targetType: TargetType) => (data?: { pages: Page<{ id: string }>[] }) =>
  subjectTags(targetType, data && pageItems(data));

/** A provider's id may hold any character. */
export const pathTo = (collection: string, id: string) => `/${collection}/${encodeURIComponent(id)}`;

export const pagedRequest =
  (url: string) =>
  ({ queryArg, pageParam }: { queryArg: object | void; pageParam: string | null }) => ({
    url,
    params: { ...(queryArg ?? {}), cursor: pageParam },
  });

/** An import between two pages shifts the list, so the second may repeat an item of the first. */
export const distinctItems = <Item extends { id: string }>(data: { pages: Page<Item>[] }) => [
  ...new Map(pageItems(data).map((item) => [item.id, item])).values(),
];
