import type { Rating } from '@city-guide/contract/guide/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/theme';

import { AppText } from '../AppText';
import { Row } from '../Stacks';

export const STAR_VALUES = [1, 2, 3, 4, 5];

const STAR_PATH = 'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.6 6.6-.9z';

export const writeRating = (value: number) => value.toFixed(1);

function StarShape({ size, filled }: { size: number; filled?: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={look.shape}>
      <Path
        d={STAR_PATH}
        fill={filled ? palette.link : 'none'}
        stroke={palette.link}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** `fill` runs from 0 to 1. */
export function Star({ fill, size }: { fill: number; size: number }) {
  return (
    <View aria-hidden>
      <StarShape size={size} />
      <View style={[look.fill, { width: size * Math.min(1, Math.max(0, fill)) }]}>
        <StarShape size={size} filled />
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
  shape: { flexShrink: 0 },
  fill: { position: 'absolute', overflow: 'hidden' },
  stars: { flexDirection: 'row', gap: 2 },
});
