import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

const LONG_EDGE = 1600;

/** The addresses of what the member picked, or null when they refuse the camera. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: ['images'],
    allowsMultipleSelection: source === 'library',
    orderedSelection: true,
    selectionLimit,
  });
  return (assets ?? []).map((asset) => asset.uri);
}

/** Makes a JPEG of at most 1600 px from any picture that the device can read, and never enlarges it. */
export async function shrinkPhoto(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height ignore a camera's rotation on some Android phones.
  const original = await context.renderAsync();
  const { width, height } = original;
  const isLarge = Math.max(width, height) > LONG_EDGE;
  const image = isLarge
    ? await context.resize(width > height ? { width: LONG_EDGE } : { height: LONG_EDGE }).renderAsync()
    : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
  for (const held of new Set([original, image, context])) held.release();
  return saved.uri;
}
