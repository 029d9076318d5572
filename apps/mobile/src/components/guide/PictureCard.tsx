import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Picture } from '../Picture';
import { Column, Row } from '../Stacks';

type Props = {
  url: string | null | undefined;
  /** Stands in for a missing picture. */
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
  /** Puts the picture above the text, for grids and carousels. */
  upright?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The guide's list card: an inset picture, a title and a line of detail. */
export function PictureCard({ url, icon, title, detail, onPress, upright, style, children }: Props) {
  const Stack = upright ? Column : Row;
  return (
    <Card inset onPress={onPress} style={style}>
      <Stack gap={upright ? 'sm' : 'md'}>
        <Picture url={url} icon={icon} style={upright ? look.above : look.beside} />
        <Column gap="xs" grow={!upright} style={upright ? look.below : look.after}>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="meta" ink="muted" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
          {children}
        </Column>
      </Stack>
    </Card>
  );
}

const look = StyleSheet.create({
  above: { aspectRatio: 3 / 2 },
  below: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  beside: { width: 96, minHeight: 84, alignSelf: 'stretch' },
  after: { paddingVertical: space.xs, paddingRight: space.xs },
});
