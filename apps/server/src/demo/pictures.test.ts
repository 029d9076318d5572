import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPicture } from './pictures';

test('draws a JPEG whose ground follows the variant', async () => {
  const [first, second] = await Promise.all([drawPicture('bus', 0), drawPicture('bus', 1)]);
  expect(await sharp(first).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 900 });
  expect(first.equals(second)).toBe(false);
});

test('names an icon that the set lacks', async () => {
  await expect(drawPicture('no-such-icon', 0)).rejects.toThrow('no-such-icon');
});
