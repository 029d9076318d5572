import { expect, test } from './support/fixtures';
import { scrollThrough, seedLongList } from './support/long-list';

test.use({ settings: { SUITE: 'scrolling' } });

test('scrolling through 1,000 ads keeps the mounted rows bounded', async ({ page, client }) => {
  await seedLongList(client);
  expect(await scrollThrough(page)).toBeLessThan(50);
});
