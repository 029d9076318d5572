import type { AdPhoto } from '@city-guide/contract/board/views';

export const photoKeys = (id: string) => ({ full: `${id}.jpg`, thumb: `${id}.thumb.jpg` });

export const PHOTO_KEY = /^([\w-]{16})(\.thumb)?\.jpg$/;

/** The id is random, so only those who are given an address can fetch the photo. */
export function photoView(id: string): AdPhoto {
  const { full, thumb } = photoKeys(id);
  return { id, url: `/photos/${full}`, thumbUrl: `/photos/${thumb}` };
}
