import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource } from '../types/post.types';

const LONG_EDGE = PHOTO_LIMITS.longEdge;
// A PNG of this size stays under the upload limit whatever it shows.
const MOST_PNG_PIXELS = 1_000_000;

/** What the member picked, or null when they refuse the camera. */
export async function pickPhotos(source: PhotoSource, selectionLimit: number) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: ['images'],
    allowsMultipleSelection: source === 'library',
    orderedSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}

/** Converts any picture that the device can read, HEIC too, and shrinks it to 1600 px. It never enlarges. */
export async function shrinkPhoto({ uri, mimeType }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height ignore a camera's rotation on some Android phones.
  const original = await context.renderAsync();
  const { width, height } = original;
  const isLarge = Math.max(width, height) > LONG_EDGE;
  const image = isLarge
    ? await context.resize(width > height ? { width: LONG_EDGE } : { height: LONG_EDGE }).renderAsync()
    : original;
  // JPEG would turn a transparent ground black.
  const staysPng = mimeType === 'image/png' && width * height <= MOST_PNG_PIXELS;
  const saved = await image.saveAsync({
    format: staysPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.82,
  });
  for (const held of new Set([original, image, context])) held.release();
  return saved.uri;
}
