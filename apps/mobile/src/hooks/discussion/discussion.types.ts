import type { Page } from '@city-guide/contract/common/paging';
import type { CommentInput, MemberComment } from '@city-guide/contract/guide/comments';
import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import type { ThreadPost } from '@/lib/discussion/thread-post';
import type { FormSpec } from '@/lib/forms/open-form';
import type { Reporting } from '@/lib/member/member.types';

import type { QueryResult } from '../useFreshness';

/** The reader, who deletes their own posts and reports those of others. */
export type PostActions = {
  memberId: string | undefined;
  remove: (post: ThreadPost) => Promise<void>;
  reporting: Reporting;
};

export type Discussion = {
  query: QueryResult<{ pages: Page<ThreadPost>[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  actions: PostActions;
};

export type Comments = Discussion &
  Pick<FormSpec<CommentInput, MemberComment>, 'find' | 'send'> & { target: CommentTarget };

export type Reviews = Discussion & { target: ReviewTarget; hasOwn: boolean };
