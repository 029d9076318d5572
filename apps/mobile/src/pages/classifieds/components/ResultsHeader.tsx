import { AD_SORTS } from '@city-guide/contract/board/sorts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Pill, PillRow } from '@/components/Pill';
import { Column, Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { scopeLabel } from '@/lib/ads/search-chips';
import { space } from '@/theme';

import type { Board } from '../business/useBoard';
import { useSaveSearch } from '../business/useSaveSearch';

export function ResultsHeader({ board }: { board: Board }) {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const { search, setSearch, chips } = board;
  const { total, correctedQuery, meant } = board.firstPage ?? {};
  const saving = useSaveSearch(search);
  const sort = t(`sorts.${AD_SORTS.find((each) => each === search.sort?.[0]) ?? 'newest'}`);

  return (
    <Column style={look.header}>
      {(chips.length > 0 || meant) && (
        <PillRow>
          {chips.map(({ key, label, without }) => (
            <Chip key={key} label={label} onRemove={() => setSearch(without)} />
          ))}
          {meant && (
            <Pill
              role="button"
              icon="options-outline"
              label={t('filters.of', { scope: scopeLabel(meant) ?? '' })}
              onPress={() => board.setSheet('filters')}
            />
          )}
          {chips.length > 0 && (
            <TextButton ink="text" label={t('common:clearAll')} onPress={board.clearChips} />
          )}
        </PillRow>
      )}
      {correctedQuery && <Callout tone="success" message={t('corrected', { query: correctedQuery })} />}
      <Row spread wrap style={look.tight}>
        <Row gap="xs" wrap style={look.tight}>
          {total !== undefined && (
            <AppText role="status" variant="meta" ink="muted">
              {t('count', { count: total, number: format.number(total) })} ·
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
        <Row gap="md" wrap style={look.tight}>
          {!search.intent && (
            <TextButton
              label={t('toWanted')}
              aria-label={t('wanted')}
              onPress={() => setSearch({ ...search, intent: ['wanted'] })}
            />
          )}
          {saving && <TextButton {...saving} />}
        </Row>
      </Row>
    </Column>
  );
}

const look = StyleSheet.create({
  header: { marginBottom: -space.md },
  tight: { rowGap: 0, flexShrink: 1 },
  sort: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
