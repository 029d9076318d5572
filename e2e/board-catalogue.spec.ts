import { expectAccessible } from './support/accessibility';
import { approve, button, cards, field, flat, ownAds, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { typeInto } from './support/typing';

test.use({ settings: { DEMO_ADS: '0', CITY_DISTRICTS: 'Harbour,Old Town,Riverside' } });

test('one line starts a truck ad, and the next ad remembers the seller', async ({ page, client, member }) => {
  const vehicle = { model: 'FH 500' };
  await client.demo('ads', {
    ads: [28, 30, 32, 34, 36].map((price) => truck({ price: price * 1000, vehicle })),
  });
  await page.goto('/post');
  await typeInto(field(page, 'What are you selling?'), 'Volvo FH 500 2015 diesel 640 000 km');
  await expect(shown(page, '640,000 km')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use these details').click();
  await expect(field(page, 'Model')).toHaveValue('FH 500');
  await expect(page.getByRole('radio', { name: 'Diesel' })).toBeChecked();
  await page.getByRole('radio', { name: 'Harbour' }).click();
  await button(page, /^More details/).click();
  await typeInto(field(page, 'Power'), '353 kW');
  await page.getByRole('checkbox', { name: 'Retarder' }).click();
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(shown(page, '5 similar ads mostly ask €30,000 to €34,000.')).toBeVisible();
  await typeInto(field(page, 'Price'), '15k');
  await typeInto(field(page, 'Phone'), '087 123 456');
  await page.getByRole('radio', { name: 'Business seller' }).click();
  await button(page, 'Post ad').click();
  await expect(shown(page, /This phone number cannot exist/)).toBeVisible();
  await button(page, 'Use 15,000').click();
  await typeInto(field(page, 'Phone'), '087 123 4567');
  await button(page, 'Post ad').click();
  await expect(shown(page, 'Sent for review')).toBeVisible();
  expect(await ownAds(client, member)).toMatchObject([
    {
      subcategory: 'trucks',
      price: 15000,
      vehicle: { make: 'Volvo', model: 'FH 500', year: 2015, mileageKm: 640000 },
      attributes: { fuel: 'diesel', power: 480, features: ['retarder'], district: 'Harbour' },
    },
  ]);

  await button(page, 'Post an ad').click();
  await typeInto(field(page, 'What are you selling?'), 'Sofa');
  await button(page, 'Choose a category myself').click();
  await page.getByRole('radio', { name: 'Antiques and collecting' }).click();
  await button(page, 'Next: photos').click();
  await button(page, 'Use “Sofa for sale”').click();
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(page.getByRole('radio', { name: 'Business seller' })).toBeChecked();
});

test('a price in the line moves to the price step, also with a category chosen by hand', async ({
  page,
  member: _,
}) => {
  await page.goto('/post');
  await typeInto(field(page, 'What are you selling?'), 'Scania R450 2016 410 000 km €24,500 ono');
  await expect(shown(page, /^€24,500$/)).toBeVisible();
  await button(page, 'Use these details').click();
  await expect(field(page, 'Title')).toHaveValue('Scania R450 2016 410 000 km');
  await expect(page.getByRole('radio', { name: 'Used' })).toBeChecked();
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(field(page, 'Price')).toHaveValue('24,500');
  await expect(page.getByRole('radio', { name: 'Negotiable' })).toBeChecked();

  await page.goto('/post');
  await typeInto(field(page, 'What are you selling?'), 'Didgeridoo for 80 euros');
  await expect(shown(page, /We can’t tell/)).toBeVisible();
  await page.getByRole('radio', { name: 'Books and music' }).click();
  await expect(field(page, 'Title')).toHaveValue('Didgeridoo');
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(field(page, 'Price')).toHaveValue('80');
});

test('a line’s price goes with the line, and leaves the seller’s own alone', async ({ page, member: _ }) => {
  const line = field(page, 'What are you selling?');
  // By keyboard, since a tap this soon on one spot could count as the second of a double tap.
  async function press(...names: string[]) {
    for (const name of names) {
      await expect(button(page, name)).toBeEnabled();
      await button(page, name).press('Enter');
    }
  }
  async function retype(text: string) {
    await press('Back', 'Back', 'Back');
    await typeInto(line, text);
  }
  async function expectPrice(price: string) {
    await press('Next: photos', 'Next: price');
    await expect(field(page, 'Price')).toHaveValue(price);
  }

  await page.goto('/post');
  await typeInto(line, 'Green sofa €120 ono');
  await press('Use these details', 'Back');
  await expect(line).toHaveValue('Green sofa €120 ono');
  await press('Next: details');
  await expectPrice('120');

  await retype('Green sofa €90');
  await expect(shown(page, /^€90$/)).toBeVisible();
  await press('Next: details');
  await expectPrice('90');
  await expect(page.getByRole('radio', { name: 'Fixed' })).toBeChecked();

  await page.route('**/ads/proposal*', (route) => route.abort());
  await retype('Green sofa €70');
  await press('Next: details');
  await expectPrice('');
  await page.unrouteAll();

  await typeInto(field(page, 'Price'), '300');
  await retype('Green sofa, new legs €20');
  await press('Use these details');
  await expect(field(page, 'Title')).toHaveValue('Green sofa, new legs €20');
  await expectPrice('300');
});

test('a business card with a price drop is as tall as a private one', async ({ page, client, member }) => {
  for (const sellerType of ['private', 'business']) {
    const ad = truck({ title: 'Refrigerated lorry', attributes: { sellerType, district: 'Harbour' } });
    const { id } = await publish(client, member, ad);
    await client.as(member, 'PUT', `/ads/${id}`, { ...ad, price: 29500 });
  }
  await page.goto(`/sellers/${member.id}`);
  await expect(cards(page)).toHaveText([/Business.*€2,000/, /€2,000/]);
  const [business, other] = await Promise.all((await cards(page).all()).map((card) => card.boundingBox()));
  expect(business?.height).toBe(other?.height);
});

test('at twice the size, a card’s price stays clear of its heart', async ({ page, client, member }) => {
  await publish(client, member, truck({ title: 'Dear lorry', price: 131500 }));
  await page.setViewportSize({ width: 195, height: 422 });
  await page.goto(`/sellers/${member.id}`);
  const price = await cards(page).getByText('€131,500').boundingBox();
  const heart = await cards(page).locator('> :last-child').boundingBox();
  expect(price!.height).toBeLessThan(30);
  expect(price!.x + price!.width).toBeLessThanOrEqual(heart!.x);
});

test('a slow proposal leaves the list alone once the seller has touched it', async ({ page, member: _ }) => {
  const held = [];
  await page.route('**/ads/proposal*', (route) => held.push(route));
  await page.goto('/post');
  await typeInto(field(page, 'What are you selling?'), 'Scania R450');
  await expect.poll(() => held.at(-1)?.request().url()).toContain('R450');
  for (const type of ['touchstart', 'touchcancel'])
    await page
      .getByRole('radio', { name: 'Buses' })
      .dispatchEvent(type, { changedTouches: [{ identifier: 0 }] });
  const answered = page.waitForResponse(/R450/);
  await held.at(-1).continue();
  await page.unrouteAll();
  await (await answered).finished();
  await expectAccessible(page);
  await expect(page.getByRole('radio', { name: 'Buses' })).toBeVisible();
  await expect(button(page, 'Use these details')).toHaveCount(0);

  await field(page, 'What are you selling?').pressSequentially(' 2016');
  await expect(button(page, 'Use these details')).toBeVisible();
});

test('a wanted ad needs no details, and is listed apart', async ({ page, client, member }) => {
  await client.demo('ads', { ads: [truck({ vehicle: { make: 'DAF', model: 'XF 480' } })] });
  await page.goto('/post');
  await page.getByRole('tab', { name: 'I’m looking for' }).click();
  await page.getByRole('radio', { name: 'Trucks' }).click();
  await page.getByRole('radio', { name: 'DAF' }).click();
  await page.getByRole('radio', { name: 'XF 480' }).click();
  await button(page, 'Next: photos').click();
  await button(page, 'Next: price').click();
  await expect(field(page, 'Budget')).toHaveValue('');
  await typeInto(field(page, 'Phone'), '087 123 4567');
  await button(page, 'Post ad').click();
  await expect(shown(page, 'Sent for review')).toBeVisible();
  await approve(client, (await ownAds(client, member))[0]);

  await page.goto('/classifieds?q=daf');
  await expect(cards(page)).toHaveText([/€31,500/]);
  await button(page, 'Wanted ads').click();
  await expect(cards(page)).toHaveText([/Wanted.*DAF XF 480/]);
  await page.goto(`/sellers/${member.id}`);
  await expect(cards(page)).toHaveText([/Wanted/]);

  await page.goto('/my-ads');
  await button(page, 'Mark found').click();
  await button(page.getByRole('dialog'), 'Mark found').click();
  await page.getByRole('tab', { name: 'Ended (1)' }).click();
  await expect(shown(page, /^Found$/)).toBeVisible();
});

test('the seller overrules a line’s “wanted”, and another make starts afresh', async ({
  page,
  member: _,
}) => {
  await page.goto('/post');
  await typeInto(field(page, 'What are you selling?'), 'Volvo FH 500 640 000 km, quick sale wanted');
  await expect(page.getByRole('tab', { name: 'I’m looking for', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'I’m offering' }).click();
  await button(page, 'Use these details').click();
  await expect(shown(page, /Buyers filter by these/)).toBeVisible();
  await expect(field(page, 'Mileage')).toHaveValue(/^640/);

  await button(page, 'Back').click();
  await typeInto(field(page, 'What are you selling?'), 'Scania tipper 2018');
  await button(page, 'Use these details').click();
  await expect(field(page, 'Make')).toHaveValue('Scania');
  await expect(field(page, 'Model')).toHaveValue('');
  await expect(field(page, 'Mileage')).toHaveValue('');
});

test('a refusal shows its topmost field, whether a choice or a text', async ({ page, member: _ }) => {
  await page.goto('/post');
  await page.getByRole('radio', { name: 'Flats' }).click();
  await typeInto(field(page, 'Title'), 'Bright flat');
  await typeInto(field(page, 'District'), 'Atlantis');
  await button(page, /^More details/).click();
  await typeInto(field(page, 'Floor'), '2');
  await button(page, 'Next: photos').click();
  await expect(shown(page, /^Choose one$/)).toBeInViewport();
  await page.getByRole('radio', { name: 'For sale' }).click();
  await button(page, 'Next: photos').click();
  await expect(field(page, 'District')).toBeFocused();
  await expect(page.getByRole('alert').filter({ hasText: /district/ })).toBeInViewport({ ratio: 1 });
});

test('a buyer filters flats by features and district, and can text the seller', async ({ page, client }) => {
  const rental = { deal: 'rent-month', rooms: '2,5', area: '72,14 m²', district: 'Riverside' };
  await client.demo('ads', {
    ads: [
      flat('With both', { ...rental, features: ['balcony', 'lift'], sellerType: 'business' }),
      flat('With one', { ...rental, features: ['balcony'] }),
    ],
  });
  await page.goto('/classifieds?category=real-estate&subcategory=flats');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Lift 1' }).click();
  await page.getByRole('checkbox', { name: 'Balcony 1' }).click();
  await page.getByRole('checkbox', { name: 'Riverside 1' }).click();
  await button(page, /^More filters/).click();
  await page.getByRole('checkbox', { name: 'Business seller 1' }).click();
  await button(page, 'Show 1 ad').click();
  await expect(cards(page)).toHaveText([/Business.*2\.5 rooms · 72\.14 m²Riverside/]);
  await cards(page).getByRole('link').click();
  await expect(shown(page, 'Balcony, Lift')).toBeVisible();
  await page.evaluate(
    () => void (window.open = (address) => (sessionStorage.setItem('opened', String(address)), null)),
  );
  await button(page, 'Text seller').click();
  expect(await page.evaluate(() => sessionStorage.getItem('opened'))).toBe('sms:+12025550143');
});

test('an owner sees why an edit was rejected, discards it, and renews all', async ({
  page,
  client,
  member,
}) => {
  const { id } = await publish(client, member, truck());
  await publish(client, member, truck({ title: 'Second truck' }));
  const { revision } = await client.as(member, 'PUT', `/ads/${id}`, truck({ title: 'Best truck ever' }));
  await page.goto(`/ads/${id}`);
  await expect(shown(page, /Your change is in review/)).toBeVisible();
  await client.backoffice(`/ads/${id}/reject`, { revision, reason: 'No boasting' });
  await page.reload();
  await expect(shown(page, 'Your change was rejected: No boasting')).toBeVisible();

  await client.demo('clock', { now: new Date(Date.now() + 24 * 86_400_000).toISOString() });
  await page.goto('/my-ads');
  await button(page, 'Fix and resubmit').click();
  await expect(shown(page, 'The moderator’s reason: No boasting')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard change').click();
  await button(page.getByRole('dialog'), 'Discard change').click();
  await expect(shown(page, /No boasting/)).toHaveCount(0);
  await button(page, 'Renew all 2 that are due').click();
  await expect(shown(page, 'Active · 30 days left')).toHaveCount(2);
});

test('renewing all again after a lost reply says that nothing is left', async ({ page, client, member }) => {
  for (const title of ['Tipper to renew', 'Tanker to renew']) await publish(client, member, truck({ title }));
  await client.demo('clock', { now: new Date(Date.now() + 24 * 86_400_000).toISOString() });
  await page.goto('/my-ads');
  const renewAll = button(page, 'Renew all 2 that are due');
  await page.route('**/me/ads/renew*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await renewAll.click();
  await expect(shown(page, /can’t be reached/)).toBeVisible();
  // A tap this soon could count as the second of a double tap.
  await renewAll.press('Enter');
  await expect(shown(page, 'Nothing is left to renew.')).toBeVisible();
  await expect(shown(page, 'Active · 30 days left')).toHaveCount(2);
});
