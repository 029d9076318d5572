import { pagesOf } from './saved-cache';

type Row = Record<string, unknown>;
type Entry = { endpointName?: string; originalArgs?: unknown; data?: unknown };

type List = {
  name: string;
  /** Where its rows are, if not under `items`. */
  field?: string;
  /** It holds only what is active. */
  isPublic?: true;
};

/** For each read of one thing, the lists that show things of its kind. */
const LISTS_OF: Partial<Record<string, List[]>> = {
  ad: [{ name: 'ads', isPublic: true }, { name: 'similarAds', isPublic: true }, { name: 'savedAds' }],
  jobPost: [{ name: 'jobCards', isPublic: true }],
  organisation: [{ name: 'places' }, { name: 'favouritePlaces' }],
  story: [{ name: 'stories' }, { name: 'frontPage', field: 'news' }],
  cityEvent: [{ name: 'programme' }, { name: 'frontPage', field: 'events' }],
  photoReport: [{ name: 'photoReports' }],
};

function updatePage(page: Row, { field = 'items', isPublic }: List, id: unknown, thing: Row | undefined) {
  const rows: Row[] = Array.isArray(page[field]) ? page[field] : [];
  const row = rows.find((each) => each.id === id);
  if (!row) return;
  if (!thing || (isPublic && thing.status !== 'active')) {
    rows.splice(rows.indexOf(row), 1);
    if (typeof page.total === 'number') page.total--;
    return;
  }
  // A row's lists, such as an event's sessions, are its own selection of the thing's.
  for (const [key, value] of Object.entries(thing))
    if (key in row && (value === null || typeof value !== 'object')) row[key] = value;
}

/** Brings a thing's rows in the saved lists into line with a read of it, which has no data if the thing is gone. */
export function tellLists(
  entries: Record<string, Entry | undefined>,
  { endpointName = '', originalArgs, data }: Entry,
) {
  const id: unknown = typeof originalArgs === 'string' ? originalArgs : Object(originalArgs).id;
  for (const list of LISTS_OF[endpointName] ?? []) {
    for (const key of Object.keys(entries).filter((each) => each.startsWith(`${list.name}(`)))
      for (const page of pagesOf(entries[key]?.data))
        updatePage(Object(page), list, id, data ? Object(data) : undefined);
  }
}
