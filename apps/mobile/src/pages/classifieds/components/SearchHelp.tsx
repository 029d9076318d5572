import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useFormat } from '@/hooks/useCity';
import { space } from '@/theme';

import type { SearchWords } from '../business/useSearchWords';
import type { useSuggestions } from '../business/useSuggestions';
import { RecentSearches } from './RecentSearches';

type Props = { words: SearchWords; suggestions: ReturnType<typeof useSuggestions> };

/** Under the search field while it is in use: recent searches when it is empty, and suggestions after that. */
export function SearchHelp({ words, suggestions }: Props) {
  const { t } = useTranslation('board');
  const format = useFormat();
  if (words.isHelping && words.text === '' && words.recent.length > 0)
    return <RecentSearches recent={words.recent} onPick={words.submit} onClear={words.forgetAll} />;
  if (suggestions.length === 0) return null;
  return (
    <Card style={look.card}>
      <View role="group" aria-label={t('suggestions')}>
        {suggestions.map((suggestion) => (
          <Tappable key={suggestion.query} onPress={() => words.take(suggestion)} style={look.row}>
            <Icon name={suggestion.isRecent ? 'time-outline' : 'search-outline'} size={18} ink="muted" />
            <AppText variant="strong" style={look.label}>
              {suggestion.label}
            </AppText>
            <AppText variant="meta" ink="muted">
              {t('count', { count: suggestion.count, number: format.number(suggestion.count) })}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Card>
  );
}

const look = StyleSheet.create({
  card: { paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  label: { flex: 1 },
});
