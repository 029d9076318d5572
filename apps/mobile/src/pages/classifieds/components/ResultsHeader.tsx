import { AD_SORTS } from '@city-guide/contract/board/sorts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PillRow } from '@/components/Pill';
import { Column, Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { space } from '@/theme';

import { withoutFilters, type Board } from '../business/useBoard';
import { useSaveSearch } from '../business/useSaveSearch';

export function ResultsHeader({ board }: { board: Board }) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const { search, setSearch, chips, counts, correctedQuery } = board;
  const saving = useSaveSearch(search);
  const sort = t(`sorts.${AD_SORTS.find((each) => each === search.sort?.[0]) ?? 'newest'}`);

  return (
    <Column style={look.header}>
      {chips.length > 0 && (
        <PillRow>
          {chips.map(({ key, label, without }) => (
            <Chip key={key} label={label} onRemove={() => setSearch(without)} />
          ))}
          <TextButton
            ink="text"
            label={t('common:clearAll')}
            onPress={() => setSearch(withoutFilters(search))}
          />
        </PillRow>
      )}
      {correctedQuery && <Callout tone="success" message={t('corrected', { query: correctedQuery })} />}
      <Row spread wrap style={look.tight}>
        <Row gap="xs" wrap style={look.tight}>
          {counts && (
            <AppText role="status" variant="meta" ink="muted">
              {t('count', { count: counts.total, number: format.number(counts.total) })} ·
            </AppText>
          )}
          <Tappable
            aria-label={t('sortedBy', { sort })}
            onPress={() => board.setSheet('sort')}
            style={look.sort}
          >
            <AppText variant="label">{sort}</AppText>
            <Icon name="caret-down" size={12} />
          </Tappable>
        </Row>
        {saving && <TextButton {...saving} />}
      </Row>
    </Column>
  );
}

const look = StyleSheet.create({
  header: { marginBottom: -space.md },
  tight: { rowGap: 0, flexShrink: 1 },
  sort: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
