// JSON that is sent so often that it is written once and kept.
import type { z } from 'zod';
import { serializerOf } from './serializer';

/**
 * The JSON of a `Value`, with one character for each byte of its UTF-8. That is smaller than a buffer of its own, and
 * is sent without being encoded again.
 */
export type KeptJson<Value> = string & { readonly of: Value };

const asBytes = (text: string) => Buffer.from(text).toString('latin1');

export function keeperOf<Schema extends z.ZodType>(schema: Schema) {
  const write = serializerOf(schema);
  return (value: z.output<Schema>) => asBytes(write(value)) as KeptJson<z.output<Schema>>;
}

export const readKept = (json: KeptJson<unknown>) => JSON.parse(Buffer.from(json, 'latin1').toString());

/** What a handler may give as its reply's `items`. */
export class KeptItems<Item> {
  constructor(private readonly items: KeptJson<Item>[]) {}

  /** The whole reply, from its JSON with an empty list of items. */
  within(json: string): Buffer {
    return Buffer.from(
      asBytes(json).replace('"items":[', (start) => start + this.items.join()),
      'latin1',
    );
  }
}
