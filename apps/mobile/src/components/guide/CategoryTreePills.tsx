import type { DirectoryCategory } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';

import { Pill, PillRow } from '../Pill';

type Props = {
  categories: DirectoryCategory[];
  value: string | undefined;
  onChange: (category: string | undefined) => void;
};

/** One level of the directory's category tree, with a way back up. */
export function CategoryTreePills({ categories, value, onChange }: Props) {
  const { t } = useTranslation('directory');
  const byId = (id?: string | null) => categories.find((category) => category.id === id);
  const childrenOf = (id?: string) => categories.filter(({ parentId }) => parentId === (id ?? null));
  const branch = value && childrenOf(value).length > 0 ? byId(value) : byId(byId(value)?.parentId);
  const above = byId(branch?.parentId);

  return (
    <PillRow key={branch?.id}>
      {branch && (
        <Pill
          role="button"
          icon="chevron-back"
          label={above?.name ?? t('up')}
          onPress={() => onChange(above?.id)}
        />
      )}
      <Pill
        label={branch?.name ?? t('all')}
        selected={value === branch?.id}
        onPress={() => onChange(branch?.id)}
      />
      {childrenOf(branch?.id).map(({ id, name }) => (
        <Pill key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
      ))}
    </PillRow>
  );
}
