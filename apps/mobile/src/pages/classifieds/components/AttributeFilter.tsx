import type { Attribute } from '@city-guide/contract/board/catalogue';
import { formatAttribute } from '@city-guide/contract/board/facts';
import { attributeLabel, unitLabel } from '@city-guide/contract/board/labels';
import { isRange, parameterOf } from '@city-guide/contract/board/scope';

import { useFormat } from '@/hooks/useCity';

import type { FilterDraft } from '../business/useFilterDraft';
import { ChoiceFilter } from './ChoiceFilter';
import { RangeFilter } from './RangeFilter';

const SHORTCUTS = 5;

export function AttributeFilter({ filters, attribute }: { filters: FilterDraft; attribute: Attribute }) {
  const { locale } = useFormat();
  if (!isRange(attribute)) return <ChoiceFilter filters={filters} attribute={attribute} />;

  const number = attribute.type === 'number' ? attribute : undefined;
  // A prominent count, such as rooms, is usually wanted exactly.
  const shortcuts =
    number?.isProminent && !number.unit
      ? Array.from({ length: SHORTCUTS }, (_, step) => ({
          value: String(number.min + step),
          label: formatAttribute(number, number.min + step, locale),
        }))
      : undefined;

  return (
    <RangeFilter
      filters={filters}
      name={parameterOf(attribute)}
      label={attributeLabel(attribute)}
      unit={number?.unit && unitLabel(number.unit)}
      shortcuts={shortcuts}
    />
  );
}
