import { z } from 'zod';
import { adInputSchema } from '../board/ad-input';
import { AD_STATUSES } from '../board/states';
import {
  adCardSchema,
  ownAdSchema,
  ownAdsSummarySchema,
  photoSchema,
  publicAdSchema,
  sellerSchema,
} from '../board/views';
import type { City } from '../common/city';
import { pageOf, pageQuerySchema } from '../common/paging';
import { keyHeadersSchema, ownPostsQuerySchema, seenQuerySchema } from '../common/repeats';
import type { Routes } from './route';

/** Describes an ad of any subcategory. The server reads each by the rules of its own. */
const anyAd = (city: City) => adInputSchema({ city, currentYear: new Date().getFullYear() });

/** A draft that is submitted unchanged keeps its revision, so a caller can name the status too. */
const seenAd = seenQuerySchema.extend({ status: z.enum(AD_STATUSES).optional() });

export const boardRoutes = {
  'GET /ads/:id': { summary: 'An ad; its owner sees more', reply: z.union([ownAdSchema, publicAdSchema]) },
  'GET /sellers/:id': { summary: "A seller's name and joining date", reply: sellerSchema },

  'POST /photos': {
    summary: 'Upload a JPEG or PNG as the multipart field "file"',
    reply: photoSchema,
    creates: true,
  },
  'POST /ads': {
    summary: 'Post an ad, or save a draft',
    headers: keyHeadersSchema,
    body: anyAd,
    reply: ownAdSchema,
    creates: true,
  },
  'PUT /ads/:id': { summary: 'Edit an ad', query: seenAd, body: anyAd, reply: ownAdSchema },
  'POST /ads/:id/submit': {
    summary: 'Send a draft, a rejected ad or an expired one for review',
    reply: ownAdSchema,
  },
  'POST /ads/:id/renew': { summary: 'Renew an ad for 30 days', reply: ownAdSchema },
  'POST /ads/:id/sold': { summary: 'Mark an ad sold', reply: ownAdSchema },
  'DELETE /ads/:id': { summary: 'Delete an ad and its photos', query: seenAd },
  'DELETE /ads/:id/edit': {
    summary: 'Discard a waiting or rejected edit',
    query: seenQuerySchema,
    reply: ownAdSchema,
  },
  'POST /me/ads/renew': {
    summary: 'Renew the active ads that are due, or the expired ones that there are places for',
    query: z.object({ group: z.enum(['current', 'ended']).default('current') }),
    reply: z.object({ ids: z.array(z.string()) }),
  },
  'GET /me/ads': {
    summary: "The member's own ads",
    query: ownPostsQuerySchema.extend({ group: z.enum(['current', 'drafts', 'ended']).optional() }),
    reply: pageOf(ownAdSchema),
  },
  'GET /me/ads/summary': { summary: 'Places used, and counts of own ads', reply: ownAdsSummarySchema },

  'GET /me/saved-ads': {
    summary: 'Saved ads, latest first',
    query: pageQuerySchema,
    reply: pageOf(adCardSchema),
  },
  'GET /me/saved-ads/ids': {
    summary: 'The ids of all saved ads',
    reply: z.object({ ids: z.array(z.string()) }),
  },
  'PUT /me/saved-ads/:id': { summary: 'Save an ad' },
  'DELETE /me/saved-ads/:id': { summary: 'Forget a saved ad' },
} satisfies Routes;
