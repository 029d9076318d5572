import { use } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { admitTap } from '@/lib/second-tap';
import { TOUCH_TARGET } from '@/theme';

import { Locked } from './Locked';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** It stays in its place and may be tapped in quick succession, as a switch or a checkbox may. */
  repeats?: boolean;
};

/** The base of every control: a role, a thumb-sized target, a visible press, and one act for a double tap. */
export function Tappable({ style, disabled: isOff, repeats, onPress, ...rest }: TappableProps) {
  const disabled = use(Locked) || isOff;
  const mayRepeat = repeats ?? (rest.role === 'switch' || rest.role === 'checkbox');
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => admitTap(event, mayRepeat) && onPress?.(event)}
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
