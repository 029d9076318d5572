import { CONFIGURED_CITY, exampleFeed } from '../apps/server/src/test/feed';
import { expect, test } from './support/fixtures';

test.use({ settings: CONFIGURED_CITY });

test('a city with no feed yet explains each empty screen, then shows its own emergency numbers', async ({
  page,
  client,
}) => {
  for (const [path, text] of Object.entries({
    '/': 'No news yet',
    '/news': 'No news yet',
    '/events': 'No events on this date',
    '/directory': 'No places found',
    '/promotions': 'No offers right now',
    '/leisure': 'No recommendations yet',
    '/photo-reports': 'No photo reports yet',
    '/weather': 'Forecast unavailable',
    '/emergency': 'No emergency numbers have been published',
  })) {
    await page.goto(path);
    await expect(page.getByText(text)).toBeVisible();
    await expect(page.getByText(/sample/i)).toHaveCount(0);
  }

  await client.backoffice('/feed', { version: 1, emergencyNumbers: exampleFeed().emergencyNumbers });
  await client.demo('faults', { mode: 'offline' });
  await page.reload();
  await expect(page.getByRole('link')).toHaveText([/112.*Free, 24 hours/]);
});
