// What the board tells a seller who is writing an ad.
import { z } from 'zod';
import { blankable, numberField, textField } from '../common/fields';
import { attributeText, choiceField } from './attribute-fields';
import { CATEGORIES } from './catalogue';
import { BOARD_LIMITS } from './limits';
import { KINDS } from './scope';
import { INTENTS, PRICE_TYPES } from './states';
import { attributeValuesSchema } from './views';

const line = blankable(textField({ max: BOARD_LIMITS.queryMax }));

export const proposalQuerySchema = z.strictObject({ title: line });

/** Each part is there only where the title makes it fairly sure. */
export const proposalSchema = z
  .object({
    intent: z.enum(INTENTS),
    category: z.enum(CATEGORIES),
    subcategory: z.string(),
    vehicle: attributeValuesSchema,
    attributes: attributeValuesSchema,
    price: z.number(),
    priceType: z.enum(PRICE_TYPES),
    /** With a price: the line without it. */
    title: z.string(),
  })
  .partial();

const measure = blankable(numberField({ max: 999_999_999, decimals: 2 }));

export const priceGuideQuerySchema = z.strictObject({
  category: choiceField(CATEGORIES),
  subcategory: choiceField([...new Set(KINDS.map((kind) => kind.subcategory))]),
  title: line,
  make: blankable(attributeText),
  model: blankable(attributeText),
  deal: blankable(attributeText),
  year: measure,
  area: measure,
  rooms: measure,
  /** The id of the ad that is being priced, which is no example for itself. */
  except: blankable(z.string().max(64)),
});

/** The middle half of `count` similar offers ask from `low` to `high`. With too few there are no `prices`. */
export const priceGuideSchema = z.object({
  prices: z.object({ count: z.number(), low: z.number(), median: z.number(), high: z.number() }).optional(),
});

export type Proposal = z.output<typeof proposalSchema>;
export type PriceGuideQuery = z.output<typeof priceGuideQuerySchema>;
