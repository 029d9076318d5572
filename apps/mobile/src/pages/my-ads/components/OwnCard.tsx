import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { Column } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { space, type Tone } from '@/theme';

type Props = {
  title: string;
  price?: string;
  thumbUrl?: string | null;
  status: { label: string; tone: Tone };
  onOpen: () => void;
  children: ReactNode;
};

export function OwnCard({ title, price, thumbUrl, status, onOpen, children }: Props) {
  return (
    <View role="article" aria-label={title}>
      <Card inset>
        <Tappable role="link" onPress={onOpen} style={look.summary}>
          <Picture url={thumbUrl} style={look.photo} />
          <Column grow style={look.texts}>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            {price ? <AppText variant="heading">{price}</AppText> : null}
            <Badge {...status} />
          </Column>
        </Tappable>
        {children}
      </Card>
    </View>
  );
}

const look = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 92, height: 76 },
  texts: { gap: 2 },
});
