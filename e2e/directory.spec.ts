import { expect, test } from './support/fixtures';
import { typeInto } from './support/typing';

const nearMe = (page) => page.getByRole('switch', { name: /Near me/ });
const places = (page) => page.getByRole('link').filter({ hasNotText: /^Ad(?=[A-Z])/ });

test('4. with location refused, Near me turns off and the list is by name @acceptance', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/directory');
  await nearMe(page).click();
  await expect(page.getByText(/allow location in your settings/)).toBeVisible();
  await expect(nearMe(page)).not.toBeChecked();
  await expect(places(page).nth(0)).toContainText('Anchor Café');
  await expect(places(page).nth(1)).toContainText('Beacon Cinema');
  await expect(places(page).nth(2)).toContainText('Bridge Street Books');
});

test('5. with location allowed, the nearest place is first with its distance @acceptance', async ({
  page,
  context,
  client,
}) => {
  // By name it is last, on the second page. A thousandth of a degree of latitude is 111 m.
  const garage = await client.as(null, 'GET', '/organisations/sample-westend-garage');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: garage.lat + 0.001, longitude: garage.lon });
  await page.goto('/directory');
  await nearMe(page).click();
  await expect(nearMe(page)).toBeChecked();
  await expect(places(page).first()).toContainText('West End Garage');
  await expect(places(page).first()).toContainText('111 m');
});

test('without a fix, the list is sorted from the city centre and says so', async ({
  page,
  context,
  client,
}) => {
  const { centre } = await client.as(null, 'GET', '/city');
  const { items } = await client.as(null, 'GET', `/organisations?lat=${centre.lat}&lon=${centre.lon}`);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await page.goto('/directory');
  await nearMe(page).click();
  await expect(nearMe(page)).toContainText('Sorted from the city centre');
  await expect(places(page).first()).toContainText(items[0].name);
});

test('9. a place open 10:00–02:00 is open at 01:00 @acceptance', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-01-12T01:00:00Z'));
  await page.goto('/organisations/sample-lantern-bar');
  await expect(page.getByText('10:00–02:00')).toHaveCount(7);
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await page.clock.setFixedTime(new Date('2027-01-12T02:00:00Z'));
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

test('search and the category tree narrow the list', async ({ page }) => {
  await page.goto('/directory');
  await page.getByRole('radio', { name: 'Shopping', exact: true }).click();
  await page.getByRole('radio', { name: 'Supermarkets' }).click();
  await expect(places(page)).toHaveText([/Daily Basket/, /Greenfield Market/]);
  await typeInto(page.getByRole('searchbox'), 'cafe');
  await expect(page.getByText('No places found')).toBeVisible();
  await page.getByRole('button', { name: 'All categories' }).click();
  await expect(places(page)).toHaveText([/Anchor Café/, /Canal Bakery/]);
});

test('the map can be dragged, parts a cluster, and leads to a place whose phone can be dialled', async ({
  page,
}) => {
  await page.goto('/directory');
  await page.getByRole('button', { name: 'Map' }).click();
  const pin = page.getByRole('button', { name: 'Anchor Café' });
  const cluster = page.getByRole('button', { name: /^\d+ places$/ });
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(pin).toBeHidden();
  await cluster.first().click();
  await expect(
    page.getByRole('button', { name: /Café|Bakery|Park|Market|Museum|Cinema|Hall|Bar/ }).first(),
  ).toBeVisible();

  const narrowed = page.waitForResponse(/organisation-pins\?q=anchor/);
  await typeInto(page.getByRole('searchbox'), 'anchor');
  await narrowed;
  await expect(page.getByText('Anchor Café')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Bakery|Park|Market|Museum|Cinema|Hall|Bar|places/ }),
  ).toHaveCount(0);
  const before = await pin.boundingBox();
  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await pin.boundingBox()).x - before.x)).toBe(60);

  await pin.click();
  await page.getByRole('link', { name: 'Anchor Café' }).click();
  await page.getByRole('button', { name: /020 912 3100/ }).click();
  await expect(page.getByRole('dialog')).toContainText('020 912 3100');
});

test('a favourite place is listed beside saved ads until its heart is cleared', async ({
  page,
  member,
  client,
}) => {
  await page.goto('/organisations/sample-lido');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect.poll(async () => (await client.as(member, 'GET', '/me/favourites')).items).toHaveLength(1);
  await page.goto('/saved?tab=places');
  await page.getByRole('link', { name: /Lido Swimming Baths/ }).click();
  await page.getByRole('button', { name: 'Remove from favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No favourite places yet')).toBeVisible();
});

test('a heart fills before the server answers, and empties again when the save fails', async ({
  page,
  member,
  client,
}) => {
  const listed = page.waitForResponse('**/me/favourites');
  await page.goto('/organisations/sample-lido');
  await (await listed).finished();
  let save;
  await page.route('**/me/favourites/*', (route) => void (save = route));
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await expect.poll(() => save !== undefined).toBe(true);
  await save.abort();
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  expect((await client.as(member, 'GET', '/me/favourites')).items).toEqual([]);
});

test('Near me follows the phone on a search and on each return, and the map marks it', async ({
  page,
  context,
  client,
}) => {
  async function walkTo(id) {
    const { lat, lon } = await client.as(null, 'GET', `/organisations/sample-${id}`);
    await context.setGeolocation({ latitude: lat + 0.0005, longitude: lon });
  }
  await context.grantPermissions(['geolocation']);
  await walkTo('westend-garage');
  await page.goto('/directory');
  await nearMe(page).click();
  await expect(places(page).first()).toContainText(/West End Garage.*56 m/);

  await walkTo('lido');
  await places(page).first().click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(places(page).first()).toContainText(/Lido.*56 m/);

  await walkTo('lantern-bar');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(places(page).first()).toContainText(/Lantern.*56 m/);

  await walkTo('picture-house');
  await typeInto(page.getByRole('searchbox'), 'cinema');
  await expect(places(page).first()).toContainText(/Picture House.*56 m/);
  await page.getByRole('button', { name: 'Map' }).click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});
