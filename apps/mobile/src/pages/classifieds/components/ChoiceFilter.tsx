import type { Attribute } from '@city-guide/contract/board/catalogue';
import { formatAttribute } from '@city-guide/contract/board/facts';
import { attributeLabel } from '@city-guide/contract/board/labels';
import { canonicalMake } from '@city-guide/contract/board/makes';
import { parameterOf } from '@city-guide/contract/board/scope';
import { foldText } from '@city-guide/contract/common/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { Pill, PillRow } from '@/components/Pill';
import { SearchField } from '@/components/SearchField';
import { useFormat } from '@/hooks/useCity';

import type { FilterDraft } from '../business/useFilterDraft';

const SHOWN_AT_FIRST = 7;
const SHOWN_AT_MOST = 60;

/** Any of several values: the catalogue's options, or the makes, models and districts that ads have. */
export function ChoiceFilter({ filters, attribute }: { filters: FilterDraft; attribute: Attribute }) {
  const { t } = useTranslation('board');
  const format = useFormat();
  const [finding, setFinding] = useState<string>();
  const name = parameterOf(attribute);
  const label = attributeLabel(attribute);
  const chosen = filters.draft[name] ?? [];
  const facet = filters.counts?.facets[name];

  const inAds = (facet ?? []).map(({ value }) => value);
  const found =
    finding === undefined
      ? inAds.slice(0, SHOWN_AT_FIRST)
      : inAds.filter(
          (value) => foldText(value).includes(foldText(finding)) || value === canonicalMake(finding),
        );
  const values =
    'options' in attribute ? attribute.options : [...new Set([...found.slice(0, SHOWN_AT_MOST), ...chosen])];
  const hasMore = !('options' in attribute) && finding === undefined && inAds.length > SHOWN_AT_FIRST;

  const toggle = (value: string) =>
    filters.set({
      [name]: chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value],
    });

  if (values.length === 0 && finding === undefined) return null;
  return (
    <Field label={label} error={filters.faultOf(name)}>
      {finding !== undefined && (
        <SearchField value={finding} onChangeText={setFinding} placeholder={t('filters.find', { label })} />
      )}
      <PillRow wrap label={label}>
        {values.map((value) => (
          <Pill
            key={value}
            role="checkbox"
            label={formatAttribute(attribute, value, format)}
            count={facet && format.number(facet.find((each) => each.value === value)?.count ?? 0)}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {hasMore && (
          <Pill
            role="button"
            icon="search-outline"
            label={t('filters.showAll', { count: inAds.length })}
            onPress={() => setFinding('')}
          />
        )}
      </PillRow>
    </Field>
  );
}
