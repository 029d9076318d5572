import { keyFactsOf } from '@city-guide/contract/board/facts';
import type { WithAttributes } from '@city-guide/contract/board/scope';
import type { AdCard, OwnAd } from '@city-guide/contract/board/views';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePriceText } from '@/hooks/ads/usePriceText';
import { useFormat } from '@/hooks/useCity';
import { statusWord } from '@/lib/ads/status-word';
import type { Hearts } from '@/lib/member/hearts';
import { space, TOUCH_TARGET } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { Column, Row } from '../Stacks';
import { SaveHeart } from './SaveHeart';

type Summary = WithAttributes &
  Pick<OwnAd, 'status' | 'title' | 'price' | 'priceType' | 'previousPrice' | 'thumbUrl'> & {
    intent?: OwnAd['intent'];
    publishedAt: string | number;
  };

/** The narrowest screen, in points of normal text, on which a price fits beside the photo. */
const LEAST_FOR_A_ROW = 240;

/** The inside of a list card, which the form's preview shows too. */
export function AdSummary({ ad }: { ad: Summary }) {
  const { t } = useTranslation(['ad', 'posts', 'catalogue']);
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const price = usePriceText(ad);
  const facts = keyFactsOf(ad, format);
  const { district, sellerType } = ad.attributes;
  const business = sellerType === 'business' && t('business');
  // Larger text does not fit on the photo.
  const isOnPhoto = fontScale <= 1;
  const isStacked = width / fontScale < LEAST_FOR_A_ROW;
  const origin = [!isOnPhoto && business, district, format.recent(ad.publishedAt)];
  const ended = ad.status !== 'active';
  const drop = ad.previousPrice ? format.money(ad.previousPrice - (ad.price ?? 0)) : undefined;

  return (
    <Row gap="md" style={[look.summary, isStacked && look.stacked]}>
      <View style={[look.photo, isStacked ? look.below : look.beside]}>
        <Picture url={ad.thumbUrl} style={[StyleSheet.absoluteFill, ended && look.ended]} />
        {business && isOnPhoto && <Badge label={business} />}
      </View>
      <Column grow={!isStacked} style={look.texts}>
        <Row wrap style={look.priceLine}>
          <AppText variant="price" style={look.price}>
            {price}
          </AppText>
          {ad.intent === 'wanted' && Boolean(ad.price) && (
            <Badge tone="warning" label={t('catalogue:intent.wanted')} />
          )}
          {ended ? (
            <Badge tone="dark" label={t(`posts:status.${statusWord(ad.status, ad)}`)} />
          ) : (
            drop && (
              <Badge tone="success" icon="arrow-down" label={drop} spoken={t('dropped', { amount: drop })} />
            )
          )}
        </Row>
        <AppText variant="strong" numberOfLines={Math.round(2 * fontScale)}>
          {ad.title}
        </AppText>
        {facts !== '' && (
          <AppText variant="caption" ink="muted">
            {facts}
          </AppText>
        )}
        <AppText variant="caption" ink="muted">
          {origin.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

export function AdListCard({ ad, hearts, onOpen }: { ad: AdCard; hearts: Hearts; onOpen?: () => void }) {
  function open() {
    onOpen?.();
    router.push(`/ads/${ad.id}`);
  }
  return (
    <View testID="ad-card">
      <Card inset onPress={open}>
        <AdSummary ad={ad} />
      </Card>
      <SaveHeart bare ad={ad} hearts={hearts} style={look.heart} />
    </View>
  );
}

const look = StyleSheet.create({
  summary: { alignItems: 'stretch' },
  // The price stays on top, beside the heart.
  stacked: { flexDirection: 'column-reverse', padding: space.xs },
  photo: { justifyContent: 'flex-end', padding: 6 },
  beside: { width: '36%', maxWidth: 168, minHeight: 104 },
  below: { height: 160 },
  ended: { opacity: 0.5 },
  texts: { gap: 2, paddingVertical: space.xs, paddingRight: space.xs },
  priceLine: { rowGap: 0, columnGap: 6, paddingRight: TOUCH_TARGET - space.md },
  price: { flexShrink: 1 },
  heart: { position: 'absolute', top: 2, right: 2 },
});
