import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import {
  addPhotos,
  button,
  describeTruck,
  field,
  ownAds,
  photoFile,
  priceTruck,
  publish,
  shown,
  truck,
} from './support/board';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-in';
import { typeInto } from './support/typing';

test(
  'a truck ad is refused with the year 1940, and is pending with 2015',
  { tag: '@acceptance' },
  async ({ page, client, member }) => {
    await page.goto('/classifieds');
    await button(page, 'Post an ad').click();
    await expect(shown(page, 'Step 1 of 4')).toBeVisible();
    await expectAccessible(page);
    await describeTruck(page, '1940');
    await button(page, 'Next: photos').click();
    await expect(page.getByRole('alert')).toHaveText(/Enter a year from 1950 to/);
    await expect(field(page, 'Mileage')).toHaveValue('640,000');
    await expectAccessible(page);

    await typeInto(field(page, 'Year'), '2015');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(field(page, 'Title')).toHaveValue('Volvo FH 500, 2015');
    await button(page, 'Next: photos').click();
    await priceTruck(page);
    await expect(shown(page, '€31,500')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Post ad').dblclick();

    await expect(page.getByRole('article', { name: 'Volvo FH 500, 2015' })).toContainText('Pending review');
    await expect(shown(page, '1 of 20 places used')).toBeVisible();
    await expectAccessible(page);
    expect(await ownAds(client, member)).toMatchObject([
      { status: 'pending', price: 31500, vehicle: { mileageKm: 640000 } },
    ]);
  },
);

test(
  'a 21st ad is blocked with a limit message',
  { tag: '@acceptance' },
  async ({ page, client, member }) => {
    for (let count = 1; count <= 20; count++)
      await publish(client, member, truck({ title: `Fleet truck ${count}` }));
    await page.goto('/classifieds');
    await button(page, 'Post an ad').click();
    await expect(shown(page, 'You’ve reached the limit of 20 ads')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Write a draft for later').click();
    await describeTruck(page);
    await button(page, 'Next: photos').click();
    await priceTruck(page);
    await button(page, 'Post ad').click();
    await expect(page.getByRole('alert')).toContainText('20');
    await button(page, 'Close').click();
    await expect
      .poll(() => ownAds(client, member, 'drafts'))
      .toMatchObject([{ title: 'Volvo FH 500, 2015' }]);
    expect((await client.as(member, 'GET', '/me/ads/summary')).places.used).toBe(20);
  },
);

test('photos are shrunk, reordered by button and by dragging, and shown in a gallery', async ({
  page,
  client,
  member,
  server,
}) => {
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  const notPicture = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await addPhotos(page, [
    await photoFile('red', 2400, 1200),
    notPicture,
    await photoFile('green', 300, 200),
    await photoFile('blue', 500, 400),
  ]);
  await expect(shown(page, /couldn’t be read as a picture/)).toBeVisible();
  await expect(shown(page, '3/10')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Uploading/ })).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Move photo 1 later').click();
  const [from, to] = await Promise.all(
    [3, 1].map((position) => page.getByAltText(`Photo ${position} of 3`).boundingBox()),
  );
  await page.mouse.move(from.x + 30, from.y + 60);
  await page.mouse.down();
  // A tile grows once it has been held long enough to drag.
  await expect
    .poll(async () => (await page.getByAltText('Photo 3 of 3').boundingBox()).width)
    .toBeGreaterThan(from.width);
  await page.mouse.move(to.x + 30, to.y + 60, { steps: 8 });
  await page.mouse.up();
  await priceTruck(page);
  await button(page, 'Post ad').click();
  await page.getByRole('article').getByRole('link').click();

  const [ad] = await ownAds(client, member);
  const widthOf = async (url) =>
    (await sharp(await (await fetch(server.url + url)).arrayBuffer()).metadata()).width;
  expect(await Promise.all(ad.photoUrls.map(widthOf))).toEqual([500, 300, 1600]);

  await button(page, 'Open photo 1 of 3').click();
  const gallery = page.getByRole('dialog');
  await button(gallery, 'Next photo').click();
  await expect(gallery.getByAltText('Photo 2 of 3')).toBeInViewport({ ratio: 0.9 });
  await button(gallery, 'Zoom in').click();
  expect((await gallery.getByAltText('Photo 2 of 3').boundingBox()).width).toBeGreaterThan(780);
  await expectAccessible(page);
});

