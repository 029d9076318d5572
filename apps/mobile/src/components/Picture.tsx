import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { serverUrl } from '@/lib/server-url';
import { palette, radius } from '@/theme';

import { CachedImage, type CachedImageProps } from './CachedImage';
import { Icon, type IconName } from './Icon';

type Props = {
  /** Absolute, or relative to the server. */
  url?: string | null;
  /** A small copy, shown until the picture has loaded. */
  thumbUrl?: string | null;
  label?: string;
  /** Shown when there is no picture. */
  icon?: IconName;
  fit?: CachedImageProps['fit'];
  style?: StyleProp<ViewStyle>;
};

export function Picture({ url, thumbUrl, label = '', icon = 'image-outline', fit = 'cover', style }: Props) {
  return (
    <View style={[look.frame, style]}>
      {url ? (
        <CachedImage
          uri={serverUrl(url)}
          thumbUri={thumbUrl ? serverUrl(thumbUrl) : undefined}
          label={label}
          fit={fit}
        />
      ) : (
        <Icon name={icon} size={32} ink="fieldBorder" />
      )}
    </View>
  );
}

const look = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: palette.well,
  },
});
