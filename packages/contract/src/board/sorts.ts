import { attributesWithin, type Scope } from './scope';

export const AD_SORTS = [
  'newest',
  'price-asc',
  'price-desc',
  'year-desc',
  'mileage-asc',
  'relevance',
] as const;
export type AdSort = (typeof AD_SORTS)[number];

/** The sorts that mean something here. Any other one gives the newest first. */
export function usefulSorts(scope: Scope & { q?: string | undefined }): AdSort[] {
  const hasVehicles = attributesWithin(scope).some(({ inVehicle }) => inVehicle);
  return AD_SORTS.filter((sort) =>
    sort === 'relevance' ? scope.q : sort === 'year-desc' || sort === 'mileage-asc' ? hasVehicles : true,
  );
}
