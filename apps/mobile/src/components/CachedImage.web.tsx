import type { CachedImageProps } from './CachedImage';

/** A browser caches and scales pictures itself, so the web entry does without expo-image. */
export function CachedImage({ uri, thumbUri, label, fit, onError }: CachedImageProps) {
  const background = thumbUri && `center / ${fit} no-repeat url(${JSON.stringify(thumbUri)})`;
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit, background }}
    />
  );
}
