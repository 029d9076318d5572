import type { Fact as AdFact } from '@city-guide/contract/board/facts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import type { IconName } from '@/components/Icon';
import { palette, space } from '@/theme';

type Props = { facts: AdFact[] };

export function KeyFacts({ facts }: Props) {
  const { fontScale } = useWindowDimensions();
  if (facts.length === 0) return null;
  return (
    <Card style={look.grid}>
      {facts.map(({ attribute, label, text }) => (
        <View key={attribute.key} style={[look.cell, { minWidth: 140 * fontScale }]}>
          <Fact icon={attribute.icon as IconName} label={label} value={text} />
        </View>
      ))}
    </Card>
  );
}

export function OtherFacts({ facts }: Props) {
  const { t } = useTranslation('ad');
  if (facts.length === 0) return null;
  return (
    <Card title={t('details')}>
      {facts.map(({ attribute, label, text }) => (
        <View key={attribute.key} style={look.row}>
          <AppText ink="muted" style={look.words}>
            {label}
          </AppText>
          <AppText variant="strong" style={look.words}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const look = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '45%' },
  // A value with no room beside its label goes under it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.sm,
    borderTopColor: palette.border,
    borderTopWidth: 1,
  },
  words: { flexShrink: 1 },
});
