import type { LeisureCollection } from '@city-guide/contract/guide/directory';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/AppText';
import { PictureCard } from '@/components/guide/PictureCard';
import { Shelf, SHELF_CARD_WIDTH } from '@/components/guide/Shelf';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stacks';
import { pageItems } from '@/lib/api/paging';
import { showPlace } from '@/lib/guide/links';

import { useLeisure } from '../business/useLeisure';

function CollectionShelf({ collection }: { collection: LeisureCollection }) {
  return (
    <Column gap="sm">
      <Heading>{collection.title}</Heading>
      <Shelf key={collection.id}>
        {collection.organisations.map(({ id, name, address, imageUrl }) => (
          <PictureCard
            key={id}
            upright
            url={imageUrl}
            icon="storefront-outline"
            title={name}
            detail={address}
            onPress={() => showPlace(id)}
            style={{ width: SHELF_CARD_WIDTH }}
          />
        ))}
      </Shelf>
    </Column>
  );
}

export function LeisureView() {
  const { t } = useTranslation('guide');
  const browse = { label: t('leisure.browse'), onPress: () => router.navigate('/directory') };
  return (
    <Screen back="/more" title={t('leisure.title')}>
      <QueryList
        query={useLeisure()}
        items={(data) => pageItems(data).filter(({ organisations }) => organisations.length > 0)}
        renderItem={(collection) => <CollectionShelf collection={collection} />}
        empty={{ icon: 'leaf-outline', title: t('leisure.empty'), action: browse }}
      />
    </Screen>
  );
}
