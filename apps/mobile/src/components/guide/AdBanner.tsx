import type { AdSlot } from '@city-guide/contract/guide/banners';
import type { BannerPlacement } from '@city-guide/contract/guide/kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdSlotsQuery } from '@/lib/guide/guide.service';
import { openInBrowser } from '@/lib/guide/links';
import { space } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { Column, Row } from '../Stacks';

const REFRESH_AFTER_SECONDS = 15 * 60;
const ROWS_BEFORE_BANNER = 4;

/** One of the placement's slots, drawn by lot. It sits in the flow of the page, so it covers nothing. */
export function SlotBanner({ slots, placement }: { slots: AdSlot[]; placement: BannerPlacement }) {
  const { t } = useTranslation('guide');
  const [lot] = useState(Math.random);
  const fitting = slots.filter((slot) => slot.placement === placement);
  const slot = fitting[Math.floor(lot * fitting.length)];
  if (!slot) return null;
  return (
    <Card inset onPress={() => openInBrowser(slot.targetUrl)}>
      <Picture url={slot.imageUrl} style={look.picture} />
      <Row style={look.caption}>
        <Badge label={t('banner.mark')} />
        <AppText variant="meta" ink="muted" style={look.title}>
          {slot.title ?? t('banner.untitled')}
        </AppText>
      </Row>
    </Card>
  );
}

export function AdBanner({ placement }: { placement: BannerPlacement }) {
  const { data } = useAdSlotsQuery(undefined, { refetchOnMountOrArgChange: REFRESH_AFTER_SECONDS });
  return <SlotBanner slots={data?.items ?? []} placement={placement} />;
}

/** Marks the one row of a list that the banner follows. */
export const withBannerRow = <Item extends object>(items: Item[]) =>
  items.map((item, index) => ({
    ...item,
    hasBanner: index === Math.min(ROWS_BEFORE_BANNER, items.length) - 1,
  }));

export function BannerRow({ hasBanner, children }: { hasBanner: boolean; children: ReactNode }) {
  return (
    <Column gap="md">
      {children}
      {hasBanner && <AdBanner placement="list" />}
    </Column>
  );
}

const look = StyleSheet.create({
  picture: { aspectRatio: 4 },
  caption: { paddingHorizontal: space.xs },
  title: { flex: 1 },
});
