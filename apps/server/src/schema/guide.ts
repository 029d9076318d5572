import type { ForecastDay } from '@city-guide/contract/guide/forecast';
import type { SkippedRecord } from '@city-guide/contract/guide/import-report';
import type {
  BannerPlacement,
  CommentTarget,
  EventKind,
  ReviewTarget,
} from '@city-guide/contract/guide/kinds';
import type { OpeningSpan } from '@city-guide/contract/guide/opening-hours';
import type { GuidePost } from '@city-guide/contract/guide/posts';
import type { MemberReview } from '@city-guide/contract/guide/reviews';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { Keyed } from './keyed';

/** The provider's content, as an import writes it. Dates without a time are `YYYY-MM-DD`. */
export type ContentRows = {
  placeCategories: { name: string; parentId: string | null; position: number };
  organisations: {
    name: string;
    sortName: string;
    words: string;
    categoryIds: string[];
    address: string;
    lat: number;
    lon: number;
    /** The place on the unit sphere, where straight-line distance ranks as great-circle distance does. */
    x: number;
    y: number;
    z: number;
    phones: string[];
    website: string | null;
    imageUrl: string | null;
    hours: OpeningSpan[];
  };
  events: {
    title: string;
    category: EventKind;
    description: string;
    venueId: string;
    posterUrl: string | null;
  };
  eventSessions: {
    eventId: string;
    startsAt: Date;
    endsAt: Date | null;
    price: number | null;
    ticketUrl: string | null;
  };
  promotions: {
    organisationId: string;
    title: string;
    description: string;
    validFrom: string;
    validTo: string;
  };
  leisureCollections: { title: string; organisationIds: string[]; position: number };
  emergencyNumbers: { service: string; phone: string; note: string; order: number };
  photoReports: { title: string; eventDate: string | null; photoUrls: string[] };
  /** The id is the date. */
  forecasts: Omit<ForecastDay, 'date'>;
  adSlots: { placement: BannerPlacement; title: string | null; imageUrl: string; targetUrl: string };
  stories: {
    title: string;
    body: string;
    url: string | null;
    imageUrls: string[];
    /** The date that the feed gives. `publishedAt` leaves out one that was in the future. */
    statedAt: Date | null;
    publishedAt: Date | null;
    rankedAt: Date | null;
  };
};

export type ContentTable = keyof ContentRows;

type Imported = { id: string; digest: string; isSample: boolean; addedAt: Date; changedAt: Date };
type Post = { id: string; memberId: string; text: string; status: GuidePost['status']; createdAt: Date };

export type FeedKind = 'provider' | 'news';
export type FeedSource = 'push' | 'upload' | 'pull' | 'command';

export type GuideTables = { [Table in ContentTable]: ContentRows[Table] & Imported } & {
  stories: { listedAt: GeneratedAlways<Date>; isHidden: Generated<boolean> };
  /** The file of the feed that is held back, in pieces. */
  heldFeedParts: { position: number; bytes: Buffer };
  feedImports: {
    kind: FeedKind;
    source: FeedSource;
    finishedAt: Date;
    imported: number;
    skipped: ColumnType<SkippedRecord[], string, string>;
    skippedCount: number;
    dropped: ColumnType<SkippedRecord[], string | undefined, string>;
    droppedCount: Generated<number>;
    failure: string | null;
  };
  reviews: Omit<Post, 'status'> &
    ReviewTarget &
    Pick<MemberReview, 'status' | 'rating'> & { revision: Generated<number>; updatedAt: Date };
  comments: Post & CommentTarget & Keyed;
  favourites: { memberId: string; organisationId: string; createdAt: Date };
};
