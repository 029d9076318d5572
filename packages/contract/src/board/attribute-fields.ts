import { z } from 'zod';
import type { City } from '../common/city';
import { numberField, settle, textField, typedText } from '../common/fields';
import {
  CONVERSIONS,
  currencyUnit,
  KILOMETRES,
  withPlainDigits,
  type NumberUnit,
} from '../common/typed-number';
import { say } from '../texts/translator';
import { FIRST_VEHICLE_YEAR, type Attribute, type Unit } from './catalogue';
import { unitLabel } from './labels';
import { BOARD_LIMITS } from './limits';
import { canonicalMake, spellingKey } from './makes';
import { unitOf, type AttributeValue } from './scope';

const SPELLINGS: Record<string, string[]> = {
  cc: ['cm3', 'cm³', 'ccm', 'см3', 'см³'],
  hp: ['bhp', 'ps', 'cv', 'л.с', 'лс'],
  kg: ['kgs', 'кг'],
  h: ['hr', 'hrs', 'hours', 'std', 'mth'],
  m2: ['sqm', 'sq m', 'qm', 'м²', 'м2', 'кв.м', 'кв. м'],
  kW: ['kw', 'квт'],
  t: ['t', 'ton', 'tons', 'tonne', 'tonnes', 'tonnen', 'т'],
  l: ['l', 'ltr', 'litre', 'litres', 'liter', 'liters', 'л'],
} satisfies Partial<Record<Unit | keyof typeof CONVERSIONS, string[]>>;

const INSPECTION_YEARS = 10;

export function numberUnitOf(attribute: Attribute, city: City): NumberUnit | undefined {
  const unit = unitOf(attribute);
  if (unit === 'money') return currencyUnit(city);
  if (!unit || unit === 'km') return unit && KILOMETRES;
  return {
    label: unitLabel(unit),
    spellings: [unit, unitLabel(unit).toLowerCase(), ...(SPELLINGS[unit] ?? [])],
    conversions: Object.entries(CONVERSIONS).flatMap(([other, [base, factor]]) =>
      base === unit ? { spellings: SPELLINGS[other] ?? [], factor } : [],
    ),
  };
}

export const choiceField = <const Option extends string>(options: readonly Option[]) =>
  z.enum(options, {
    error: ({ input }) => say(input ? 'faults:choice' : 'faults:chooseOne', { options: options.join(', ') }),
  });

export const attributeText = textField({ min: 1, max: BOARD_LIMITS.attributeTextMax });

/** Reads `2028-03`, `03/2028` and `3.28` as `2028-03`. */
export const monthField = (min: number, max: number) =>
  typedText
    .transform((typed, context) => {
      const text = withPlainDigits(typed)
        .trim()
        .replace(/^(\d{4})[-/.](\d\d?)$/, '$2/$1');
      const [, month, digits] = /^(0?[1-9]|1[0-2]) ?[-/., ] ?(\d\d|\d{4})$/.exec(text) ?? [];
      if (!month || !digits) return settle<string>({ fault: say('faults:month') }, context);
      const year = Number(digits.padStart(4, '20'));
      return year >= min && year <= max
        ? `${year}-${month.padStart(2, '0')}`
        : settle<string>({ fault: say('faults:yearOutOfRange', { min, max }) }, context);
    })
    .meta({ description: 'A month, such as 2028-03' });

/** Where the city lists its districts: one of those in its listed spelling, or one that the ad already has. */
const districtField = ({ districts }: City, stored: unknown[]) =>
  attributeText.transform((typed, context) => {
    if (!districts || stored.includes(typed)) return typed;
    const listed = districts.find((district) => spellingKey(district) === spellingKey(typed));
    return listed ?? settle<string>({ fault: say('faults:district') }, context);
  });

export type AttributeRules = { city: City; currentYear: number; storedDistricts?: unknown[] };

/** How an ad's form and the API read one attribute. */
export function attributeField(
  attribute: Attribute,
  { city, currentYear, storedDistricts = [] }: AttributeRules,
): z.ZodType<AttributeValue, AttributeValue> {
  switch (attribute.type) {
    case 'make':
      return attributeText.transform(canonicalMake);
    case 'text':
      return attributeText;
    case 'district':
      return districtField(city, storedDistricts);
    case 'year':
      return numberField({ min: FIRST_VEHICLE_YEAR, max: currentYear, isYear: true });
    case 'month':
      return monthField(FIRST_VEHICLE_YEAR, currentYear + INSPECTION_YEARS);
    case 'number':
    case 'decimal':
      return numberField({ ...attribute, unit: numberUnitOf(attribute, city) });
    case 'choice':
      return choiceField(attribute.options);
    case 'features':
      return z
        .array(choiceField(attribute.options))
        .max(BOARD_LIMITS.valuesPerFilter)
        .transform((chosen) => attribute.options.filter((option) => chosen.includes(option)));
  }
}
