import { pageOf } from '@city-guide/contract/common/paging';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { keeperOf, KeptItems, readKept } from './kept-json';
import { serializerOf } from './serializer';

it('sends and reads kept items as they were, in any script', () => {
  const item = z.object({ title: z.string() });
  const [keep, write] = [keeperOf(item), serializerOf(pageOf(item))];
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('"items":[', "$& $' $`", 'Škoda für 9 €'),
  );
  fc.assert(
    fc.property(fc.array(fc.record({ title: text })), text, (items, nextCursor) => {
      const kept = items.map(keep);
      expect(kept.map(readKept)).toEqual(items);
      const sent = new KeptItems(kept).within(write({ items: [], nextCursor }));
      expect(JSON.parse(sent.toString())).toEqual({ items, nextCursor });
    }),
    { seed: 1 },
  );
});
