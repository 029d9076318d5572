import { foldText } from '@city-guide/contract/common/fold';
import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { toQuery } from '@/lib/ads/search';

import { useAdFacetsQuery, useAdSuggestionsQuery } from '../services/classifieds.service';
import type { SearchWords } from './useSearchWords';

const SHOWN = 5;

/** Whether the longer text is the shorter one typed on, by at most one more word. */
const isTypedOn = (shorter: string, longer: string) =>
  longer.startsWith(shorter) && longer.slice(shorter.length).split(/\s+/).length <= 2;

/** What to offer while a buyer types: the latest recent search that starts so, and what the server suggests. */
export function useSuggestions({ text, recent, isHelping }: SearchWords) {
  const typed = useDebounced(text.trim(), 120);
  const skip = !isHelping || typed === '' || text === '';
  const suggested = useAdSuggestionsQuery(typed, { skip });
  // The last ones stay while newer ones load, so that the list does not jump at each key, but not under other words.
  const [answered, setAnswered] = useState(typed);
  if (suggested.currentData && answered !== typed) setAnswered(typed);
  const stillFits = !suggested.isError && (isTypedOn(answered, typed) || isTypedOn(typed, answered));
  const earlier = recent.find(
    (words) => foldText(words).startsWith(foldText(typed)) && words.length > typed.length,
  );
  const query = toQuery({ q: [earlier ?? ''] });
  const count = useAdFacetsQuery(query, { skip: skip || !earlier, refetchOnMountOrArgChange: true })
    .currentData?.total;
  if (skip) return [];
  return [
    ...(earlier && count ? [{ label: earlier, query, count, isRecent: true }] : []),
    ...((stillFits ? suggested.data?.items : undefined) ?? []).map((item) => ({
      ...item,
      isRecent: false,
    })),
  ].slice(0, SHOWN);
}
