import { commentKind, reviewKind } from '../guide-posts/moderation';
import type { PostKind } from './post-kind';

export const POST_KINDS: PostKind[] = [commentKind, reviewKind];
