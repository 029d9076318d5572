import type { Suggestion } from '@city-guide/contract/board/finding';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { parseSearch, toQuery, withWords } from '@/lib/ads/search';
import { i18n } from '@/lib/i18n';
import { offerUndo } from '@/lib/member/undo';
import { keptValue, useKept } from '@/lib/store/kept-value';

import type { Board } from './useBoard';

const MOST_RECENT = 6;
const TYPING_PAUSE_MS = 300;

const recentSearches = keptValue('member', 'recent-searches');

function remember(words: string) {
  const others = recentSearches.get().filter((each) => each.toLowerCase() !== words.toLowerCase());
  if (words) recentSearches.set([words, ...others].slice(0, MOST_RECENT));
}

/** The search field: it searches while the user types, and follows the route when something else changes that. */
export function useSearchWords({ search, setSearch }: Board) {
  const applied = search.q?.[0] ?? '';
  const [text, setText] = useState(applied);
  /** The route's words as last seen, and those that the field has sent to it since. */
  const [route, setRoute] = useState({ seen: applied, sent: [] as string[] });
  const recent = useKept(recentSearches);
  // Help stays after a blur, which comes before the tap on it, and goes when the search is narrowed some other way.
  const filters = toQuery({ ...search, q: [] });
  const [helpsWith, setHelpsWith] = useState<string>();

  if (route.seen !== applied) {
    const echo = route.sent.indexOf(applied);
    setRoute({ seen: applied, sent: echo < 0 ? [] : route.sent.slice(echo + 1) });
    if (echo < 0) finish(applied);
  }

  function finish(words: string) {
    setText(words);
    setHelpsWith(undefined);
  }

  function apply(words: string) {
    if (words === applied) return;
    setRoute({ ...route, sent: [...route.sent, words] });
    setSearch(withWords(search, words));
  }

  const applyText = useEffectEvent(() => apply(text.trim()));
  useEffect(() => {
    const timer = setTimeout(applyText, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    text,
    recent,
    isHelping: helpsWith === filters,
    startHelping: () => setHelpsWith(filters),
    type(typed: string) {
      setText(typed);
      setHelpsWith(filters);
    },
    submit(words = text.trim()) {
      Keyboard.dismiss();
      finish(words);
      remember(words);
      apply(words);
    },
    /** A suggestion is a whole search, so that its count is that of the list. */
    take({ query }: Suggestion) {
      const suggested = parseSearch(query);
      Keyboard.dismiss();
      finish(suggested.q?.[0] ?? '');
      remember(suggested.q?.[0] ?? '');
      setSearch(suggested);
    },
    rememberApplied: () => remember(applied),
    forgetAll() {
      recentSearches.set([]);
      offerUndo(i18n.t('board:recentCleared'), () => recentSearches.set(recent));
    },
  };
}

export type SearchWords = ReturnType<typeof useSearchWords>;
