import { StyleSheet, View } from 'react-native';

import { palette, radius, type Ink } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'children'> & {
  icon: IconName;
  label: string;
  ink?: Ink;
  count?: number;
  /** Without the white tile. */
  bare?: boolean;
};

export function IconButton({ icon, label, ink, count = 0, bare, style, ...rest }: Props) {
  return (
    <Tappable
      aria-label={count ? `${label}, ${count}` : label}
      style={[look.base, !bare && look.tile, style]}
      {...rest}
    >
      <Icon name={icon} size={22} ink={ink} />
      {count > 0 && (
        <View style={look.count}>
          <AppText variant="badge" maxFontSizeMultiplier={1.3}>
            {count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const look = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.photo,
  },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
});
