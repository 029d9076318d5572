import type { Page } from '@city-guide/contract/common/paging';
import type { EventListing } from '@city-guide/contract/guide/events';
import { EVENT_CATEGORIES, type EventKind } from '@city-guide/contract/guide/kinds';
import { router } from 'expo-router';

import { useCityClock } from '@/hooks/useCityClock';
import { useRouteParams } from '@/hooks/useRouteParams';
import { pageItems } from '@/lib/api/paging';

import { useProgrammeInfiniteQuery } from '../services/programme.service';

/** The server lists events venue by venue, so a group starts wherever the venue changes. */
export const groupedByVenue = (data: { pages: Page<EventListing>[] }) =>
  pageItems(data).map((event, index, events) => ({
    ...event,
    opensVenue: event.venueId !== events[index - 1]?.venueId,
  }));

/** The day and the category are held in the address, so that a link can name them. */
export function useProgramme() {
  const { today } = useCityClock();
  const params = useRouteParams<{ date?: string; category?: string }>();
  const category = EVENT_CATEGORIES.find((kind) => kind === params.category);
  // An invalid date has no JSON.
  const chosenDate: string | undefined = new Date(String(params.date)).toJSON()?.slice(0, 10);
  const date = chosenDate && today && chosenDate > today ? chosenDate : today;
  return {
    query: useProgrammeInfiniteQuery({ date, category }),
    today,
    date,
    setDate: (day: string) => router.setParams({ date: day }),
    category,
    setCategory: (kind: EventKind | undefined) => router.setParams({ category: kind }),
  };
}
