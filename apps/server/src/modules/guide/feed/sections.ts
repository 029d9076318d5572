import { foldText } from '@city-guide/contract/common/fold';
import type { FeedRecord, FeedSection } from '@city-guide/contract/guide/feed';
import type { SearchLanguage } from '../../../platform/language/language';
import { placeWords } from '../directory/place-words';
import { say } from '../../../platform/texts';
import type { ContentRows, ContentTable } from '../../../schema/guide';
import { onUnitSphere } from '../directory/sphere';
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
  /** The id, if the section that this one refers to holds it. Otherwise the record is skipped. */
  existing: (field: string, id: string) => string;
  /** Where a story published at this time goes in the list. Stories must be asked about last to first. */
  rankOf: (publishedAt: Date) => Date;
};

/** Skips the record in hand. */
export class RecordFault extends Error {}

type SectionRule<Section extends FeedSection> = {
  refersTo?: FeedSection;
  /** A section of which the app shows every record at once has a low limit. */
  maxRecords?: number;
  toRow: (
    record: FeedRecord<Section>,
    surroundings: Surroundings,
  ) => { id: string } & ContentRows[(typeof SECTION_TABLES)[Section]];
};

const MAX_STORY_PICTURES = 20;

export const SECTION_RULES: { [Section in FeedSection]: SectionRule<Section> } = {
  categories: {
    maxRecords: 2000,
    toRow: (category, { position }) => ({ ...category, parentId: category.parentId ?? null, position }),
  },
  organisations: {
    toRow: (place, { language }) => ({
      ...place,
      ...onUnitSphere(place),
      sortName: /[\p{L}\p{N}].{0,59}/u.exec(foldText(place.name))?.[0] ?? '',
      words: placeWords(language, place),
      website: place.website ?? null,
      imageUrl: place.imageUrl ?? null,
    }),
  },
  events: {
    refersTo: 'organisations',
    toRow: (event, { existing }) => ({
      ...event,
      venueId: existing('venueId', event.venueId),
      posterUrl: event.posterUrl ?? null,
    }),
  },
  sessions: {
    refersTo: 'events',
    toRow: ({ id, eventId, price = null, ticketUrl = null, ...times }, { existing, instantOf }) => {
      const startsAt = instantOf(times.startsAt);
      const endsAt = times.endsAt ? instantOf(times.endsAt) : null;
      if (endsAt && endsAt < startsAt)
        throw new RecordFault(say('feed:record.reversedTimes', { field: 'endsAt' }));
      return { id, eventId: existing('eventId', eventId), startsAt, endsAt, price, ticketUrl };
    },
  },
  promotions: {
    refersTo: 'organisations',
    toRow: (offer, { existing }) => ({
      ...offer,
      organisationId: existing('organisationId', offer.organisationId),
    }),
  },
  leisureCollections: { toRow: (collection, { position }) => ({ ...collection, position }) },
  emergencyNumbers: {
    maxRecords: 200,
    toRow: (number, { position }) => ({ ...number, order: number.order ?? position }),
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
        publishedAt,
        rankedAt: publishedAt && rankOf(publishedAt),
      };
    },
  },
};
