import { router, useLocalSearchParams } from 'expo-router';

/** The chosen segment of a screen, held in the route's `tab` so that a link can name it. */
export function useRouteTab<Tab extends string>(tabs: readonly [Tab, ...Tab[]]) {
  const params = useLocalSearchParams<{ tab?: string }>();
  return [
    tabs.find((tab) => tab === params.tab) ?? tabs[0],
    (tab: Tab) => router.setParams({ tab }),
  ] as const;
}
