import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export type CachedImageProps = {
  uri: string;
  thumbUri?: string;
  label: string;
  fit: 'cover' | 'contain';
  onError: () => void;
};

/** Fills its parent with a picture that the device keeps once it has been fetched. */
export function CachedImage({ uri, thumbUri, label, fit, onError }: CachedImageProps) {
  return (
    <Image
      source={{ uri }}
      placeholder={thumbUri ? { uri: thumbUri } : undefined}
      placeholderContentFit={fit}
      recyclingKey={uri}
      accessibilityLabel={label}
      onError={onError}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
