import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness, type QueryResult } from '@/hooks/useFreshness';
import { isRefusal, isWorthRetrying, toFailure, type Failure } from '@/lib/failure';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export const shownData = <Data,>({ error, currentData }: QueryResult<Data>) =>
  isRefusal(error) ? undefined : currentData;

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

function headingOf({ status }: Failure) {
  if (status === 404) return ['eye-off-outline', 'failure.gone'] as const;
  if (status === 403) return ['lock-closed-outline', 'failure.closed'] as const;
  if (status === 429) return ['hourglass-outline', 'failure.limit'] as const;
  return ['cloud-offline-outline', 'failure.title'] as const;
}

type NotLoadedProps = { query: QueryResult<unknown> & { isWaitingToOpen?: boolean }; skeleton?: ReactNode };

/** What stands in for missing data or a form: a skeleton, or the failure, with Retry where that may help. */
export function NotLoaded({ query, skeleton }: NotLoadedProps) {
  const { t } = useTranslation();
  const retry = { label: t('retry'), busy: query.isFetching, onPress: () => query.refetch() };
  if (query.isWaitingToOpen)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('unsent.waiting.title')}
        message={t('unsent.waiting.message')}
        action={retry}
      />
    );
  if (!query.error || query.isFetching) return skeleton ?? <Skeleton />;
  const failure = toFailure(query.error);
  const [icon, title] = headingOf(failure);
  return (
    <EmptyState
      icon={icon}
      title={t(title)}
      message={failure.message}
      action={isWorthRetrying(failure) ? retry : undefined}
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
