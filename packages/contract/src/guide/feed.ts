import { z } from 'zod';
import { blankable, MAX_PRICE, textField } from '../common/fields';
import { MAX_ID_LENGTH } from '../common/paging';
import { say } from '../texts/translator';
import { BANNER_PLACEMENTS, EVENT_CATEGORIES, SKY_CONDITIONS } from './kinds';

export const MAX_SECTION_RECORDS = 100_000;
const MAX_STORY_HTML = 500_000;

export const feedIdSchema = z
  .union([z.string(), z.int()], { error: () => say('feed:record.id') })
  .transform(String)
  .pipe(textField({ min: 1, max: MAX_ID_LENGTH }));

const respelt = (pattern: RegExp, replacement: string) => (value: unknown) =>
  typeof value === 'string' ? value.replace(pattern, replacement) : value;

const name = textField({ min: 1, max: 300 });
const prose = blankable(textField({ max: 10_000, multiline: true })).transform((text) => text ?? '');
const webAddress = z
  .url({ protocol: /^https?$/, normalize: true, error: () => say('feed:record.address') })
  .max(2000);
// People write a site as they would say it. With a picture, `logo.png` could not be told from a host.
const website = z.preprocess(
  respelt(/^\s*(?:\/\/)?(?=[\p{L}\d-]+(\.[\p{L}\d-]+)*\.\p{L}{2,}([/?#]|\s*$))/u, 'https://'),
  webAddress,
);
const date = z.iso
  .date({ error: () => say('feed:record.date') })
  .regex(/^(?!0000)/, { error: () => say('feed:record.yearZero') });
const isoMoment = z.iso
  .datetime({ offset: true, local: true, abort: true, error: () => say('feed:record.moment') })
  .regex(/^(19|2\d)/, { error: () => say('feed:record.year') })
  .describe("ISO 8601. Without an offset it is the city's time.");
// Exports from SQL and PHP write a space for the T, an offset without its colon, and numbers as text.
const moment = z.preprocess(
  (value) =>
    typeof value === 'string'
      ? value
          .replace(
            /^(.{10})[T ](\d\d:\d\d)(:\d\d)?/,
            (_, day, time, seconds = ':00') => `${day}T${time}${seconds}`,
          )
          .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
      : value,
  isoMoment,
);
const decimal = (schema: z.ZodNumber) =>
  z.preprocess(
    (value) => (typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value),
    schema,
  );
const hoursAndMinutes = (value: unknown) =>
  typeof value === 'string' ? value.replace(/(:\d\d):00$/, '$1').padStart(5, '0') : value;
const clockTime = z.preprocess(
  hoursAndMinutes,
  z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: () => say('feed:record.clockTime') }),
);
const closingTime = z.preprocess(
  hoursAndMinutes,
  z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: () => say('feed:record.closingTime') }),
);
// A line break parts two numbers, which a space in its place would join.
const phone = z.preprocess(
  respelt(/(?<=\d) ?[\t\r\n]\s{0,20}(?=[\d+*(])/g, ', '),
  textField({ min: 1, max: 200 }).refine((text) => /\d/.test(text), {
    error: () => say('feed:record.phone'),
  }),
);
const celsius = decimal(z.number().min(-90).max(60));
const condition = textField({ min: 1, max: 60 }).describe(`${SKY_CONDITIONS.join(', ')}, or any text`);

const listOf = <Item extends z.ZodType>(item: Item, max: number) =>
  z
    .array(item)
    .max(max)
    .nullish()
    .transform((items) => items ?? []);

/** The record of each section, in the order of import: a record may refer to the sections above its own. */
export const feedRecordSchemas = {
  categories: z.object({ id: feedIdSchema, name, parentId: blankable(feedIdSchema) }),
  organisations: z.object({
    id: feedIdSchema,
    name,
    categoryIds: listOf(feedIdSchema, 20),
    address: name,
    lat: decimal(z.number().min(-90).max(90)),
    lon: decimal(z.number().min(-180).max(180)),
    phones: listOf(phone, 10),
    website: blankable(website),
    imageUrl: blankable(webAddress),
    hours: listOf(
      z.object({
        weekday: decimal(
          z
            .int()
            .min(0)
            .max(6, { error: () => say('feed:record.weekday') }),
        ).describe('0 is Sunday'),
        open: clockTime,
        close: closingTime,
      }),
      42,
    ),
  }),
  events: z.object({
    id: feedIdSchema,
    title: name,
    category: z.enum(EVENT_CATEGORIES),
    description: prose,
    venueId: feedIdSchema,
    posterUrl: blankable(webAddress),
  }),
  sessions: z.object({
    id: feedIdSchema,
    eventId: feedIdSchema,
    startsAt: moment,
    endsAt: blankable(moment),
    price: blankable(decimal(z.number().min(0).max(MAX_PRICE))),
    ticketUrl: blankable(webAddress),
  }),
  promotions: z
    .object({
      id: feedIdSchema,
      organisationId: feedIdSchema,
      title: name,
      description: prose,
      validFrom: date,
      validTo: date.describe('The last day of the offer'),
    })
    .refine(({ validFrom, validTo }) => validFrom <= validTo, {
      path: ['validTo'],
      error: () => say('feed:record.reversedDays'),
    }),
  leisureCollections: z.object({ id: feedIdSchema, title: name, organisationIds: listOf(feedIdSchema, 50) }),
  emergencyNumbers: z.object({
    id: feedIdSchema,
    service: name,
    phone,
    note: prose,
    order: blankable(decimal(z.int32())),
  }),
  photoReports: z.object({
    id: feedIdSchema,
    title: name,
    eventDate: blankable(date),
    photoUrls: listOf(webAddress, 500),
  }),
  forecasts: z
    .object({
      date,
      tempMin: celsius,
      tempMax: celsius,
      condition,
      hourly: listOf(z.object({ time: clockTime, temp: celsius, condition }), 48),
    })
    .refine(({ tempMin, tempMax }) => tempMin <= tempMax, {
      path: ['tempMax'],
      error: () => say('feed:record.reversedTemperatures'),
    }),
  adSlots: z.object({
    id: feedIdSchema,
    placement: z.enum(BANNER_PLACEMENTS),
    title: blankable(name).describe('Shown under the picture and read by screen readers'),
    imageUrl: webAddress.describe('Shown four times as wide as high'),
    targetUrl: webAddress,
  }),
  news: z.object({
    id: feedIdSchema,
    title: textField({ min: 1, max: 500 }),
    body: z.string().max(MAX_STORY_HTML).nullish().describe('HTML'),
    url: blankable(webAddress).describe(
      "The story on the provider's site; relative links resolve against it",
    ),
    imageUrls: listOf(z.string().max(2000), 50),
    publishedAt: blankable(moment),
  }),
};

export type FeedSection = keyof typeof feedRecordSchemas;
export type FeedRecord<Section extends FeedSection> = z.output<(typeof feedRecordSchemas)[Section]>;

export const FEED_SECTIONS = z.object(feedRecordSchemas).keyof().options;

/** A feed as a provider writes it. */
export type ProviderFeed = { version: 1 } & {
  [Section in FeedSection]?: z.input<(typeof feedRecordSchemas)[Section]>[];
};

/** The whole document. The importer checks record by record instead, so that one fault costs one record. */
export const providerFeedSchema = z
  .strictObject({
    $schema: z.string().optional(),
    version: z.literal(1),
    ...Object.fromEntries(
      FEED_SECTIONS.map((section) => [
        section,
        z.array(feedRecordSchemas[section]).max(MAX_SECTION_RECORDS).optional(),
      ]),
    ),
  })
  .meta({ title: 'City Guide provider feed, version 1' });

export const providerFeedJsonSchema = () => z.toJSONSchema(providerFeedSchema, { io: 'input' });
