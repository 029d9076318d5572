import type { PostKind } from './post-kind';

export const POST_KINDS: PostKind[] = [];
