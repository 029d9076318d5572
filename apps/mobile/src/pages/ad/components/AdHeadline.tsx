import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PhotoCarousel } from '@/components/gallery/PhotoCarousel';
import { Column } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { scopePath } from '@/lib/ads/search-chips';
import { space } from '@/theme';

import type { AdOutline } from '../types/ad.types';

export function AdHeadline({ ad }: { ad: AdOutline }) {
  const { t } = useTranslation(['ad', 'catalogue']);
  const format = useFormat();
  const urls = 'photoUrls' in ad ? ad.photoUrls : [ad.thumbUrl ?? []].flat();
  return (
    <Card style={look.card}>
      {urls.length > 0 && <PhotoCarousel urls={urls} thumbUrl={ad.thumbUrl} />}
      <Column gap="xs" style={look.texts}>
        <Heading variant="title" aria-level={1} selectable>
          {ad.title || t('untitled')}
        </Heading>
        <AppText variant="meta" ink="muted">
          {[
            ad.intent === 'wanted' && t('catalogue:intent.wanted'),
            scopePath(ad),
            format.recent(ad.publishedAt ?? ad.createdAt),
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
    </Card>
  );
}

const look = StyleSheet.create({ card: { padding: space.md }, texts: { padding: space.xs } });
