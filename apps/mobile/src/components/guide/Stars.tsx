import type { Rating } from '@city-guide/contract/guide/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/lib/i18n';

import { AppText } from '../AppText';
import { Row } from '../Stacks';
import { StarShape } from './StarShape';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export const writeRating = (value: number) =>
  value.toLocaleString(i18n.language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** `fill` runs from 0 to 1. */
export function Star({ fill, size }: { fill: number; size: number }) {
  return (
    <View aria-hidden>
      <StarShape size={size} />
      <View style={[look.fill, { width: size * Math.min(1, Math.max(0, fill)) }]}>
        <View style={{ width: size }}>
          <StarShape size={size} filled />
        </View>
      </View>
    </View>
  );
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t } = useTranslation('discussion');
  return (
    <View accessible role="img" aria-label={t('rated', { value: writeRating(value) })} style={look.stars}>
      {STAR_VALUES.map((star) => (
        <Star key={star} size={size} fill={value - star + 1} />
      ))}
    </View>
  );
}

/** One star, the average and the count, for a card. Nothing is drawn without reviews. */
export function RatingNote({ ratingAvg, ratingCount }: Rating) {
  const { t } = useTranslation('discussion');
  if (ratingCount === 0) return null;
  const value = writeRating(ratingAvg);
  return (
    <Row
      gap="xs"
      role="img"
      aria-label={`${t('rated', { value })}, ${t('reviewCount', { count: ratingCount })}`}
    >
      <Star size={14} fill={1} />
      <AppText variant="badge">{value}</AppText>
      <AppText variant="caption" ink="muted">{`(${ratingCount})`}</AppText>
    </Row>
  );
}

const look = StyleSheet.create({
  fill: { position: 'absolute', overflow: 'hidden' },
  stars: { flexDirection: 'row', gap: 2 },
});
