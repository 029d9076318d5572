import type { AdSlot } from '@city-guide/contract/guide/banners';
import type { BannerPlacement } from '@city-guide/contract/guide/kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openInBrowser } from '@/lib/guide/links';
import { space } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { Column, Row } from '../Stacks';

const ROWS_BEFORE_BANNER = 4;

/** One of the placement's slots, drawn by lot. It sits in the flow of the page, so it covers nothing. */
export function AdBanner({
  slots = [],
  placement,
}: {
  slots: AdSlot[] | undefined;
  placement: BannerPlacement;
}) {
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

/** Marks the one row of a list that the banner follows. */
export const withBannerRow = <Item extends object>(items: Item[]) =>
  items.map((item, index) => ({
    ...item,
    hasBanner: index === Math.min(ROWS_BEFORE_BANNER, items.length) - 1,
  }));

type RowProps = { slots: AdSlot[] | undefined; hasBanner: boolean; children: ReactNode };

export function BannerRow({ slots, hasBanner, children }: RowProps) {
  return (
    <Column gap="md">
      {children}
      {hasBanner && <AdBanner slots={slots} placement="list" />}
    </Column>
  );
}

const look = StyleSheet.create({
  picture: { aspectRatio: 4 },
  caption: { paddingHorizontal: space.xs },
  title: { flex: 1 },
});
