import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fieldFaultsOf } from '../common/problem';
import { catalogue as german } from '../texts/de/shared/catalogue';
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
    for (const key of keys) expect(german).toHaveProperty(key);
  });

  it('gives no subcategory two attributes of one name', () => {
    for (const kind of KINDS) {
      const keys = attributesWithin(kind).map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }
  });

  it('offers for transport as a whole what all vehicles need, and what any ad may have', () => {
    expect(offeredFilters({ category: 'transport' }).map(({ key }) => key)).toEqual([
      'make',
      'year',
      'mileageKm',
      'district',
      'sellerType',
    ]);
  });
});

describe('an ad', () => {
  it('is read as typed, and shown with its units', () => {
    const { data } = read({ ...truck, attributes: { payload: '18 000 kg', fuel: '' } });
    expect(data).toMatchObject({ price: 31500, priceType: 'fixed', phone: '+353871234567' });
    expect(data.vehicle).toEqual({ make: 'Volvo', year: 2015, mileageKm: 640000 });
    expect(keyFactsOf(data, city)).toBe('2015 · 640,000 km · 18 t');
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

describe('what real sellers type', () => {
  const flat = {
    ...truck,
    category: 'real-estate',
    subcategory: 'flats',
    vehicle: undefined,
    attributes: { deal: 'rent-month' },
  };
  const sofa = { ...truck, category: 'goods', subcategory: 'home', vehicle: undefined };
  const car = { ...truck, subcategory: 'cars' };
  const having = (ad, attributes) => ({ ...ad, attributes: { ...ad.attributes, ...attributes } });
  const fixOf = (ad) => fieldFaultsOf(read(ad).error)[0].fix;

  it.each([
    ['engineSize', '1.6 l', 1600, car],
    ['engineSize', '1.598 L', 1598, car],
    ['payload', '9,5 t', 9500, truck],
    ['payload', '7.490 kg', 7490, truck],
    ['power', '353 kW', 480, truck],
    ['power', '480 PS', 480, truck],
    ['inspectionUntil', '3/28', '2028-03', truck],
    ['inspectionUntil', '2028-11', '2028-11', truck],
    ['area', '72,14 m²', 72.14, flat],
    ['area', '1.200', 1200, flat],
    ['rooms', '2,5', 2.5, flat],
    ['extraCosts', '161,49 €', 161.49, flat],
    ['features', ['lift', 'balcony', 'lift'], ['balcony', 'lift'], flat],
    ['features', [], undefined, flat],
  ])('reads the %s %j', (key, typed, value, ad) => {
    expect(read(having(ad, { [key]: typed })).data.attributes[key]).toEqual(value);
  });

  it.each([
    ['Use 899', { ...flat, price: '898,69' }, { price: '899' }],
    ['Use 15,000', { ...truck, price: '€15k' }, { price: '15000' }],
    [
      'Use 72,420 km',
      { ...truck, vehicle: { ...truck.vehicle, mileageKm: '45k miles' } },
      { 'vehicle.mileageKm': '72420' },
    ],
    ['Use 1,600 cc', having(car, { engineSize: '1.6' }), { 'attributes.engineSize': '1600' }],
    ['Use “Sofa for sale”', { ...sofa, title: 'Sofa' }, { title: 'Sofa for sale' }],
    ['Use “Flat to rent”', { ...flat, title: 'Flat' }, { title: 'Flat to rent' }],
  ])('offers to %s', (label, ad, values) => expect(fixOf(ad)).toEqual({ label, values }));

  it.each(['$15k', '15k PLN', 'ask', '-5', '9999 bn'])('offers no fix for the price %s', (price) => {
    expect(fixOf({ ...truck, price })).toBeUndefined();
  });

  it('moves the end of any long title into the description, and loses nothing', () => {
    const titles = fc.string({
      unit: fc.constantFrom('a', 'ü', 'word ', '🚚'),
      minLength: 82,
      maxLength: 200,
    });
    const check = (title) => {
      const ad = { ...sofa, title, description: 'Rest' };
      const { data } = read({ ...ad, ...fixOf(ad).values });
      expect((data.title + data.description).replace(/\s/g, '')).toBe(`${title.replace(/\s/g, '')}Rest`);
    };
    fc.assert(fc.property(titles, check), { seed: 3, numRuns: 25, examples: [['🚚'.repeat(81)]] });
  });

  it('needs no mileage of a trailer, and nothing but a title and a phone of a wanted ad', () => {
    const vehicle = { make: 'Krone', year: 2019 };
    expect(faultyPaths(read({ ...truck, vehicle }))).toEqual(['vehicle.mileageKm']);
    expect(read(having({ ...truck, vehicle }, { body: 'trailer' })).success).toBe(true);
    const { data } = read({ ...truck, intent: 'wanted', vehicle: undefined, price: '' });
    expect(formatPrice(data, city)).toBe('Wanted');
    expect(formatPrice(read({ ...flat, intent: 'wanted', price: 900 }).data, city)).toBe(
      'Budget €900 a month',
    );
  });

  it('refuses a phone that is a digit short, and features or months that do not exist', () => {
    const ad = having(
      { ...truck, phone: '087 123 456' },
      { features: ['balcony'], inspectionUntil: '13/2028' },
    );
    expect(faultyPaths(read(ad))).toEqual(['attributes.features.0', 'attributes.inspectionUntil', 'phone']);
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

  it('read back their own query', () => {
    const query = 'intent=wanted&powerMin=480&inspectionUntilMin=2028-03&roomsMin=2.5&features=lift';
    expect(filtersToQuery(schema.parse(Object.fromEntries(new URLSearchParams(query))))).toBe(query);
  });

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
