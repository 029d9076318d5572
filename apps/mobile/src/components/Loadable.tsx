import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness, type QueryResult } from '@/hooks/useFreshness';
import { isOutage, toFailure } from '@/lib/failure';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** An outage keeps saved data on screen, and a refusal hides it. */
export const shownData = <Data,>({ error, currentData }: QueryResult<Data>) =>
  error && !isOutage(error) ? undefined : currentData;

/** A query's data, kept fresh while its screen is in front. */
export function useShownData<Data>(query: QueryResult<Data>, maxAgeMs?: number) {
  useFreshness(query, { visible: useIsFocused(), maxAgeMs });
  return shownData(query);
}

/** The same as a component of its own, so that a change of focus does not draw its parent again. */
export function KeepFresh({ query, maxAgeMs }: { query: QueryResult<unknown>; maxAgeMs?: number }) {
  useShownData(query, maxAgeMs);
  return null;
}

/** What stands in for missing data: a skeleton, or the failure, with Retry where that may help. */
export function NotLoaded({ query, skeleton }: { query: QueryResult<unknown>; skeleton?: ReactNode }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) return skeleton ?? <Skeleton />;
  const { status, message } = toFailure(query.error);
  if (status === 404)
    return <EmptyState icon="eye-off-outline" title={t('failure.gone')} message={message} />;
  if (status === 403)
    return <EmptyState icon="lock-closed-outline" title={t('failure.closed')} message={message} />;
  return (
    <EmptyState
      icon={status === 429 ? 'hourglass-outline' : 'cloud-offline-outline'}
      title={t(status === 429 ? 'failure.limit' : 'failure.title')}
      message={message}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  );
}

type Props<Data> = {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  maxAgeMs?: number;
};

export function Loadable<Data>({ query, children, skeleton, maxAgeMs }: Props<Data>) {
  const data = useShownData(query, maxAgeMs);
  return data === undefined ? <NotLoaded query={query} skeleton={skeleton} /> : children(data);
}