test('a failed upload keeps the ad as a draft, whose photo survives a restart', async ({
  page,
  client,
  member,
}) => {
  await page.route('**/api/v1/photos', (route) => route.abort());
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red')]);
  await expect(button(page, 'Retry photo 1')).toBeVisible();
  await priceTruck(page);
  await button(page, 'Post ad').click();
  await expect(page.getByRole('alert')).toContainText('your ad is kept as a draft');
  await expect.poll(() => ownAds(client, member, 'drafts')).toHaveLength(1);

  await page.goto('/my-ads?tab=drafts');
  await expect(page.getByRole('tab', { name: 'Drafts (1)' })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, 'Retry photo 1')).toBeVisible();
  await page.unroute('**/api/v1/photos');
  await button(page, 'Retry photo 1').click();
  await expect(shown(page, /^Cover$/)).toBeVisible();
  await button(page, 'Next: price').click();
  await button(page, 'Post ad').click();
  await expect(page.getByRole('article')).toContainText('Pending review');
  expect(await ownAds(client, member)).toMatchObject([{ photoIds: [expect.any(String)] }]);
  expect(await ownAds(client, member, 'drafts')).toEqual([]);
});

test('a retry after a lost answer posts once, with the latest text', async ({ page, client, member }) => {
  await page.route('**/api/v1/ads', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  await priceTruck(page);
  await button(page, 'Post ad').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await typeInto(field(page, 'Price'), '29000');
  await button(page, 'Post ad').click();
  await expect(page.getByRole('article')).toContainText('€29,000');
  expect(await ownAds(client, member)).toHaveLength(1);
});

test('a draft survives a restart, and is not posted for another member who signs in at the prompt', async ({
  page,
  client,
  member,
}) => {
  await page.goto('/post');
  await describeTruck(page);
  await typeInto(field(page, 'Description'), 'Half typed');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('Half typed');
  await button(page, 'Next: photos').click();
  await priceTruck(page);

  await client.as(member, 'POST', '/me/sign-out');
  await button(page, 'Post ad').click();
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
  await expect(shown(page, 'The sign-in of Sample member has ended')).toBeVisible();
  await expectAccessible(page);
  await signUp(page);
  await expect(shown(page, 'Step 1 of 4')).toBeVisible();
  await page.goto('/my-ads');
  await expect(page.getByRole('tab')).toHaveText(['Current (0)', 'Drafts (0)', 'Ended (0)']);
});

test('a similar ad starts from a copy, and a new one from the last phone', async ({
  page,
  client,
  member,
}) => {
  await publish(client, member, truck({ attributes: { axles: 3 } }));
  await page.goto('/my-ads');
  await button(page, /^More for/).click();
  await button(page, 'Post a similar ad').click();
  await expect(field(page, 'Axles')).toHaveValue('3');
  await typeInto(field(page, 'Mileage'), '0');
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await button(page, 'Post ad').click();
  await expect(shown(page, '2 of 20 places used')).toBeVisible();

  await button(page, 'Post an ad').click();
  await page.getByRole('radio', { name: 'Tutoring' }).click();
  await typeInto(field(page, 'Title'), 'Lorry driving lessons');
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(field(page, 'Phone')).toHaveValue('+1 202 555 0142');
});

test('a photo that the server no longer has is uploaded again', async ({ page, client, member }) => {
  const forgotten = async (route) => {
    await route.fulfill({
      status: 201,
      json: { id: 'swept', url: '/favicon.ico', thumbUrl: '/favicon.ico' },
    });
  };
  await page.route('**/api/v1/photos', forgotten, { times: 1 });
  await page.goto('/post');
  await describeTruck(page);
  await button(page, 'Next: photos').click();
  await addPhotos(page, [await photoFile('red')]);
  await priceTruck(page);
  await button(page, 'Post ad').click();
  await expect(page.getByRole('article')).toContainText('Pending review');
  expect((await ownAds(client, member))[0].photos).toHaveLength(1);
});
