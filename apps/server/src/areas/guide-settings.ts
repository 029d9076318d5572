import { z } from 'zod';

const feedAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
  .refine((url) => !new URL(url).username, 'must not hold a user name; put a key in its query instead')
  .optional();

const countUpTo = (max: number) =>
  z.coerce.number(`must be a whole number from 1 to ${max}`).int().min(1).max(max);

export const guideSettings = {
  FEED_URL: feedAddress,
  NEWS_FEED_URL: feedAddress,
  FEED_PULL_MINUTES: countUpTo(1440).default(15),
  FEED_TIMEOUT_SECONDS: countUpTo(300).default(30),
};
