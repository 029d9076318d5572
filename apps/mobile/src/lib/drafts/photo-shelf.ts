import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, and iOS moves the app's folders at an update, so drafts hold only keys.
const folder = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (key: string) => new File(folder(), key);

/** Keeps the photos of drafts on the device until they have been posted. */
export const photoShelf = {
  async put(key: string, uri: string) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(key));
  },

  /** The photo as a part of a form, if it is still here. */
  async formPart(key: string) {
    const file = fileOf(key);
    // React Native's FormData reads a file from an address, where the DOM's types know only blobs.
    return file.exists
      ? ({ uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob)
      : undefined;
  },

  address: async (key: string): Promise<string | undefined> => fileOf(key).uri,

  async keepOnly(isUsed: (key: string) => boolean) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!isUsed(file.name)) file.delete();
  },
};
