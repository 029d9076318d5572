import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  primary: { ink: 'text', fill: palette.accent, edge: palette.accent },
  secondary: { ink: 'text', fill: palette.card, edge: palette.buttonBorder },
  danger: { ink: 'onDark', fill: palette.danger, edge: palette.danger },
} as const;

type Props = Omit<TappableProps, 'children'> & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
};

export function ActionButton({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props) {
  const { ink, fill, edge } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        look.base,
        small && look.small,
        grow && look.grow,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} size={small ? 16 : 20} ink={ink} />}
      <AppText variant={small ? 'label' : 'heading'} ink={ink} centered style={look.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const look = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.field,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  small: { minHeight: 44, paddingHorizontal: space.gutter, borderRadius: radius.photo },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
