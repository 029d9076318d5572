import type { Page } from '@city-guide/contract/common/paging';
import type { EventListing } from '@city-guide/contract/guide/events';
import type { EventKind } from '@city-guide/contract/guide/kinds';
import { useState } from 'react';

import { useCityClock } from '@/hooks/useCityClock';
import { pageItems } from '@/lib/api/paging';

import { useProgrammeInfiniteQuery } from '../services/programme.service';

/** The server lists events venue by venue, so a group starts wherever the venue changes. */
export const groupedByVenue = (data: { pages: Page<EventListing>[] }) =>
  pageItems(data).map((event, index, events) => ({
    ...event,
    opensVenue: event.venueId !== events[index - 1]?.venueId,
  }));

export function useProgramme() {
  const { today } = useCityClock();
  const [chosenDate, setDate] = useState<string>();
  const [category, setCategory] = useState<EventKind>();
  const date = chosenDate && today && chosenDate > today ? chosenDate : today;
  return {
    query: useProgrammeInfiniteQuery({ date, category }),
    today,
    date,
    setDate,
    category,
    setCategory,
  };
}
