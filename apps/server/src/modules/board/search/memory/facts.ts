import {
  attributesWithin,
  attributeValue,
  isRange,
  KINDS,
  parameterOf,
  type Scope,
  type WithAttributes,
} from '@city-guide/contract/board/scope';
import { tagOf } from '../reader/criteria';

/** A value of an attribute. Counts show it in the first spelling that the index met. */
export type Choice = { tag: string; value: string };

const keyOf = ({ category, subcategory }: Scope) => `${category}/${subcategory}`;
const ATTRIBUTES_OF = new Map(KINDS.map((kind) => [keyOf(kind), attributesWithin(kind)]));

/** An ad's attributes as the index takes them, by parameter name. `texts` are those that the seller typed. */
export function factsOf(ad: WithAttributes) {
  const facts = {
    numbers: new Map<string, number>(),
    choices: new Map<string, Choice[]>(),
    texts: [] as string[],
  };
  for (const attribute of ATTRIBUTES_OF.get(keyOf(ad)) ?? []) {
    const [name, value] = [parameterOf(attribute), attributeValue(ad, attribute)];
    if (value === undefined) continue;
    if (isRange(attribute)) facts.numbers.set(name, Number(value));
    else facts.choices.set(name, [{ tag: tagOf(name, String(value)), value: String(value) }]);
    if (attribute.type === 'make' || attribute.type === 'text') facts.texts.push(String(value));
  }
  return facts;
}
