import { View, type ViewProps } from 'react-native';

import { space } from '@/theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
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
