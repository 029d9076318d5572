import sharp from 'sharp';
import { BACKOFFICE_KEY, type connect } from './client';

export const truck = (fields = {}) => ({
  category: 'transport',
  subcategory: 'trucks',
  title: 'Volvo FH 500 tractor unit',
  description: 'One owner.',
  price: 31500,
  phone: '+1 202 555 0142',
  photoIds: [],
  vehicle: { make: 'Volvo', model: 'FH 500', year: 2015, mileageKm: 640000 },
  ...fields,
});

export const sofa = (fields = {}) =>
  truck({
    category: 'goods',
    subcategory: 'home',
    title: 'Green sofa',
    price: 90,
    vehicle: undefined,
    ...fields,
  });

export const picture = (width = 64, height = 48, background = '#336699') =>
  sharp({ create: { width, height, channels: 3, background } });

/** The board's actions, as sellers and moderators make them through the API. */
export function boardOf(api: ReturnType<typeof connect>) {
  const decide = (ad, move, body = {}) =>
    api.call('POST', `/backoffice/ads/${ad.id}/${move}`, {
      token: BACKOFFICE_KEY,
      body: { revision: ad.revision, ...body },
    });
  const post = (token, body = truck()) => api.ok('POST', '/ads', { token, body });

  function upload(token, bytes) {
    const body = new FormData();
    body.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return api.call('POST', '/photos', { token, body });
  }

  return {
    decide,
    post,
    upload,
    photo: async (token) => (await upload(token, await picture().jpeg().toBuffer())).body,
    edit: (token, ad, body) => api.ok('PUT', `/ads/${ad.id}`, { token, body }),
    act: (token, ad, move) => api.call('POST', `/ads/${ad.id}/${move}`, { token }),
    publish: async (token, body?) => (await decide(await post(token, body), 'approve')).body,
    load: async (ads): Promise<string[]> => (await api.ok('POST', '/demo/ads', { body: { ads } })).ids,
  };
}
