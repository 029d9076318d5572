import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { serverUrl } from '@/lib/server-url';
import { useAppSelector } from '@/lib/store';
import { palette, radius } from '@/theme';

import { CachedImage, type CachedImageProps } from './CachedImage';
import { Icon, type IconName } from './Icon';

type Props = {
  /** Absolute, or relative to the server. */
  url?: string | null;
  /** A small copy, shown until the picture has loaded. */
  thumbUrl?: string | null;
  label?: string;
  /** Shown when there is no picture, or it cannot be loaded. */
  icon?: IconName;
  fit?: CachedImageProps['fit'];
  style?: StyleProp<ViewStyle>;
};

export function Picture({ url, thumbUrl, label = '', icon = 'image-outline', fit = 'cover', style }: Props) {
  // What failed is tried again when the connection is back.
  const recoveries = useAppSelector((state) => state.outages.recoveries);
  const [failure, setFailure] = useState({ urls: [] as string[], recoveries });
  const broken = failure.recoveries === recoveries ? failure.urls : [];
  const shown = url && [url, thumbUrl].find((each) => each && !broken.includes(each));
  return (
    <View style={[look.frame, style]}>
      {shown ? (
        <CachedImage
          uri={serverUrl(shown)}
          thumbUri={thumbUrl ? serverUrl(thumbUrl) : undefined}
          label={label}
          fit={fit}
          onError={() => setFailure({ urls: [url, shown], recoveries })}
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
