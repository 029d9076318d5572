import { Children } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

/** Two fields side by side, or one under the other when large text leaves no room. */
export function Pair({ children }: ViewProps) {
  const flexBasis = 120 * useWindowDimensions().fontScale;
  return (
    <Row gap="md" wrap style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Row>
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}
