import { z } from 'zod';
import { momentSchema } from '../common/moment';
import { CATEGORIES } from './catalogue';
import { AD_STATUSES, INTENTS, OWNER_ACTIONS, PRICE_TYPES } from './states';

export const attributeValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.array(z.string())]).optional(),
);

/** Addresses are relative to the server. */
export const photoSchema = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() });

export const adCardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  status: z.enum(AD_STATUSES),
  intent: z.enum(INTENTS),
  category: z.enum(CATEGORIES),
  subcategory: z.string(),
  title: z.string(),
  price: z.number(),
  priceType: z.enum(PRICE_TYPES),
  /** The lowest earlier price of this offer in the last 30 days, where the present one is lower still. */
  previousPrice: z.number().nullable(),
  vehicle: attributeValuesSchema.optional(),
  attributes: attributeValuesSchema,
  thumbUrl: z.string().nullable(),
  createdAt: momentSchema,
  /** When it was approved or last renewed: the date that the list shows and sorts by. */
  publishedAt: momentSchema,
});

export const sellerSchema = z.object({ id: z.string(), displayName: z.string(), createdAt: momentSchema });

const photoFields = {
  photoIds: z.array(z.string()),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
};

/** What anyone sees. The phone is there while the ad is active. */
export const publicAdSchema = adCardSchema.extend({
  ...photoFields,
  description: z.string(),
  phone: z.string().optional(),
  /** The phone as people read it. */
  phoneText: z.string().optional(),
  /** Stands in for the phone once this member, or this guest's address, has had an hour's share of phones. */
  phoneLimit: z.enum(['member', 'address']).optional(),
  expiresAt: momentSchema,
  seller: sellerSchema,
});

const contentSchema = publicAdSchema
  .pick({ intent: true, title: true, description: true, vehicle: true, attributes: true, thumbUrl: true })
  .extend({
    ...photoFields,
    category: z.enum(CATEGORIES).optional(),
    subcategory: z.string().optional(),
    phone: z.string(),
  });

/** What the owner sees. A draft may lack its category and price, and what was never live has no dates. */
export const ownAdSchema = publicAdSchema.extend({
  ...contentSchema.shape,
  price: z.number().nullable(),
  publishedAt: momentSchema.nullable(),
  expiresAt: momentSchema.nullable(),
  revision: z.number(),
  /** Why the ad, or its last change, was refused. */
  rejectionReason: z.string().nullable(),
  /** A change to a live ad, which others do not see. The form starts from it where there is one. */
  edit: contentSchema
    .extend({
      status: z.enum(['pending', 'rejected']),
      /** There when the edit makes another offer of the ad, whose price then waits with it. */
      price: z.number().nullable().optional(),
      priceType: z.enum(PRICE_TYPES).optional(),
    })
    .nullable(),
  daysLeft: z.number().nullable(),
  actions: z.array(z.enum(OWNER_ACTIONS)),
});

export const ownAdsSummarySchema = z.object({
  places: z.object({ used: z.number(), max: z.number(), active: z.number(), pending: z.number() }),
  counts: z.object({ current: z.number(), drafts: z.number(), ended: z.number() }),
  /** The phone of the member's latest ad. */
  lastPhone: z.string().nullable(),
  /** Whether the member last posted as a private seller or as a business. */
  lastSellerType: z.string().optional(),
  /** How many ads of each group `POST /me/ads/renew` would renew. */
  renewable: z.object({ current: z.number(), ended: z.number() }).optional(),
  /** There while the member is banned, which hides all of these ads from others. */
  banReason: z.string().optional(),
});

export const savedSearchSchema = z.object({
  id: z.string(),
  /** The query string of `GET /ads`. */
  query: z.string(),
  newCount: z.number(),
  createdAt: momentSchema,
});

export type AdPhoto = z.input<typeof photoSchema>;
export type AdCard = z.input<typeof adCardSchema>;
export type OwnAd = z.input<typeof ownAdSchema>;
export type SavedSearch = z.input<typeof savedSearchSchema>;
