import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource } from '../types/post.types';

const LONG_EDGE = PHOTO_LIMITS.longEdge;
// A PNG with this long edge stays under the upload limit whatever it shows.
const SAFE_PNG_EDGE = 1100;
const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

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
export async function shrinkPhoto({ uri, mimeType = '' }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height ignore a camera's rotation on some Android phones.
  const original = await context.renderAsync();
  const { width, height } = original;
  // JPEG would turn a transparent ground black. The server puts a PNG on white.
  const isPng = MAY_BE_TRANSPARENT.test(mimeType);

  async function saveWithin(edge: number) {
    const isLarge = Math.max(width, height) > edge;
    const image = isLarge
      ? await context.resize(width > height ? { width: edge } : { height: edge }).renderAsync()
      : original;
    const saved = await image.saveAsync({
      format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 0.82,
      base64: isPng,
    });
    if (isLarge) image.release();
    return saved;
  }

  const fitted = await saveWithin(LONG_EDGE);
  const bytes = ((fitted.base64?.length ?? 0) * 3) / 4;
  const saved = bytes > PHOTO_LIMITS.bytes ? await saveWithin(SAFE_PNG_EDGE) : fitted;
  original.release();
  context.release();
  return saved.uri;
}
