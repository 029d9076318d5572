import type { Attribute } from '@city-guide/contract/board/catalogue';
import { formatAttribute } from '@city-guide/contract/board/facts';
import { unitLabel } from '@city-guide/contract/board/labels';
import { unitOf } from '@city-guide/contract/board/scope';

import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';

/** The unit of a number's field, and a keypad with the characters of "2,5", "1.6" litres or "110 kW". */
export function inputPropsOf(attribute: Attribute, { currencySign }: CityFormat) {
  if (attribute.type === 'month')
    return { inputMode: 'text', placeholder: i18n.t('post:monthExample') } as const;
  const unit = unitOf(attribute);
  const hasFraction = attribute.type === 'decimal' || unit === 'cc' || unit === 'kg';
  return {
    unit: unit === 'money' ? currencySign : unit && unitLabel(unit),
    inputMode: unit === 'hp' ? 'text' : hasFraction ? 'decimal' : 'numeric',
  } as const;
}

export const usualChoices = (attribute: Attribute, format: CityFormat) =>
  'usual' in attribute
    ? attribute.usual?.map((value) => ({
        value: String(value),
        label: formatAttribute(attribute, value, format),
      }))
    : undefined;
