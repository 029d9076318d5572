import { z } from 'zod';
import { adFiltersSchema, queryField } from '../board/filters';
import { adFacetsSchema, adPageSchema, suggestionsSchema } from '../board/finding';
import {
  priceGuideQuerySchema,
  priceGuideSchema,
  proposalQuerySchema,
  proposalSchema,
} from '../board/posting-help';
import { adCardSchema, savedSearchSchema } from '../board/views';
import { pageOf } from '../common/paging';
import type { Routes } from './route';

export const searchRoutes = {
  'GET /ads': { summary: 'Find active ads', query: adFiltersSchema, reply: adPageSchema },
  'GET /ads/facets': {
    summary: 'Exact counts for the same filters',
    query: adFiltersSchema,
    reply: adFacetsSchema,
  },
  'GET /ads/suggestions': {
    summary: 'Categories, makes and models for what a buyer is typing',
    query: z.strictObject({ q: queryField }),
    reply: suggestionsSchema,
  },
  'GET /ads/proposal': {
    summary: 'The category and details that a title states',
    query: proposalQuerySchema,
    reply: proposalSchema,
  },
  'GET /ads/price-guide': {
    summary: 'What similar offers ask',
    query: priceGuideQuerySchema,
    reply: priceGuideSchema,
  },
  'GET /ads/:id/similar': { summary: 'Up to 8 ads like this one', reply: pageOf(adCardSchema) },

  'GET /me/saved-searches': {
    summary: 'All saved searches, with counts of new matches',
    reply: pageOf(savedSearchSchema),
  },
  'POST /me/saved-searches': {
    summary: 'Save the query string of a search',
    body: z.object({ query: z.string().max(4000) }),
    reply: savedSearchSchema,
    creates: true,
  },
  'POST /me/saved-searches/:id/seen': { summary: "Count a saved search's new matches from now on" },
  'DELETE /me/saved-searches/:id': { summary: 'Forget a saved search' },
} satisfies Routes;
