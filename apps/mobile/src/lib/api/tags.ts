import type { Page } from '@city-guide/contract/common/paging';
import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { TagDescription } from '@reduxjs/toolkit/query';

import { pageItems } from './paging';

/** What a reply can depend on. The saved cache holds these names, so renaming one needs a new `CACHE_VERSION`. */
export const TAG_TYPES = [
  'Me',
  // Provided by every list of members' content.
  'Blocks',
  'Notices',
  'Unread',
  'NoticeSettings',
  'Ads',
  'Ad',
  'OwnAds',
  'SavedAds',
  'SavedSearches',
  'Subject',
  'Thread',
  'OwnReviews',
  'Favourites',
  'Ticket',
  'vacancy',
  'resume',
] as const;

export type TagType = (typeof TAG_TYPES)[number];
export type Tag = TagDescription<TagType>;

/** For `invalidatesTags`: a change that failed leaves what is cached alone. */
export const onSuccess =
  <Arg>(tags: Tag[] | ((arg: Arg) => Tag[])) =>
  (_reply: unknown, error: unknown, arg: Arg) => {
    if (error) return [];
    return Array.isArray(tags) ? tags : tags(arg);
  };

type SubjectType = (CommentTarget | ReviewTarget)['targetType'];

/** Provided by whatever shows a subject's rating or comment count, so that a new post refreshes it. */
export const subjectTag = (type: SubjectType, id: string): Tag => ({ type: 'Subject', id: `${type}:${id}` });

export const subjectTags = (type: SubjectType, items: { id: string }[] = []) =>
  items.map(({ id }) => subjectTag(type, id));

export const pagedSubjectTags = (type: SubjectType) => (data?: { pages: Page<{ id: string }>[] }) =>
  subjectTags(type, data && pageItems(data));
