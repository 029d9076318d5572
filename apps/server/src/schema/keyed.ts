/** The key that a post was made with, and a digest of what was sent with it. */
export type Keyed = { idempotencyKey: string | null; requestDigest: string | null };
