import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stacks';

/** Grey cards that hold the place of a first load. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} inset>
          <Row gap="md">
            <View style={look.photo} />
            <Column gap="md" grow>
              {(['40%', '85%', '60%'] as const).map((width) => (
                <View key={width} style={[look.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const look = StyleSheet.create({
  photo: { width: 120, height: 104, borderRadius: radius.photo, backgroundColor: palette.well },
  line: { height: 14, borderRadius: radius.round, backgroundColor: palette.well },
});
