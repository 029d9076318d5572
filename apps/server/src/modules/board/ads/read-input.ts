import {
  adInputSchema,
  type AdContent,
  type AdPrice,
  type AdRules,
} from '@city-guide/contract/board/ad-input';
import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { KINDS } from '@city-guide/contract/board/scope';
import { cityDate } from '@city-guide/contract/guide/city-time';
import type { Context } from '../../../platform/context';
import { parseOrRefuse } from '../../../platform/problem';

export type AdSubmission = AdPrice & { content: AdContent; isDraft: boolean };

const schemas = new Map<string, ReturnType<typeof adInputSchema>>();

/** Reads a posted ad by the rules of its own subcategory, and refuses it with every faulty field. */
export function readAdInput(
  { settings: { city }, clock }: Context,
  body: unknown,
  stored?: AdRules['stored'],
): AdSubmission {
  const given: Record<string, unknown> = Object(body);
  const rules = {
    city,
    currentYear: Number(cityDate(clock.now(), city.timeZone).slice(0, 4)),
    category: CATEGORIES.find((category) => category === given.category),
    subcategory: KINDS.find((kind) => kind.subcategory === given.subcategory)?.subcategory,
    isDraft: given.draft === true,
  };
  const key = JSON.stringify(rules);
  const schema = schemas.get(key) ?? adInputSchema(rules);
  schemas.set(key, schema);
  const { data, error } = schema.safeParse(body);
  // A schema that knows the stored ad serves only once, so it is made only where it can matter.
  const mayBeStored =
    stored && error?.issues.some(({ path }) => path.includes('phone') || path.includes('district'));
  const { price, priceType, ...content } =
    data ?? parseOrRefuse(mayBeStored ? adInputSchema({ ...rules, stored }) : schema, body);
  // As it comes back from the database, so that the two compare equal.
  return { price, priceType, content: JSON.parse(JSON.stringify(content)), isDraft: rules.isDraft };
}
