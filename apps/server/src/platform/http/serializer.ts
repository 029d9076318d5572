import compile, { type AnySchema } from 'fast-json-stringify';
import { z } from 'zod';

/** "This or null" becomes a list of types. Left as `anyOf`, it would have each value validated to pick a branch. */
function flattenNullable({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  const [value, nothing, ...more] = jsonSchema.anyOf ?? [];
  if (typeof value?.type !== 'string' || nothing?.type !== 'null' || more.length > 0) return;
  delete jsonSchema.anyOf;
  Object.assign(jsonSchema, value, { type: [value.type, 'null'] });
}

/** The JSON of a `Value`, as its schema's serializer wrote it. */
export type Json<Value> = string & { readonly of: Value };

/** A list's items, where each is sent so often that it is written once and kept. */
export class WrittenItems<Item> {
  constructor(readonly written: Json<Item>[]) {}
}

/**
 * Writes what a reply's schema names and nothing else, with each `Date` as an ISO time. Of a union it takes the
 * first branch that fits whole. The writer is compiled at its first use, which keeps the start quick.
 */
export function serializerOf<Schema extends z.ZodType>(schema: Schema) {
  const wireSchema = () =>
    z.toJSONSchema(schema, { io: 'input', target: 'draft-7', override: flattenNullable });
  let write: ((reply: unknown) => string) | undefined;
  return (reply: z.output<Schema>) => {
    write ??= compile(wireSchema() as AnySchema);
    const { items } = Object(reply);
    return items instanceof WrittenItems
      ? write({ ...Object(reply), items: [] }).replace('"items":[', (start) => start + items.written.join())
      : write(reply);
  };
}

/** For JSON that is kept. The serializer's own is a chain of small strings, which is large to hold and slow to read. */
export function keeperOf<Schema extends z.ZodType>(schema: Schema) {
  const write = serializerOf(schema);
  return (value: z.output<Schema>) => Buffer.from(write(value)).toString() as Json<z.output<Schema>>;
}
