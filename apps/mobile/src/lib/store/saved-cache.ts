import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistedState } from 'redux-persist';

import { isRefusal } from '../failure';
import { storedSchema } from './stored';

type Entry = { data?: unknown; error?: unknown; fulfilledTimeStamp?: number; status: QueryStatus };
type Entries = Record<string, Entry | undefined>;

/** Raise it when a reply changes shape: an older cache is then dropped. Drafts are stored apart. */
export const CACHE_VERSION = 1;

// Android reads at most about 2 MB in a row, and a character may take three bytes once escaped and encoded.
const MOST_CHARACTERS = 600_000;
const MOST_PAGES = 3;

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

export const pagesOf = (data: unknown) => (isPaged(data) ? data.pages : [data]);

export const firstPages = (data: unknown) =>
  isPaged(data) && data.pages.length > MOST_PAGES
    ? { pages: data.pages.slice(0, MOST_PAGES), pageParams: data.pageParams.slice(0, MOST_PAGES) }
    : data;

/** The newest answers that fit. Each is stored as fulfilled, so that a restart during a refresh keeps it. */
export function entriesWorthSaving(entries: Entries): Entries {
  const newestFirst = Object.entries(entries).sort(
    ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const saved: Entries = {};
  let room = MOST_CHARACTERS;
  for (const [key, entry] of newestFirst) {
    if (entry?.data === undefined || isRefusal(entry.error)) continue;
    const settled = {
      ...entry,
      data: firstPages(entry.data),
      error: undefined,
      status: QueryStatus.fulfilled,
    };
    const size = key.length + JSON.stringify(settled).length;
    if (size > room) continue;
    room -= size;
    saved[key] = settled;
  }
  return saved;
}

export const capCache = createTransform(entriesWorthSaving, null, { whitelist: ['queries'] });

/** Opens a stored cache of this version, without the tags of entries that were not saved. */
export async function openCache(stored: PersistedState) {
  if (stored?._persist?.version !== CACHE_VERSION) return undefined;
  const { queries, provided } = storedSchema.cache.parse(stored);
  const keys = Object.entries(provided.keys).filter(([key]) => queries[key]);
  const tags: Record<string, Record<string, string[]>> = {};
  for (const [key, own] of keys) {
    for (const { type, id = '__internal_without_id' } of own) ((tags[type] ??= {})[id] ??= []).push(key);
  }
  return { _persist: stored._persist, queries, provided: { keys: Object.fromEntries(keys), tags } };
}
