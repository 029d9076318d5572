import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fieldFaultsOf } from '../common/problem';
import { adInputSchema } from './ad-input';
import { ATTRIBUTES } from './catalogue';
import { formatPrice, keyFactsOf } from './facts';
import { adFiltersSchema, filtersToQuery } from './filters';
import { findLabel } from './labels';
import { attributesWithin, KINDS, offeredFilters } from './scope';

const city = { currency: 'EUR', locale: 'en-IE', phoneRegion: 'IE' };
const truck = {
  category: 'transport',
  subcategory: 'trucks',
  title: 'Volvo FH 500',
  price: '31 500',
  phone: '087 123 4567',
  vehicle: { make: 'VOLVO', year: '2015', mileageKm: '640,000 km' },
};
const read = (ad, isDraft = false) =>
  adInputSchema({
    city,
    currentYear: 2027,
    category: ad.category,
    subcategory: ad.subcategory,
    isDraft,
  }).safeParse(ad);
const faultyPaths = (result) =>
  fieldFaultsOf(result.error)
    .map((fault) => fault.path)
    .sort();

describe('the catalogue', () => {
  it('has a text for every category, attribute and option', () => {
    const keys = [
      ...KINDS.flatMap((kind) => [`category.${kind.category}`, `subcategory.${kind.subcategory}`]),
      ...ATTRIBUTES.flatMap(({ key, options = [] }) => [
        `attribute.${key}`,
        ...options.filter((o) => o !== 'other').map((o) => `value.${key}.${o}`),
      ]),
    ];
    expect(keys.filter((key) => !findLabel(key))).toEqual([]);
  });

  it('gives no subcategory two attributes of one name', () => {
    for (const kind of KINDS) {
      const keys = attributesWithin(kind).map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }
  });

  it('offers make, year and mileage for transport as a whole', () => {
    expect(offeredFilters({ category: 'transport' }).map(({ key }) => key)).toEqual([
      'make',
      'year',
      'mileageKm',
    ]);
  });
});

describe('an ad', () => {
  it('is read as typed, and shown with its units', () => {
    const { data } = read({ ...truck, attributes: { payload: '18 000 kg', fuel: '' } });
    expect(data).toMatchObject({ price: 31500, priceType: 'fixed', phone: '+353871234567' });
    expect(data.vehicle).toEqual({ make: 'Volvo', year: 2015, mileageKm: 640000 });
    expect(keyFactsOf(data, 'en-IE')).toBe('2015 · 640,000 km · 18 t');
    expect(formatPrice({ ...data, attributes: { deal: 'rent-month' } }, city)).toBe('€31,500 a month');
  });

  it('is refused with every faulty field at once', () => {
    const result = read({
      ...truck,
      title: 'FH',
      price: undefined,
      phone: 12,
      vehicle: { year: 1940, mileageKm: '9 mi' },
      attributes: { rooms: 2 },
    });
    expect(faultyPaths(result)).toEqual([
      'attributes.rooms',
      'phone',
      'price',
      'title',
      'vehicle.make',
      'vehicle.mileageKm',
      'vehicle.year',
    ]);
  });

  it('needs mileage or engine hours for machinery', () => {
    const digger = { ...truck, subcategory: 'machinery', vehicle: { make: 'cat', year: 2020 } };
    expect(faultyPaths(read(digger))).toEqual(['vehicle.mileageKm']);
    expect(read({ ...digger, attributes: { engineHours: 0 } }).data.vehicle.make).toBe('Caterpillar');
  });

  it('takes its price type from a price of 0, and refuses a free thing with a price', () => {
    const sofa = { ...truck, category: 'goods', subcategory: 'home', vehicle: undefined };
    expect(read({ ...sofa, price: 0 }).data.priceType).toBe('free');
    expect(read({ ...truck, price: '0' }).data.priceType).toBe('on-request');
    expect(faultyPaths(read({ ...sofa, priceType: 'free' }))).toEqual(['price']);
  });

  it('may be all but empty as a draft', () => {
    expect(read({ title: 'V' }, true).data).toMatchObject({ title: 'V', price: null, photoIds: [] });
  });

  it('never throws, whatever its fields hold', () => {
    const junk = fc.dictionary(
      fc.constantFrom(...Object.keys(truck), 'attributes', 'photoIds', 'priceType'),
      fc.jsonValue(),
    );
    fc.assert(
      fc.property(junk, (fields) => typeof read({ ...truck, ...fields }).success === 'boolean'),
      { seed: 2, numRuns: 60 },
    );
  });
});

describe('filters', () => {
  const schema = adFiltersSchema(city);

  it('keep zero, and leave a range open at either end', () => {
    const { ranges } = schema.parse({
      mileageMin: '0',
      yearMin: '2020',
      yearMax: '',
      priceMax: '25,000,000',
    });
    expect(ranges).toEqual({ mileage: { min: 0 }, year: { min: 2020 }, price: { max: 25_000_000 } });
  });

  it.each([
    [{ colur: 'red' }, 'colur'],
    [{ sort: 'best' }, 'sort'],
    [{ priceMin: '5', priceMax: '4' }, 'priceMax'],
    [{ category: 'goods', yearMin: '2020' }, 'yearMin'],
    [{ category: 'goods', subcategory: 'cars' }, 'subcategory'],
    [{ subcategory: 'cars', body: 'tipper' }, 'body'],
  ])('refuse %j', (query, path) => expect(faultyPaths(schema.safeParse(query))).toEqual([path]));

  it('have one spelling as a query', () => {
    const filters = schema.parse({
      make: ['vw', 'SCANIA'],
      q: 'a&b',
      category: 'transport',
      priceMax: '40 000',
    });
    expect(filtersToQuery(filters)).toBe(
      'q=a%26b&category=transport&priceMax=40000&make=Scania&make=Volkswagen',
    );
  });
});
