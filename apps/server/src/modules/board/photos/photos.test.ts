import { DAY } from '@city-guide/contract/common/durations';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { boardOf, picture, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

const server = serverForTests();
const board = boardOf(server);

let token;
beforeAll(async () => void ({ token } = await server.member()));

const download = (path) => fetch(server.url + path);
const describeFile = async (path) =>
  sharp(Buffer.from(await (await download(path)).arrayBuffer())).metadata();
const exists = async (photo) =>
  (await Promise.all([download(photo.url), download(photo.thumbUrl)])).map((reply) => reply.ok);

describe('an upload', () => {
  it('comes back upright, within 1600 px and without metadata', async () => {
    const sideways = picture(3200, 1600)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    const { status, body } = await board.upload(token, await sideways.jpeg().toBuffer());
    const full = await describeFile(body.url);
    expect([status, full.width, full.height, full.exif, full.icc, full.orientation]).toEqual([
      201,
      800,
      1600,
      undefined,
      undefined,
      undefined,
    ]);
    expect(await describeFile(body.thumbUrl)).toMatchObject({ width: 200, height: 400 });
    expect((await download(body.url)).headers.get('cache-control')).toMatch('immutable');
  });

  it.each(['b-w', 'rgb16'])('is never enlarged, from a transparent %s PNG too', async (space) => {
    const { body } = await board.upload(
      token,
      await picture(32, 32).ensureAlpha(0.5).toColourspace(space).png().toBuffer(),
    );
    expect(await describeFile(body.url)).toMatchObject({ format: 'jpeg', width: 32 });
  });

  it.each([
    ['an SVG', 415, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a WebP', 415, () => picture().webp().toBuffer()],
    ['an empty file', 415, () => Buffer.alloc(0)],
    ['half a JPEG', 422, async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2500)],
    ['half a PNG', 422, async () => (await picture(900, 900).png().toBuffer()).subarray(0, 2500)],
    ['51 megapixels', 413, () => picture(7200, 7100).png({ palette: false }).toBuffer()],
    [
      'over 5 MB',
      413,
      async () => Buffer.concat([await picture().jpeg().toBuffer(), Buffer.alloc(5 * 2 ** 20)]),
    ],
  ])('refuses %s', async (_name, status, make) => {
    expect(await board.upload(token, await make())).toMatchObject({
      status,
      body: { code: expect.stringMatching(/^photo-/) },
    });
  });

  it('needs the multipart field', async () => {
    expect(await server.call('POST', '/photos', { token, body: {} })).toMatchObject({
      status: 400,
      body: { errors: [{ path: 'file' }] },
    });
  });
});

it('lets only the uploader attach a photo', async () => {
  const body = truck({ photoIds: [(await board.photo(token)).id] });
  const reply = await server.call('POST', '/ads', { token: (await server.member()).token, body });
  expect(reply).toMatchObject({ status: 400, body: { errors: [{ path: 'photoIds.0' }] } });
});

it('removes a photo once no ad or waiting edit uses it', async () => {
  const [old, shared, added] = [await board.photo(token), await board.photo(token), await board.photo(token)];
  const ad = await board.publish(token, truck({ photoIds: [old.id, shared.id] }));
  await board.post(token, truck({ draft: true, photoIds: [shared.id] }));
  const edited = await board.edit(token, ad, truck({ photoIds: [added.id, shared.id] }));
  expect(JSON.stringify(await server.get(`/ads/${ad.id}`))).not.toContain(added.id);
  expect(await exists(old)).toEqual([true, true]);
  await board.decide(edited, 'approve');
  expect(await exists(old)).toEqual([false, false]);
  expect((await server.get('/ads?withPhotos=true')).items).toMatchObject([{ thumbUrl: added.thumbUrl }]);
  await server.ok('DELETE', `/ads/${ad.id}`, { token });
  expect([await exists(added), await exists(shared)]).toEqual([
    [false, false],
    [true, true],
  ]);
});

it('gives an unused upload 7 days', async () => {
  const photo = await board.photo(token);
  await server.setClock(Date.now() + 6 * DAY);
  expect(await exists(photo)).toEqual([true, true]);
  await server.setClock(Date.now() + 8 * DAY);
  expect(await exists(photo)).toEqual([false, false]);
});
