import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export type CachedImageProps = { uri: string; thumbUri?: string; label: string; fit: 'cover' | 'contain' };

/** Fills its parent with a picture that the device keeps once it has been fetched. */
export function CachedImage({ uri, thumbUri, label, fit }: CachedImageProps) {
  return (
    <Image
      source={{ uri }}
      placeholder={thumbUri ? { uri: thumbUri } : undefined}
      placeholderContentFit={fit}
      recyclingKey={uri}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
