import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { withCauses } from '../problem';
import { createS3Store } from './s3-store';

const refuse = (status, code) => (reply) =>
  reply
    .writeHead(status)
    .end(`<?xml version="1.0"?><Error><Code>${code}</Code><Message>No</Message></Error>`);
const denied = refuse(403, 'AccessDenied');
const PHOTO = Buffer.from('photo');

/** A stand-in that answers with S3's documented errors. `fault` may take over any request. */
async function openBucket({ missing = refuse(404, 'NoSuchKey'), fault = (_method) => undefined } = {}) {
  const objects = new Map();
  const methods = [];
  const server = createServer(async (request, reply) => {
    const { method, url } = request;
    const body = await buffer(request);
    methods.push(method);
    const answer = fault(method) || (method === 'GET' && !objects.has(url) && missing);
    if (answer) return answer(reply);
    if (method === 'PUT') objects.set(url, body);
    if (method === 'DELETE') objects.delete(url);
    reply.end(method === 'GET' ? objects.get(url) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const keys = { S3_REGION: 'us-east-1', S3_ACCESS_KEY_ID: 'city', S3_SECRET_ACCESS_KEY: 'secret' };
  return { objects, methods, store: createS3Store(`http://127.0.0.1:${server.address().port}/photos`, keys) };
}

test.each([
  ['with', undefined],
  ['without', denied],
])('%s s3:ListBucket, a missing key is a missing photo', async (_name, missing) => {
  const { store, objects } = await openBucket({ missing });
  await store.put('a.jpg', PHOTO);
  expect([await store.get('a.jpg'), await store.get('b.jpg')]).toEqual([PHOTO, undefined]);
  expect([...objects.keys()]).toEqual(['/photos/a.jpg']);
});

test('without s3:GetObject, a photo is not taken for missing', async () => {
  const { store } = await openBucket({ fault: (method) => method === 'GET' && denied });
  await expect(store.get('a.jpg')).rejects.toMatchObject({ status: 503 });
});

test.each([
  [404, 'NoSuchBucket'],
  [403, 'InvalidAccessKeyId'],
  [403, 'SignatureDoesNotMatch'],
])('%d %s fails every call at once, and the operator is told its name', async (status, code) => {
  const { store, methods } = await openBucket({ fault: () => refuse(status, code) });
  for (const call of [store.get, store.put, store.remove])
    expect(await call('a.jpg', PHOTO).catch(withCauses)).toContain(`${status} ${code}`);
  expect(methods).toEqual(['GET', 'PUT', 'DELETE']);
});

test.each([
  ['a reset connection', (reply) => reply.socket.resetAndDestroy()],
  [
    'an answer cut short',
    (reply) => reply.writeHead(200, { 'content-length': 99 }).write('x', () => reply.destroy()),
  ],
  ['SlowDown', refuse(503, 'SlowDown')],
])('%s is retried, twice', async (_name, failure) => {
  let failures = 2;
  const { store } = await openBucket({ fault: () => failures-- > 0 && failure });
  await store.put('a.jpg', PHOTO);
  failures = 2;
  expect(await store.get('a.jpg')).toEqual(PHOTO);
  failures = 3;
  await expect(store.get('a.jpg')).rejects.toMatchObject({ code: 'photo-store-unavailable' });
});
