import { router } from 'expo-router';

import type { EmptyStateProps } from '@/components/EmptyState';
import { parseSearch, withScope } from '@/lib/ads/search';
import type { CityFormat } from '@/lib/city-format';
import { i18n } from '@/lib/i18n';
import { asMember } from '@/lib/member/as-member';

import type { Board } from './useBoard';

const t = i18n.getFixedT(null, 'board');

export const startPosting = () => asMember(() => router.push('/post'));

/** What an empty result says, with the likeliest way to find something. */
export function emptyBoard(
  { search, setSearch, chips, scope, firstPage }: Board,
  format: CityFormat,
): EmptyStateProps {
  const noMatch = { icon: 'search-outline', title: t('empty.title') } as const;
  const { wider } = firstPage ?? {};
  if (wider) {
    const { words, filter, query, count } = wider;
    const dropped = chips.filter(({ key }) => key.split('=')[0] === filter).map(({ label }) => label);
    const name = t('chips.words', { query: words ?? dropped.join(', ') });
    return {
      ...noMatch,
      message: filter === 'category' ? t('empty.elsewhere') : t('empty.without', { name }),
      action: {
        label: t('filters.showCount', { count, number: format.number(count) }),
        onPress: () => setSearch(parseSearch(query)),
      },
    };
  }
  const last = chips.at(-1);
  if (last) {
    const action = { label: i18n.t('remove', { name: last.label }), onPress: () => setSearch(last.without) };
    return { ...noMatch, message: t('empty.loosen'), action };
  }
  if (!search.q) return { icon: 'pricetags-outline', title: t('empty.none'), message: t('empty.beFirst') };
  const everywhere = { label: t('empty.everywhere'), onPress: () => setSearch(withScope(search, {})) };
  return { ...noMatch, message: t('empty.words'), action: scope.category ? everywhere : undefined };
}
