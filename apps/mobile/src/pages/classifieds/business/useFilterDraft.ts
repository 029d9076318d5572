import { spellingKey } from '@city-guide/contract/board/makes';
import type { City } from '@city-guide/contract/common/city';
import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { parseSearch, toQuery, type Search } from '@/lib/ads/search';
import { useRules } from '@/lib/rules';

import { useAdFacetsQuery } from '../services/classifieds.service';

const asQueryObject = (search: Search) =>
  Object.fromEntries(
    Object.entries(search).map(([name, values = []]) => [name, values.length > 1 ? values : values[0]]),
  );

/** The filter sheet's own copy of the search, read by the server's rules and counted as it changes. */
export function useFilterDraft(applied: Search, city: City) {
  const { adFiltersSchema, fieldFaultsOf, filtersToQuery } = useRules();
  const [draft, setDraft] = useState(applied);
  const [schema] = useState(() => adFiltersSchema(city));

  const reading = schema.safeParse(asQueryObject(draft));
  const search = reading.success ? parseSearch(filtersToQuery(reading.data)) : undefined;
  const query = search && toQuery({ ...search, sort: [] });
  const settledQuery = useDebounced(query, 150);
  const facets = useAdFacetsQuery(settledQuery ?? '', {
    skip: settledQuery === undefined,
    refetchOnMountOrArgChange: 30,
  });

  // "20" on the way to "2018" is no mistake, so faults wait for a pause in the typing.
  const paused = useDebounced(draft, 700) === draft;
  const faults = reading.error && paused ? fieldFaultsOf(reading.error) : [];

  /** A model goes when its make does. */
  function set(changes: Search) {
    const makes = changes.make?.map(spellingKey);
    const hasItsMake = (ticked: string) =>
      facets.data?.models?.some(
        ({ make, model }) => spellingKey(model) === spellingKey(ticked) && makes?.includes(spellingKey(make)),
      );
    const losesMake = makes && makes.length < (draft.make?.length ?? 0);
    setDraft({ ...draft, ...(losesMake && { model: draft.model?.filter(hasItsMake) }), ...changes });
  }

  return {
    draft,
    setDraft,
    set,
    /** Undefined while a field cannot be read. */
    search,
    faults,
    faultOf: (name: string) => faults.find(({ path }) => path === name)?.message,
    /** The last counts stay while newer ones load, so that the sheet does not jump. */
    counts: facets.isError ? undefined : facets.data,
    total: query === settledQuery ? facets.currentData?.total : undefined,
  };
}

export type FilterDraft = ReturnType<typeof useFilterDraft>;
