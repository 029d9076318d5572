import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { categoryLabel } from '@city-guide/contract/board/labels';
import { kindsWithin, type Scope } from '@city-guide/contract/board/scope';
import type { AdFacets } from '@city-guide/contract/board/finding';
import { useTranslation } from 'react-i18next';

import { Pill, PillRow } from '@/components/Pill';
import { useFormat } from '@/hooks/useCity';
import { scopeOf, toQuery, withScope, type Search } from '@/lib/ads/search';
import { scopeLabel } from '@/lib/ads/search-chips';

type Props = {
  search: Search;
  counts?: Partial<AdFacets>;
  onChange: (search: Search) => void;
  wrap?: boolean;
};

/** One level of the category tree, after a pill that leads a level up. */
export function CategoryPills({ search, counts, onChange, wrap }: Props) {
  const { t } = useTranslation('board');
  const format = useFormat();
  const { category, subcategory } = scopeOf(search);
  const level = category ? 'subcategory' : 'category';
  const branches: Scope[] = category
    ? kindsWithin({ category })
    : CATEGORIES.map((each) => ({ category: each }));
  const parent = category && subcategory ? categoryLabel(category) : t('all');

  // Where a move would drop a filter, the present count would be wrong, so none is shown.
  function countOf(branch: Scope) {
    const keepsFilters =
      toQuery({
        ...withScope(search, branch),
        category: search.category,
        subcategory: search.subcategory,
      }) === toQuery(search);
    const facet = counts?.facets?.[level];
    return facet && keepsFilters
      ? format.number(facet.find(({ value }) => value === branch[level])?.count ?? 0)
      : undefined;
  }

  return (
    <PillRow key={category} wrap={wrap}>
      {category && (
        <Pill
          role="button"
          icon="chevron-back"
          label={parent}
          spoken={t('upTo', { scope: parent })}
          onPress={() => onChange(withScope(search, subcategory ? { category } : {}))}
        />
      )}
      {!subcategory && (
        <Pill selected label={scopeLabel({ category }) ?? t('all')} onPress={() => onChange(search)} />
      )}
      {branches.map((branch) => (
        <Pill
          key={branch[level]}
          label={scopeLabel(branch) ?? ''}
          count={countOf(branch)}
          selected={subcategory !== undefined && branch.subcategory === subcategory}
          onPress={() => onChange(withScope(search, branch))}
        />
      ))}
    </PillRow>
  );
}
