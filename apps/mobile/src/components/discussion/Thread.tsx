import { MINUTE } from '@city-guide/contract/common/durations';
import { useTranslation } from 'react-i18next';

import type { Discussion } from '@/hooks/discussion/discussion.types';
import { pageItems } from '@/lib/api/paging';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Loadable } from '../Loadable';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stacks';
import { PostEntry } from './PostEntry';

/** Members write at any time, so a thread goes stale sooner than the provider's content. */
const MAX_AGE_MS = MINUTE;

type Props = { discussion: Discussion; emptyText: string };

export function Thread({ discussion: { query, actions }, emptyText }: Props) {
  const { t } = useTranslation('discussion');
  return (
    <Loadable query={query} maxAgeMs={MAX_AGE_MS} skeleton={<Skeleton rows={1} />}>
      {(data) =>
        pageItems(data).length === 0 ? (
          <AppText ink="muted">{emptyText}</AppText>
        ) : (
          <>
            <Column role="list" gap="md">
              {pageItems(data).map((post) => (
                <PostEntry key={post.id} post={post} actions={actions} />
              ))}
            </Column>
            {query.hasNextPage && (
              <ActionButton
                small
                kind="secondary"
                label={t('showMore')}
                busy={query.isFetching}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </Loadable>
  );
}
