import { useEffect, useEffectEvent, useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { keptValue, useKept } from '@/lib/store/kept-value';

import type { Board } from './useBoard';

const MOST_RECENT = 6;

const recentSearches = keptValue('member', 'recent-searches');

function remember(words: string) {
  const others = recentSearches.get().filter((each) => each.toLowerCase() !== words.toLowerCase());
  if (words) recentSearches.set([words, ...others].slice(0, MOST_RECENT));
}

/** The search field: it searches while the user types, and follows the route when that changes. */
export function useSearchWords({ search, setSearch, query }: Board) {
  const applied = search.q?.[0] ?? '';
  const [text, setText] = useState(applied);
  const [followed, setFollowed] = useState(applied);
  const [focusedAt, setFocusedAt] = useState<string>();
  const recent = useKept(recentSearches);

  if (followed !== applied) {
    setFollowed(applied);
    setText(applied);
  }

  function apply(words: string) {
    if (words === applied) return;
    const sort = search.sort?.filter((each) => words || each !== 'relevance');
    setSearch({ ...search, q: words ? [words] : [], sort });
  }

  const settled = useDebounced(text, 300);
  const applySettled = useEffectEvent(() => apply(text.trim()));
  useEffect(() => applySettled(), [settled]);

  function submit(words = text.trim()) {
    setText(words);
    setFocusedAt(undefined);
    remember(words);
    apply(words);
  }

  return {
    text,
    setText,
    submit,
    // They stay after a blur, which comes before the tap on one of them, and go with the next search.
    recent: text === '' && focusedAt === query ? recent : [],
    showRecent: () => setFocusedAt(query),
    rememberApplied: () => remember(applied),
    forgetAll: () => recentSearches.set([]),
  };
}
