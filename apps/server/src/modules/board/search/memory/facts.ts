import {
  attributesWithin,
  attributeValue,
  isRange,
  parameterOf,
  type WithAttributes,
} from '@city-guide/contract/board/scope';
import { monthNumber } from '@city-guide/contract/common/month';
import { tagOf } from '../reader/criteria';

/** A value of an attribute. Counts show it in the first spelling that the index met. */
export type Choice = { tag: string; value: string };

/** An ad's attributes as the index takes them, by parameter name. `texts` are those that the seller typed. */
export function factsOf(ad: WithAttributes) {
  const facts = {
    numbers: new Map<string, number>(),
    choices: new Map<string, Choice[]>(),
    texts: [] as string[],
  };
  for (const attribute of attributesWithin(ad)) {
    const [name, value] = [parameterOf(attribute), attributeValue(ad, attribute)];
    if (value === undefined) continue;
    if (isRange(attribute)) {
      facts.numbers.set(name, attribute.type === 'month' ? monthNumber(String(value)) : Number(value));
      continue;
    }
    const values = Array.isArray(value) ? value : [String(value)];
    facts.choices.set(
      name,
      values.map((each) => ({ tag: tagOf(name, each), value: each })),
    );
    if (!('options' in attribute)) facts.texts.push(...values);
  }
  return facts;
}
