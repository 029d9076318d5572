import compile, { type AnySchema } from 'fast-json-stringify';
import { z } from 'zod';

/** "This or null" becomes a list of types. Left as `anyOf`, it would have each value validated to pick a branch. */
function flattenNullable({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  const [value, nothing, ...more] = jsonSchema.anyOf ?? [];
  if (typeof value?.type !== 'string' || nothing?.type !== 'null' || more.length > 0) return;
  delete jsonSchema.anyOf;
  Object.assign(jsonSchema, value, { type: [value.type, 'null'] });
}

/**
 * Writes what a reply's schema names and nothing else, with each `Date` as an ISO time. Of a union it takes the
 * first branch that fits whole. The writer is compiled at its first use, which keeps the start quick.
 */
export function serializerOf<Schema extends z.ZodType>(schema: Schema) {
  const wireSchema = () =>
    z.toJSONSchema(schema, { io: 'input', target: 'draft-7', override: flattenNullable });
  let write: ((reply: unknown) => string) | undefined;
  return (reply: z.output<Schema>) => (write ??= compile(wireSchema() as AnySchema))(reply);
}
