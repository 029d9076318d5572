import type { NumberSet } from '@/lib/store/stored';

/** The server writes its present numbers into the page, so they are never another city's. */
export const bundledNumbers: NumberSet & { isSample: boolean } = {
  numbers: JSON.parse(
    document.querySelector<HTMLMetaElement>('meta[name=emergency-numbers]')?.content ?? '[]',
  ),
  takenAt: performance.timeOrigin,
  isSample: false,
};
