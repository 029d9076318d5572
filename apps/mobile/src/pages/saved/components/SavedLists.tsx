import type { SavedSearch } from '@city-guide/contract/board/views';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AdListCard } from '@/components/ads/AdListCard';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryList } from '@/components/QueryList';
import { Column, Row } from '@/components/Stacks';
import { useAdHearts } from '@/hooks/ads/useAdHearts';
import { useFormat } from '@/hooks/useCity';
import { parseSearch } from '@/lib/ads/search';
import { describeSearch } from '@/lib/ads/search-chips';
import { pageItems } from '@/lib/api/paging';

import { useGoneAds, useSavedAds, useSavedSearches } from '../business/useSavedThings';
import { GoneAds } from './GoneAds';

const browse = () => router.dismissTo('/classifieds');

export function SavedAds() {
  const { t } = useTranslation('saved');
  const hearts = useAdHearts();
  const gone = useGoneAds();
  return (
    <QueryList
      query={useSavedAds()}
      header={gone.length > 0 && <GoneAds titles={gone} />}
      items={(data) => pageItems(data)}
      renderItem={(ad) => <AdListCard ad={ad} hearts={hearts} />}
      empty={{
        icon: 'heart-outline',
        title: t('noAds'),
        message: t('noAdsHint'),
        action: { label: t('browse'), onPress: browse },
      }}
    />
  );
}

export function SavedSearches() {
  const { t } = useTranslation('saved');
  const format = useFormat();
  const { searches, open, remove } = useSavedSearches();

  function renderSearch(search: SavedSearch) {
    const { name, filters } = describeSearch(parseSearch(search.query), format);
    return (
      <Card inset>
        <Row gap="xs">
          <Column grow style={{ paddingLeft: 4 }}>
            <ListRow
              role="link"
              icon="search-outline"
              label={name}
              detail={filters || undefined}
              trailing={
                <Column>
                  {search.newCount > 0 && (
                    <Badge tone="success" label={t('new', { count: search.newCount })} />
                  )}
                </Column>
              }
              onPress={() => open(search)}
            />
          </Column>
          <IconButton
            bare
            icon="trash-outline"
            ink="muted"
            label={t('delete', { name })}
            onPress={() => remove(search)}
          />
        </Row>
      </Card>
    );
  }

  return (
    <QueryList
      query={searches}
      items={(page) => page.items}
      renderItem={renderSearch}
      empty={{
        icon: 'search-outline',
        title: t('noSearches'),
        message: t('noSearchesHint'),
        action: { label: t('browse'), onPress: browse },
      }}
    />
  );
}
