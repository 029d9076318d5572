import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/Field';
import { Pill, PillRow } from '@/components/Pill';
import type { Choice } from '@/components/Segments';
import { Column, Pair } from '@/components/Stacks';

import type { FilterDraft } from '../business/useFilterDraft';

type Props = Pick<TextFieldProps, 'unit' | 'inputMode' | 'placeholder'> & {
  filters: FilterDraft;
  name: string;
  label: string;
  hasNoUpper?: boolean;
  /** Exact values that one tap sets both ends to. */
  shortcuts?: Choice<string>[];
};

export function RangeFilter({
  filters: { draft, set, faultOf },
  name,
  label,
  shortcuts,
  hasNoUpper,
  ...input
}: Props) {
  const { t } = useTranslation('board');
  const [min, max] = [`${name}Min`, `${name}Max`];

  const bound = (parameter: string, end: 'from' | 'to' | 'atLeast') => (
    <TextField
      label={t(`filters.${end}`, { label })}
      inputMode="numeric"
      {...input}
      value={draft[parameter]?.[0] ?? ''}
      error={faultOf(parameter)}
      onChangeText={(text) => set({ [parameter]: [text] })}
    />
  );

  if (hasNoUpper) return bound(min, 'atLeast');
  return (
    <Column gap="sm">
      <Pair>
        {bound(min, 'from')}
        {bound(max, 'to')}
      </Pair>
      {shortcuts && (
        <PillRow wrap>
          {shortcuts.map(({ value, label: text }) => {
            const selected = draft[min]?.[0] === value && draft[max]?.[0] === value;
            const ends = selected ? [] : [value];
            return (
              <Pill
                key={value}
                label={text}
                selected={selected}
                onPress={() => set({ [min]: ends, [max]: ends })}
              />
            );
          })}
        </PillRow>
      )}
    </Column>
  );
}
