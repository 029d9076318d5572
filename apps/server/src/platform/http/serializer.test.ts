import { momentSchema } from '@city-guide/contract/common/moment';
import { pageOf } from '@city-guide/contract/common/paging';
import { ROUTES } from '@city-guide/contract/routes/table';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { serializerOf } from './serializer';

it('writes what zod would encode, without the fields that the schema lacks', () => {
  const schema = pageOf(
    z.object({
      title: z.string(),
      price: z.number().nullable(),
      at: momentSchema.nullable(),
      edit: z.object({ at: momentSchema }).nullable(),
      values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    }),
  );
  const [text, date] = [
    fc.string({ unit: 'binary' }),
    fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true }),
  ];
  const item = fc.record({
    title: text,
    price: fc.option(fc.integer()),
    at: fc.option(date),
    edit: fc.option(fc.record({ at: date, secret: text })),
    values: fc.option(fc.dictionary(fc.constantFrom('make', 'a "b"'), fc.oneof(text, fc.integer())), {
      nil: undefined,
    }),
    secret: text,
  });
  const write = serializerOf(schema);
  fc.assert(
    fc.property(fc.record({ items: fc.array(item), nextCursor: fc.option(text) }), (page) => {
      expect(JSON.parse(write(page))).toEqual(z.encode(schema, page));
    }),
    { seed: 1 },
  );
});

it("writes an owner's fields only as part of the owner's whole view", () => {
  const write = (ad) => JSON.parse(serializerOf(ROUTES['GET /ads/:id'].reply)(ad));
  const at = new Date();
  const shown = {
    id: 'a',
    userId: 'b',
    status: 'active',
    intent: 'offer',
    category: 'goods',
    subcategory: 'home',
    title: 'Sofa',
    description: '',
    price: 90,
    priceType: 'fixed',
    previousPrice: null,
    attributes: {},
    thumbUrl: null,
    photoIds: [],
    photoUrls: [],
    photos: [],
    phone: '+12025550142',
    createdAt: at,
    publishedAt: at,
    expiresAt: at,
    seller: { id: 'b', displayName: 'Sample', createdAt: at },
  };
  const own = {
    ...shown,
    revision: 2,
    rejectionReason: 'Wrong photos',
    edit: null,
    daysLeft: 3,
    actions: ['edit'],
  };
  const { actions, ...careless } = own;
  expect(write(own)).toEqual(JSON.parse(JSON.stringify(own)));
  expect(write(careless)).toEqual(JSON.parse(JSON.stringify(shown)));
});
