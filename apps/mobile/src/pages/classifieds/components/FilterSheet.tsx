import type { Attribute } from '@city-guide/contract/board/catalogue';
import { offeredFilters } from '@city-guide/contract/board/scope';
import type { City } from '@city-guide/contract/common/city';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { parametersOf, scopeOf, withScope } from '@/lib/ads/search';

import { withoutFilters, type Board } from '../business/useBoard';
import { useFilterDraft } from '../business/useFilterDraft';
import { AttributeFilter } from './AttributeFilter';
import { CategoryPills } from './CategoryPills';
import { RangeFilter } from './RangeFilter';

export function FilterSheet({ board, city }: { board: Board; city: City }) {
  const { t } = useTranslation('board');
  const format = useFormat();
  const { meant } = board.firstPage ?? {};
  const filters = useFilterDraft(meant ? withScope(board.search, meant) : board.search, city);
  const { draft, search, total, faults } = filters;
  const scope = scopeOf(draft);
  // The models of all makes at once help nobody.
  const attributes = offeredFilters(scope).filter(
    ({ key }) => key !== 'model' || draft.make?.length || draft.model?.length,
  );
  // A required choice, such as sale or rent, decides what a price means, so it comes before the price.
  const leads = ({ isRequired, type }: Attribute) => isRequired && type === 'choice';
  const [showsAll, setShowsAll] = useState(false);
  const isMain = (attribute: Attribute) =>
    attribute.isRequired ??
    attribute.isProminent ??
    ((attribute.onCard && attribute.type === 'choice') ||
      parametersOf(attribute).some((name) => board.search[name]));
  const further = attributes.filter((attribute) => !isMain(attribute));
  const filterOf = (attribute: Attribute) => (
    <AttributeFilter key={attribute.key} filters={filters} attribute={attribute} />
  );
  const counted =
    total === undefined
      ? t('filters.show')
      : t('filters.showCount', { count: total, number: format.number(total) });

  return (
    <Sheet
      tall
      title={t('filters.title')}
      onClose={() => board.setSheet(undefined)}
      footer={
        <>
          <ActionButton
            kind="secondary"
            label={t('filters.reset')}
            onPress={() => filters.setDraft({ ...withoutFilters(draft), intent: draft.intent })}
          />
          <ActionButton
            grow
            label={faults.length > 0 ? t('filters.fix', { count: faults.length }) : counted}
            disabled={faults.length > 0}
            onPress={() => search && board.setSearch(search)}
          />
        </>
      }
    >
      {!board.scope.subcategory && (
        <Field label={t('filters.category')} hint={scope.subcategory ? undefined : t('filters.narrow')}>
          <CategoryPills wrap search={draft} counts={filters.counts} onChange={filters.setDraft} />
        </Field>
      )}
      {attributes.filter(leads).map(filterOf)}
      <RangeFilter filters={filters} name="price" label={t('filters.price')} unit={format.currencySign} />
      {attributes.filter((attribute) => isMain(attribute) && !leads(attribute)).map(filterOf)}
      <SwitchRow
        label={t('filters.withPhotos')}
        value={draft.withPhotos?.[0] === 'true'}
        onChange={(on) => filters.set({ withPhotos: on ? ['true'] : [] })}
      />
      {showsAll || further.length <= 1 ? (
        further.map(filterOf)
      ) : (
        <TextButton label={t('filters.more', { count: further.length })} onPress={() => setShowsAll(true)} />
      )}
    </Sheet>
  );
}
