import { Text, type TextProps } from 'react-native';

import { palette, typeScale, type Ink } from '@/theme';

type Props = TextProps & { variant?: keyof typeof typeScale; ink?: Ink; centered?: boolean };

export function AppText({ variant = 'body', ink = 'text', centered, style, ...rest }: Props) {
  return (
    <Text
      style={[typeScale[variant], { color: palette[ink] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

const LEVELS = { display: 1, title: 2, heading: 2 } as const;

/** Text that screen readers list as a heading. */
export function Heading({ variant = 'heading', ...rest }: Props & { variant?: keyof typeof LEVELS }) {
  return <AppText role="heading" aria-level={LEVELS[variant]} variant={variant} {...rest} />;
}
