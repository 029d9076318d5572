import { z } from 'zod';
import { blankable, textField } from '../common/fields';
import { MAX_ID_LENGTH, pageQuerySchema } from '../common/paging';
import { say } from '../texts/translator';
import { ratingSchema } from './reviews';

const degrees = (max: number) => z.coerce.number().min(-max).max(max);
const category = blankable(textField({ max: MAX_ID_LENGTH })).describe(
  'A category; its subcategories are included',
);
const placeFilterSchema = z.strictObject({ q: blankable(textField({ max: 100 })), category });
export type PlaceFilter = z.infer<typeof placeFilterSchema>;

export const organisationsQuerySchema = placeFilterSchema
  .extend({ lat: blankable(degrees(90)), lon: blankable(degrees(180)), ...pageQuerySchema.shape })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lon'],
    error: () => say('faults:halfPosition'),
  });
export type OrganisationsQuery = z.infer<typeof organisationsQuerySchema>;

export const pinsQuerySchema = placeFilterSchema
  .extend({ south: degrees(90), north: degrees(90), west: degrees(180), east: degrees(180) })
  .refine(({ south, north, west, east }) => south < north && west < east, {
    path: ['north'],
    error: () => say('faults:reversedArea'),
  });
export type PinsQuery = z.infer<typeof pinsQuerySchema>;

/** One place, or `count` places close together; `id` and `name` are set for a single one. */
export const placePinSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  count: z.number(),
  id: z.string().nullable(),
  name: z.string().nullable(),
});
export type PlacePin = z.input<typeof placePinSchema>;

export const placeCategorySchema = z.object({
  id: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
});
export type DirectoryCategory = z.input<typeof placeCategorySchema>;

export const organisationSummarySchema = ratingSchema.extend({
  id: z.string(),
  name: z.string(),
  categoryIds: z.array(z.string()),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  phones: z.array(z.string()),
  website: z.string().nullable(),
  imageUrl: z.string().nullable(),
  hours: z.array(z.object({ weekday: z.number(), open: z.string(), close: z.string() })),
});
export type OrganisationSummary = z.input<typeof organisationSummarySchema>;

export const promotionsQuerySchema = pageQuerySchema.extend({ category });

export const promotionSchema = z.object({
  id: z.string(),
  organisationId: z.string(),
  organisationName: z.string(),
  imageUrl: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  validFrom: z.iso.date(),
  validTo: z.iso.date(),
});
export type Promotion = z.input<typeof promotionSchema>;

export const organisationSchema = organisationSummarySchema.extend({
  categoryNames: z.array(z.string()),
  promotions: z.array(promotionSchema),
});
export type Organisation = z.input<typeof organisationSchema>;

export const leisureCollectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  organisationIds: z.array(z.string()),
  organisations: z.array(
    organisationSummarySchema.pick({ id: true, name: true, address: true, imageUrl: true }),
  ),
});
export type LeisureCollection = z.input<typeof leisureCollectionSchema>;
