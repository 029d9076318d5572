// What a search answers.
import { z } from 'zod';
import { pageOf } from '../common/paging';
import { CATEGORIES } from './catalogue';
import { adCardSchema } from './views';

/** A limit that was read from the words, such as "under 3000". `rest` is the query without it. */
const limitSchema = z.object({
  filter: z.string(),
  min: z.number().optional(),
  max: z.number().optional(),
  rest: z.string(),
});

/** The search that is left without some `words` or without one `filter`, as a query string. */
const widerSearchSchema = z.object({
  words: z.string().optional(),
  filter: z.string().optional(),
  query: z.string(),
  count: z.number(),
});

export const adFacetsSchema = z.object({
  total: z.number(),
  /** By parameter name, commonest value first. Each ignores its own filter. */
  facets: z.record(z.string(), z.array(z.object({ value: z.string(), count: z.number() }))),
  correctedQuery: z.string().optional(),
  limits: z.array(limitSchema).optional(),
  queryWithoutLimits: z.string().optional(),
  /** The one subcategory that the words mean. */
  meant: z.object({ category: z.enum(CATEGORIES), subcategory: z.string() }).optional(),
  /** Where nothing is found, the nearest search that finds something. */
  wider: widerSearchSchema.optional(),
  /** Where several makes are chosen, which of them each chosen model belongs to. */
  models: z.array(z.object({ make: z.string(), model: z.string() })).optional(),
});

/** The counts are there if the request asks for them. */
export const adPageSchema = pageOf(adCardSchema).extend(adFacetsSchema.partial().shape);

/** `query` is a query string for `GET /ads`. */
const suggestionSchema = z.object({ label: z.string(), count: z.number(), query: z.string() });
export const suggestionsSchema = z.object({ items: z.array(suggestionSchema) });

export type AdFacets = z.input<typeof adFacetsSchema>;
export type WiderSearch = z.input<typeof widerSearchSchema>;
export type Suggestion = z.input<typeof suggestionSchema>;
