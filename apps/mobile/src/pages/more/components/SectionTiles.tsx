import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stacks';
import { asMember } from '@/lib/member/as-member';
import { radius, space } from '@/theme';

const LEAST_FOR_TWO = 340;

const TILES = {
  guide: [
    { name: 'news', icon: 'newspaper-outline', href: '/news' },
    { name: 'jobs', icon: 'briefcase-outline', href: '/jobs' },
    { name: 'promotions', icon: 'pricetags-outline', href: '/promotions' },
    { name: 'leisure', icon: 'leaf-outline', href: '/leisure' },
    { name: 'photoReports', icon: 'images-outline', href: '/photo-reports' },
    { name: 'weather', icon: 'partly-sunny-outline', href: '/weather' },
    { name: 'emergency', icon: 'medkit-outline', href: '/emergency' },
  ],
  own: [
    { name: 'myAds', icon: 'pricetag-outline', href: '/my-ads' },
    { name: 'favourites', icon: 'heart-outline', href: '/saved?tab=places' },
    { name: 'myTickets', icon: 'ticket-outline', href: '/my-tickets' },
    { name: 'myReviews', icon: 'star-outline', href: '/my-reviews' },
    { name: 'myPosts', icon: 'document-text-outline', href: '/my-posts' },
    { name: 'inbox', icon: 'notifications-outline', href: '/inbox' },
  ],
} as const;

export function SectionTiles({ group }: { group: keyof typeof TILES }) {
  const { t } = useTranslation('account');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Column gap="sm">
      <Heading>{t(`groups.${group}`)}</Heading>
      <Row wrap style={look.grid}>
        {TILES[group].map(({ name, icon, href }) => (
          <Card
            key={name}
            style={[look.tile, width / fontScale < LEAST_FOR_TWO && look.alone]}
            onPress={() => (group === 'own' ? asMember(() => router.push(href)) : router.push(href))}
          >
            <IconTile name={icon} />
            <AppText variant="strong" style={look.label}>
              {t(`links.${name}`)}
            </AppText>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

const look = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    // A browser does not tell its text size, but keeps a tile as wide as its longest word.
    minWidth: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.listCard,
  },
  alone: { flexBasis: '100%' },
  label: { flex: 1 },
});
