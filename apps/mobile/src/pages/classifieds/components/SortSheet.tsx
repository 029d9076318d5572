import { usefulSorts } from '@city-guide/contract/board/sorts';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stacks';

import type { Board } from '../business/useBoard';

export function SortSheet({ board: { search, setSearch, scope, setSheet } }: { board: Board }) {
  const { t } = useTranslation('board');
  return (
    <Sheet title={t('sortBy')} onClose={() => setSheet(undefined)}>
      <Column role="radiogroup" gap="xs">
        {usefulSorts({ ...scope, q: search.q?.[0] }).map((sort) => {
          const chosen = sort === (search.sort?.[0] ?? 'newest');
          return (
            <ListRow
              key={sort}
              role="radio"
              aria-checked={chosen}
              label={t(`sorts.${sort}`)}
              trailing={
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  ink={chosen ? 'link' : 'fieldBorder'}
                />
              }
              onPress={() => setSearch({ ...search, sort: sort === 'newest' ? [] : [sort] })}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
