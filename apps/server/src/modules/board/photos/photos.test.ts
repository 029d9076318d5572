import { DAY } from '@city-guide/contract/common/durations';
import { request } from 'node:http';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { boardOf, picture, truck } from '../../../test/board';
import { newModerator } from '../../../test/office';
import { serverForTests } from '../../../test/server';
import { UPLOAD_PLACES } from './upload-places';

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
    expect((await download(body.url)).headers.get('cache-control')).toBe('public, max-age=86400, immutable');
  });

  it.each(['b-w', 'rgb16'])('is never enlarged, from a transparent %s PNG too', async (space) => {
    const { body } = await board.upload(
      token,
      await picture(32, 32).ensureAlpha(0.5).toColourspace(space).png().toBuffer(),
    );
    expect(await describeFile(body.url)).toMatchObject({ format: 'jpeg', width: 32 });
  });

  it.each([1, 32, 1600, 2400])('is laid on white, from a transparent PNG %i px wide', async (width) => {
    const clear = () => picture(width, 9, 'black').ensureAlpha(0);
    const spaces = ['srgb', 'b-w', 'rgb16', 'grey16'].map((space) => clear().toColourspace(space).png());
    for (const png of [...spaces, clear().png({ palette: true }), clear().png({ progressive: true })]) {
      const { body } = await board.upload(token, await png.toBuffer());
      for (const path of [body.url, body.thumbUrl]) {
        const pixels = await sharp(await (await download(path)).arrayBuffer())
          .raw()
          .toBuffer();
        expect(pixels.every((value) => value > 250)).toBe(true);
      }
    }
  });

  it.each([
    ['an SVG', 415, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a WebP', 415, () => picture().webp().toBuffer()],
    ['an empty file', 415, () => Buffer.alloc(0)],
    ['half a JPEG', 422, async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2500)],
    ['half a PNG', 422, async () => (await picture(900, 900).png().toBuffer()).subarray(0, 2500)],
    ['51 megapixels', 413, () => picture(7200, 7100).png({ palette: false }).toBuffer()],
    [
      'an interlaced PNG that unpacks to 72 MB',
      413,
      () => picture(3000, 3000).ensureAlpha().toColourspace('rgb16').png({ progressive: true }).toBuffer(),
    ],
    ['a PNG 30,000 px wide', 413, () => picture(30_000, 2).png().toBuffer()],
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

describe('an unfinished upload', () => {
  const fourMembers = () => Promise.all([1, 2, 3, 4].map(() => server.member()));

  /** Sends the start of a photo, and no more. */
  async function begin(member) {
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 99_999,
    };
    const upload = request(`${server.url}/api/v1/photos`, { method: 'POST', headers, agent: false });
    upload.on('error', () => {});
    onTestFinished(() => void upload.destroy());
    await new Promise((sent) =>
      upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc', sent),
    );
    return upload;
  }

  it('gives its place back when the connection drops', async () => {
    const members = await fourMembers();
    await Promise.all(Array.from({ length: 100 }, async (_, n) => (await begin(members[n % 4])).destroy()));
    await vi.waitFor(async () => {
      const photos = await Promise.all(
        Array.from({ length: UPLOAD_PLACES.ofMember }, () => board.photo(members[0].token)),
      );
      expect(photos.filter(({ id }) => !id)).toEqual([]);
    }, 10_000);
  });

  it('gives way to another member when all places are taken', async () => {
    const members = await fourMembers();
    const answers = [];
    for (let n = 0; n < UPLOAD_PLACES.all; n++)
      (await begin(members[n % 4])).on('response', ({ statusCode, headers }) =>
        answers.push([statusCode, headers['retry-after']]),
      );
    while (answers.length === 0) expect(await board.photo(token)).toHaveProperty('id');
    expect(answers).toEqual([[429, '1']]);
  });
});

describe('a withheld photo', () => {
  const [SHOWN, GONE] = [
    [true, true],
    [false, false],
  ];

  async function published() {
    const seller = await server.member();
    const photo = await board.photo(seller.token);
    const ad = await board.publish(seller.token, truck({ photoIds: [photo.id] }));
    onTestFinished(() => server.ok('DELETE', '/me', seller));
    const own = async () => (await server.get(`/ads/${ad.id}`, seller.token)).photos[0];
    return { seller, photo, ad, own };
  }

  it('is for its owner and moderators alone, from a take-down until the ad is approved again', async () => {
    const { seller, photo, ad, own } = await published();
    await board.decide(ad, 'take-down', { reason: 'Stolen photo' });
    expect([await exists(photo), await exists(await own())]).toEqual([GONE, SHOWN]);
    const [{ thumbUrl }] = await server.all('/me/ads', seller.token);
    expect((await download(thumbUrl)).headers.get('cache-control')).toMatch(/^private/);
    const { text } = await (await newModerator(server)).open(`/posts/ad/${ad.id}`);
    expect((await download(/src="(\/photos[^"]+)/.exec(text)[1])).status).toBe(200);

    const resubmitted = (await board.act(seller.token, ad, 'submit')).body;
    expect([await exists(photo), await exists(resubmitted.photos[0])]).toEqual([GONE, SHOWN]);
    await board.decide(resubmitted, 'approve');
    expect([await exists(photo), await own()]).toEqual([SHOWN, photo]);
  });

  it('stays so for as long as a ban, and its pass opens no other photo and lapses', async () => {
    const { seller, photo, own } = await published();
    const other = await board.photo(seller.token);
    const office = await newModerator(server);
    await office.send(`/members/${seller.id}`, { action: 'ban', reason: 'Scams' });
    const signed = await own();
    expect([await exists(photo), await exists(signed)]).toEqual([GONE, SHOWN]);
    expect((await download(signed.url.replace(photo.id, other.id))).status).toBe(404);
    await server.setClock(Date.now() + 9 * DAY);
    expect(await exists(signed)).toEqual(GONE);
    await server.setClock(Date.now());
    await office.send(`/members/${seller.id}`, { action: 'unban' });
    expect(await exists(photo)).toEqual(SHOWN);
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
