import { router } from 'expo-router';

import type { EmptyStateProps } from '@/components/EmptyState';
import { withScope } from '@/lib/ads/search';
import { i18n } from '@/lib/i18n';
import { asMember } from '@/lib/member/as-member';

import type { Board } from './useBoard';

const t = i18n.getFixedT(null, 'board');

export const startPosting = () => asMember(() => router.push('/post'));

/** What an empty result says, with the likeliest way to find something. */
export function emptyBoard({ search, setSearch, chips, scope }: Board): EmptyStateProps {
  const noMatch = { icon: 'search-outline', title: t('empty.title') } as const;
  const last = chips.at(-1);
  if (last) {
    const action = { label: i18n.t('remove', { name: last.label }), onPress: () => setSearch(last.without) };
    return { ...noMatch, message: t('empty.loosen'), action };
  }
  if (!search.q) return { icon: 'pricetags-outline', title: t('empty.none'), message: t('empty.beFirst') };
  const everywhere = { label: t('empty.everywhere'), onPress: () => setSearch(withScope(search, {})) };
  return { ...noMatch, message: t('empty.words'), action: scope.category ? everywhere : undefined };
}
