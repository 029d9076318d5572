import { foldText } from '@city-guide/contract/common/fold';
import type { FeedRecord, FeedSection } from '@city-guide/contract/guide/feed';
import type { SearchLanguage } from '../../../../platform/language/language';
import { placeWords } from '../../directory/place-words';
import { say } from '../../../../platform/texts';
import type { ContentRows, ContentTable } from '../../../../schema/guide';
import { onUnitSphere } from '../../directory/sphere';
import { partPhones } from './part-phones';
import { cleanStoryHtml, resolveAddress } from './story-html';

export const SECTION_TABLES = {
  categories: 'placeCategories',
  organisations: 'organisations',
  events: 'events',
  sessions: 'eventSessions',
  promotions: 'promotions',
  leisureCollections: 'leisureCollections',
  emergencyNumbers: 'emergencyNumbers',
  photoReports: 'photoReports',
  forecasts: 'forecasts',
  adSlots: 'adSlots',
  news: 'stories',
} as const satisfies Record<FeedSection, ContentTable>;

/** What a record's row may depend on besides the record. */
export type Surroundings = {
  position: number;
  language: SearchLanguage;
  instantOf: (time: string) => Date;
  phoneRegion: string;
  /** Reports an optional field that the row does without. */
  drop: (field: string, reason: string) => null;
  /** Where a story published at this time goes in the list. Stories must be asked about last to first. */
  rankOf: (publishedAt: Date) => Date;
};

/** A record is skipped unless the section that it refers to holds the id in this field. */
export const REFERENCES: Partial<Record<FeedSection, { field: string; section: FeedSection }>> = {
  events: { field: 'venueId', section: 'organisations' },
  sessions: { field: 'eventId', section: 'events' },
  promotions: { field: 'organisationId', section: 'organisations' },
};

type RowOf<Section extends FeedSection> = { id: string } & ContentRows[(typeof SECTION_TABLES)[Section]];

type SectionRule<Section extends FeedSection> = {
  /** A section of which the app shows every record at once has a low limit. */
  maxRecords?: number;
  toRow: (record: FeedRecord<Section>, surroundings: Surroundings) => RowOf<Section>;
  /** What depends on the time of the import. It is no part of the row's digest, so a later import leaves it be. */
  asOf?: (row: RowOf<Section>, now: Date) => RowOf<Section>;
};

const MAX_STORY_PICTURES = 20;

export const SECTION_RULES: { [Section in FeedSection]: SectionRule<Section> } = {
  categories: {
    maxRecords: 2000,
    toRow: (category, { position }) => ({ ...category, parentId: category.parentId ?? null, position }),
  },
  organisations: {
    toRow: (place, { language, phoneRegion }) => ({
      ...place,
      ...onUnitSphere(place),
      sortName: /[\p{L}\p{N}].{0,59}/u.exec(foldText(place.name))?.[0] ?? '',
      words: placeWords(language, place),
      phones: place.phones.map((entry) => partPhones(entry, phoneRegion)),
      website: place.website ?? null,
      imageUrl: place.imageUrl ?? null,
    }),
  },
  events: { toRow: (event) => ({ ...event, posterUrl: event.posterUrl ?? null }) },
  sessions: {
    toRow: ({ id, eventId, price = null, ticketUrl = null, ...times }, { drop, instantOf }) => {
      const startsAt = instantOf(times.startsAt);
      const end = times.endsAt ? instantOf(times.endsAt) : null;
      const endsAt = end && end < startsAt ? drop('endsAt', say('feed:record.reversedTimes')) : end;
      return { id, eventId, startsAt, endsAt, price, ticketUrl };
    },
  },
  promotions: { toRow: (offer) => offer },
  leisureCollections: { toRow: (collection, { position }) => ({ ...collection, position }) },
  emergencyNumbers: {
    maxRecords: 200,
    toRow: (number, { position, phoneRegion }) => ({
      ...number,
      phone: partPhones(number.phone, phoneRegion),
      order: number.order ?? position,
    }),
  },
  photoReports: { toRow: (report) => ({ ...report, eventDate: report.eventDate ?? null }) },
  forecasts: { toRow: ({ date, ...day }) => ({ ...day, id: date }) },
  adSlots: { maxRecords: 100, toRow: (slot) => ({ ...slot, title: slot.title ?? null }) },
  news: {
    toRow: ({ id, title, url, ...story }, { instantOf, rankOf }) => {
      const { body, imageUrls: inBody } = cleanStoryHtml(story.body ?? '', url);
      const declared = story.imageUrls.flatMap((address) => resolveAddress(address, url) ?? []);
      const imageUrls = [...new Set([...declared, ...inBody])].slice(0, MAX_STORY_PICTURES);
      const publishedAt = story.publishedAt ? instantOf(story.publishedAt) : null;
      return {
        id,
        title,
        body,
        url: url ?? null,
        imageUrls,
        statedAt: publishedAt,
        publishedAt,
        rankedAt: publishedAt && rankOf(publishedAt),
      };
    },
    asOf: (story, now) =>
      story.statedAt && story.statedAt > now ? { ...story, publishedAt: null, rankedAt: null } : story,
  },
};
