// The first step's line, and the fields that it has filled in. They are the line's until the seller changes them.
import { fieldsOf, isUnsent, type Draft } from '@/lib/drafts/draft';
import { hasAmount } from '@/lib/drafts/draft-input';
import type { Fields } from '@/lib/forms/edit';

/** The fields to set, and what the draft then remembers of its line. */
export type LineChange = { fields: Fields; line: Draft['line'] };

const PRICE_FIELDS = ['title', 'price', 'priceType'];

/** The line as it was typed, price included, unless the title has been rewritten since. */
export const lineOf = ({ line, values: { title } }: Draft) =>
  line?.filled.title === title ? line.text : title;

/** A line never replaces a price, and sets none in an edit, which can be saved without a look at the price step. */
export const takesPrice = (draft: Draft) =>
  isUnsent(draft) && hasAmount(draft.values) && draft.values.price.trim() === '';

function stillFilled(draft: Draft) {
  const fields = fieldsOf(draft);
  return Object.entries(draft.line?.filled ?? {}).filter(([name, value]) => fields[name] === value);
}

const emptied = (filled: [string, string][]) => Object.fromEntries(filled.map(([name]) => [name, '']));

/** The earlier price goes at once, since no answer about the new line may come. */
export function retyped(draft: Draft, text: string): LineChange {
  const filled = stillFilled(draft);
  const price = filled.filter(([name]) => PRICE_FIELDS.includes(name));
  return {
    fields: { ...emptied(price), title: text },
    line: { text, filled: Object.fromEntries(filled.filter((each) => !price.includes(each))) },
  };
}

/** `details` replace those of an earlier line. Without them, those stay. */
export function taken(draft: Draft, price: Fields = {}, details?: Fields): LineChange {
  const earlier = stillFilled(draft);
  const filled = { ...(details ?? Object.fromEntries(earlier)), ...price };
  return { fields: { ...emptied(earlier), ...filled }, line: { text: lineOf(draft), filled } };
}
