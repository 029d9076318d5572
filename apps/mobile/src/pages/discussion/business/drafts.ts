import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { defineKept } from '@/lib/store/kept-value';

type Draft = { text: string; rating?: number };

const drafts = defineKept<Record<string, Draft | undefined>>('member', 'post-drafts', {});

export const readDraft = (key: string) => drafts.get()[key];

function writeDraft(key: string, draft?: Draft) {
  const { [key]: _previous, ...others } = drafts.get();
  drafts.set(draft ? { ...others, [key]: draft } : others);
}

/** Keeps what is typed in a form on the device, until the returned function says that it was sent. */
export function useDraftKeeping<Values extends Draft>(key: string, subscribe: UseFormSubscribe<Values>) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values: { text, rating } }) => name && writeDraft(key, { text, rating }),
      }),
    [key, subscribe],
  );
  return () => writeDraft(key);
}
