import { factsOf } from '@city-guide/contract/board/facts';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import type { IconName } from '@/components/Icon';
import { useFormat } from '@/hooks/useCity';
import { space } from '@/theme';

import type { AdOutline } from '../types/ad.types';

export function AdFacts({ ad }: { ad: AdOutline }) {
  const facts = factsOf(ad, useFormat().locale);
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

const look = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '45%' },
});
