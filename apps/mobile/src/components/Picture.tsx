import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { serverUrl } from '@/lib/server-url';
import { palette, radius } from '@/theme';

import { Icon, type IconName } from './Icon';

type Props = {
  /** Absolute, or relative to the server. */
  url?: string | null;
  /** A small copy, shown until the picture has loaded. */
  thumbUrl?: string | null;
  label?: string;
  /** Shown when there is no picture. */
  icon?: IconName;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
};

export function Picture({ url, thumbUrl, label = '', icon = 'image-outline', fit = 'cover', style }: Props) {
  return (
    <View style={[look.frame, style]}>
      {url ? (
        <Image
          source={{ uri: serverUrl(url) }}
          placeholder={thumbUrl ? { uri: serverUrl(thumbUrl) } : undefined}
          placeholderContentFit={fit}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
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
