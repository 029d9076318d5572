import { useRoute } from 'expo-router';

/**
 * The route's parameters, decoded once. `useLocalSearchParams` decodes them a second time, which changes a
 * provider's id that holds a percent sign.
 */
export const useRouteParams = <Params extends object>() => (useRoute().params ?? {}) as Params;
