import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a thumb-sized target and a visible press. */
export function Tappable({ style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        look.target,
        style,
        pressed && look.pressed,
        disabled && !rest['aria-busy'] && look.disabled,
      ]}
      {...rest}
    />
  );
}

const look = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
