import type { Attribute } from '@city-guide/contract/board/catalogue';
import { attributeLabel } from '@city-guide/contract/board/labels';
import { isRange, parameterOf } from '@city-guide/contract/board/scope';

import { useFormat } from '@/hooks/useCity';
import { inputPropsOf, usualChoices } from '@/lib/ads/attribute-input';

import type { FilterDraft } from '../business/useFilterDraft';
import { ChoiceFilter } from './ChoiceFilter';
import { RangeFilter } from './RangeFilter';

export function AttributeFilter({ filters, attribute }: { filters: FilterDraft; attribute: Attribute }) {
  const format = useFormat();
  if (!isRange(attribute)) return <ChoiceFilter filters={filters} attribute={attribute} />;
  return (
    <RangeFilter
      filters={filters}
      name={parameterOf(attribute)}
      label={attributeLabel(attribute)}
      shortcuts={usualChoices(attribute, format)}
      hasNoUpper={attribute.type === 'month'}
      {...inputPropsOf(attribute, format)}
    />
  );
}
