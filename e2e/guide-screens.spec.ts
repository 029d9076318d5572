import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

const SCREENS = {
  '/': 'Night trams',
  '/news': 'Night trams',
  '/news/sample-story-0': 'Night trams',
  '/events': 'Beacon Cinema',
  '/events/sample-far-side': 'Well worth it.',
  '/directory': 'Anchor Café',
  '/organisations/sample-anchor-cafe': 'Coffee and a scone',
  '/promotions': '20% off',
  '/leisure': 'For a rainy day',
  '/photo-reports': 'Harbour lights',
  '/photo-reports/sample-report-0': 'No comments yet',
  '/weather': 'Next 7 days',
  '/emergency': 'Gas leaks',
  '/review?targetType=event&targetId=sample-far-side': 'Your rating',
  '/my-reviews': 'Well worth it.',
};

/** Text that sticks out sideways, other than in a row that scrolls. */
const clippedTexts = (page) =>
  page.evaluate(() => {
    const scrolls = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrolls(node.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((node) => node.getBoundingClientRect().right > innerWidth && !scrolls(node))
      .map((node) => node.textContent);
  });

test('every screen of the guide is accessible and fits 320 points', async ({ page, client, member }) => {
  await client.as(member, 'PUT', '/reviews', {
    targetType: 'event',
    targetId: 'sample-far-side',
    rating: 4,
    text: 'Well worth it.',
  });
  for (const [path, text] of Object.entries(SCREENS)) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(page.getByText(text).first()).toBeVisible();
      await expectAccessible(page);
      expect(await clippedTexts(page)).toEqual([]);
    });
  }
  await page.goto('/directory');
  await page.getByRole('button', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^\d+ places$/ }).first()).toBeVisible();
  await expectAccessible(page);
});

test('a screen that cannot load says so and recovers on Retry', async ({ page, client }) => {
  const needServer = Object.entries(SCREENS)
    .slice(0, 11)
    .filter(([path]) => path !== '/events/sample-far-side');
  for (const [path, text] of needServer) {
    await test.step(path, async () => {
      await client.demo('faults', { mode: 'offline' });
      await page.goto(path);
      await expect(page.getByText('Couldn’t load this')).toBeVisible();
      await client.demo('faults', { mode: 'none' });
      await page.getByRole('button', { name: 'Retry' }).click();
      await expect(page.getByText(text).first()).toBeVisible();
    });
  }
});
