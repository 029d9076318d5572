import { factsOf } from '@city-guide/contract/board/facts';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import type { IconName } from '@/components/Icon';
import { useFormat } from '@/hooks/useCity';
import { space } from '@/theme';

import type { AdOutline } from '../types/ad.types';

export function AdFacts({ ad }: { ad: AdOutline }) {
  const facts = factsOf(ad, useFormat());
  const { fontScale } = useWindowDimensions();
  if (facts.length === 0) return null;
  // The list of features takes a whole row, so it comes last.
  facts.sort((a, b) => Number(a.attribute.type === 'features') - Number(b.attribute.type === 'features'));
  return (
    <Card style={look.grid}>
      {facts.map(({ attribute, label, text }) => (
        <View
          key={attribute.key}
          style={[look.cell, attribute.type === 'features' && look.wide, { minWidth: 140 * fontScale }]}
        >
          <Fact icon={attribute.icon as IconName} label={label} value={text} />
        </View>
      ))}
    </Card>
  );
}

const look = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: '45%' },
  wide: { flexBasis: '100%' },
});
