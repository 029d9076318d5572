import { createStore, delMany, get, keys, set } from 'idb-keyval';

const photos = createStore('draft-photos', 'photos');

export const photoShelf = {
  put: async (key: string, uri: string) => set(key, await (await fetch(uri)).blob(), photos),

  formPart: (key: string) => get<Blob>(key, photos),

  async address(key: string) {
    const blob = await get<Blob>(key, photos);
    return blob && URL.createObjectURL(blob);
  },

  async keepOnly(isUsed: (key: string) => boolean) {
    const unused = (await keys<string>(photos)).filter((key) => !isUsed(key));
    await delMany(unused, photos);
  },
};
