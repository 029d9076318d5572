import { z } from 'zod';
import { textField, wholeNumberField } from '../common/fields';
import { KILOMETRES, type NumberUnit } from '../common/whole-number';
import { say } from '../texts/translator';
import { FIRST_VEHICLE_YEAR, type Attribute, type Unit } from './catalogue';
import { unitLabel } from './labels';
import { BOARD_LIMITS } from './limits';
import { canonicalMake } from './makes';

const OTHER_SPELLINGS: Partial<Record<Unit, string[]>> = {
  cc: ['cm3', 'cm³', 'ccm'],
  hp: ['bhp'],
  kg: ['kgs'],
  h: ['hr', 'hrs', 'hours'],
  m2: ['sqm', 'sq m', 'м²', 'м2'],
};

export function numberUnitOf(attribute: Attribute): NumberUnit | undefined {
  const unit = attribute.type === 'number' ? attribute.unit : undefined;
  if (!unit || unit === 'km') return unit && KILOMETRES;
  return { label: unitLabel(unit), spellings: [unit, unitLabel(unit), ...(OTHER_SPELLINGS[unit] ?? [])] };
}

export const choiceField = <const Option extends string>(options: readonly Option[]) =>
  z.enum(options, {
    error: ({ input }) => say(input ? 'faults:choice' : 'faults:chooseOne', { options: options.join(', ') }),
  });

export const attributeText = textField({ min: 1, max: BOARD_LIMITS.attributeTextMax });

/** How an ad's form and the API read one attribute. */
export function attributeField(
  attribute: Attribute,
  currentYear: number,
): z.ZodType<string | number, string | number> {
  switch (attribute.type) {
    case 'make':
      return attributeText.transform(canonicalMake);
    case 'text':
      return attributeText;
    case 'year':
      return wholeNumberField({ min: FIRST_VEHICLE_YEAR, max: currentYear, isYear: true });
    case 'number':
      return wholeNumberField({ min: attribute.min, max: attribute.max, unit: numberUnitOf(attribute) });
    case 'choice':
      return choiceField(attribute.options);
  }
}
