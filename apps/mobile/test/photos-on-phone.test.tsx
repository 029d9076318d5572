// The picker and the manipulator answer as their libraries document. Files are in expo-file-system's own mock.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';

import { keptDrafts } from '@/lib/drafts/drafts';
import { photoShelf } from '@/lib/drafts/photo-shelf';
import { findStrandedPhotos } from '@/lib/drafts/stranded-photos';
import { i18n } from '@/lib/i18n';
import { sessionStarted } from '@/lib/session/slice';
import { store } from '@/lib/store';
import { pickPhotos, shrinkPhoto } from '@/pages/post/services/photo-picker.service';

import { openApp, PATIENCE } from './open-app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
const CANCELLED = { canceled: true, assets: null };

let files = 0;
/** A picture here is a file that holds its own description. */
function picture(description, mimeType = 'image/jpeg') {
  const file = new File(Paths.cache, `picture-${files++}`);
  file.write(JSON.stringify(description));
  return { uri: file.uri, type: 'image', mimeType, width: 0, height: 0 };
}
const describePicture = (uri) => JSON.parse(new File(uri).textSync());
const shot = () => ({ canceled: false, assets: [picture({ width: 3000, height: 4000 })] });

ImageManipulator.manipulate.mockImplementation((uri) => {
  let { width, height } = describePicture(uri);
  const saveAsync = async ({ format, base64 }) => ({
    ...picture({ width, height, format }),
    // As large as a PNG of noise.
    base64: base64 ? 'A'.repeat((width * height * 16) / 3) : undefined,
  });
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      return this;
    },
    async renderAsync() {
      if (!width) throw new Error('Could not load the image');
      return { width, height, saveAsync, release() {} };
    },
    release() {},
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  Picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
});

test.each([
  ['image/heic', [3024, 4032], { width: 1200, height: 1600, format: 'jpeg' }],
  ['image/jpeg', [800, 600], { width: 800, height: 600, format: 'jpeg' }],
  ['image/png', [3200, 800], { width: 1600, height: 400, format: 'png' }],
  ['image/png', [2000, 2000], { width: 1100, height: 1100, format: 'png' }],
])('an %s of %j becomes %j', async (mimeType, [width, height], expected) => {
  expect(describePicture(await shrinkPhoto(picture({ width, height }, mimeType)))).toEqual(expected);
});

test("the system's picker needs no permission, and cancelling it picks nothing", async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await pickPhotos('library', 3)).toEqual([]);
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
  expect(Picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a draft's photos leave the cache folder, and go once no draft has them", async () => {
  const pictures = { used: picture({ width: 1 }), unused: picture({ width: 2 }) };
  for (const [key, { uri }] of Object.entries(pictures)) await photoShelf.put(key, uri);
  await photoShelf.keepOnly((key) => key === 'used');
  const { uri } = await photoShelf.formPart('used');
  expect([uri.startsWith(Paths.document.uri), describePicture(uri)]).toEqual([true, { width: 1 }]);
  expect(await photoShelf.formPart('unused')).toBeUndefined();
  await expect(photoShelf.put('again', pictures.used.uri)).rejects.toThrow();
});

test.each([CANCELLED, { code: 'ERR_FAILED', message: 'Failed' }])(
  'a pending %j opens no form',
  async (result) => {
    Picker.getPendingResultAsync.mockResolvedValueOnce(result);
    expect(await findStrandedPhotos()).toBeUndefined();
  },
);

describe('in the ad form', () => {
  const find = (key) => screen.findByText(i18n.t(`post:photos.${key}`), {}, PATIENCE);
  const press = async (text) => void fireEvent.press(await screen.findByText(text, {}, PATIENCE));

  async function openPhotosStep() {
    const { token } = JSON.parse(process.env.DEMO_CONTENT).member;
    store.dispatch(sessionStarted({ token, startedAt: 0 }));
    await openApp('/post');
    await press('Trucks');
    await press('Scania');
    fireEvent.changeText(screen.getByLabelText('Year'), '2015');
    fireEvent.changeText(screen.getByLabelText('Mileage'), '0');
    await press('Next: photos');
  }

  const expectShotInDraft = () =>
    waitFor(async () => {
      const [{ photos }] = keptDrafts.get();
      expect(photos).toHaveLength(1);
      expect(describePicture(await photoShelf.address(photos[0].key))).toMatchObject({ height: 1600 });
    }, PATIENCE);

  afterEach(() => void keptDrafts.set([]));

  test('a refused camera and an unreadable picture are explained, and a shot joins the draft', async () => {
    await openPhotosStep();
    Picker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
    await press('Take a photo');
    await find('noCamera');
    expect(Picker.launchCameraAsync).not.toHaveBeenCalled();

    Picker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [picture({})] });
    await press('Take a photo');
    await find('unreadable');

    Picker.launchCameraAsync.mockResolvedValueOnce(shot());
    await press('Take a photo');
    await expectShotInDraft();
  });

  if (Platform.OS === 'android') {
    test('a shot reaches its draft although the app was ended behind the camera', async () => {
      await openPhotosStep();
      Picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
      await press('Take a photo');
      await waitFor(() => expect(Picker.launchCameraAsync).toHaveBeenCalled(), PATIENCE);
      screen.unmount();

      Picker.getPendingResultAsync.mockResolvedValueOnce(shot());
      await openApp('/');
      await screen.findByText('Next: price', {}, PATIENCE);
      await expectShotInDraft();
    });
  }
});
