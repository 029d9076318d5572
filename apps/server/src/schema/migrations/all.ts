import accounts from './0010-accounts';
import platform from './0020-platform';
import ads from './0030-ads';
import listings from './0031-listings';
import saved from './0032-saved';
import notices from './0033-notices';
import signIn from './0110-sign-in';
import moderation from './0120-moderation';
import jobs from './0130-jobs';
import tickets from './0140-tickets';
import adFlags from './0290-ad-flags';
import guideContent from './0300-guide-content';
import guidePosts from './0310-guide-posts';
import memberId from './0400-member-id';
import adChanges from './0500-ad-changes';
import safeguards from './0600-safeguards';
import decisions from './0610-decisions';
import flags from './0620-flags';
import feedSafeguards from './0700-feed-safeguards';
import ticketChanges from './0710-ticket-changes';
import truePrices from './0800-true-prices';
import repeats from './0810-repeats';
import storedCity from './0950-stored-city';
import futureStories from './1000-future-stories';

/** Each is SQL, run in the order of the names. A released one keeps its name and its text for good. */
export const MIGRATIONS: Record<string, string> = {
  '0010-accounts': accounts,
  '0020-platform': platform,
  '0030-ads': ads,
  '0031-listings': listings,
  '0032-saved': saved,
  '0033-notices': notices,
  '0110-sign-in': signIn,
  '0120-moderation': moderation,
  '0130-jobs': jobs,
  '0140-tickets': tickets,
  '0290-ad-flags': adFlags,
  '0300-guide-content': guideContent,
  '0310-guide-posts': guidePosts,
  '0400-member-id': memberId,
  '0500-ad-changes': adChanges,
  '0600-safeguards': safeguards,
  '0610-decisions': decisions,
  '0620-flags': flags,
  '0700-feed-safeguards': feedSafeguards,
  '0710-ticket-changes': ticketChanges,
  '0800-true-prices': truePrices,
  '0810-repeats': repeats,
  '0950-stored-city': storedCity,
  '1000-future-stories': futureStories,
};
