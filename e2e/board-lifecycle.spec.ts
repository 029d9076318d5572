import { expectAccessible } from './support/accessibility';
import { approve, button, field, ownAds, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { doubleTap, typeInto } from './support/typing';

// The clock moves by a month here, which would end the ads of other files.
test.use({ settings: { SUITE: 'lifecycle' } });

test('an ad is rejected, fixed, approved, edited, expires, is renewed, sold and deleted', async ({
  page,
  client,
  member,
}) => {
  const posted = await client.as(member, 'POST', '/ads', truck({ attributes: { fuel: 'diesel' } }));
  const card = page.getByRole('article');
  const approveLatest = async () => approve(client, (await ownAds(client, member))[0]);

  await test.step('rejected and fixed', async () => {
    await client.backoffice(`/ads/${posted.id}/reject`, {
      revision: posted.revision,
      reason: 'Say which cab it has.',
    });
    await page.goto('/classifieds');
    await button(page, 'Inbox, 1').click();
    await expect(shown(page, 'Say which cab it has.')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: /Rejected/ }).click();
    await expect(card).toContainText('Say which cab it has.');
    await button(page, 'Fix and resubmit').click();
    await expect(page.getByRole('radio', { name: 'Diesel' })).toBeChecked();
    await typeInto(field(page, 'Description'), 'Globetrotter cab.');
    await button(page, 'Save changes').click();
    await expect(card).toContainText('Pending review');
  });

  await test.step('approved, then edited while it stays live', async () => {
    await approveLatest();
    await page.goto('/my-ads');
    await expect(card).toContainText('Active · 30 days left');
    await expect(button(page, 'Renew')).toHaveCount(0);
    await button(page, 'Edit').click();
    await typeInto(field(page, 'Title'), 'Volvo FH 500 Globetrotter');
    await button(page, 'Next: photos').click();
    await button(page, 'Next: price').click();
    await typeInto(field(page, 'Price'), '29,500');
    await button(page, 'Save changes').click();
    await expect(card).toContainText('Your change is in review');
    expect(await client.as(null, 'GET', `/ads/${posted.id}`)).toMatchObject({
      title: posted.title,
      price: 29500,
    });
    await approveLatest();
    await page.goto(`/ads/${posted.id}`);
    await expect(page.getByRole('heading', { name: 'Volvo FH 500 Globetrotter' })).toBeVisible();
    await expect(shown(page, 'was €31,500')).toBeVisible();
  });

  await test.step('expired and renewed', async () => {
    await client.demo('clock', { now: new Date(Date.now() + 31 * 86_400_000).toISOString() });
    await page.goto('/my-ads');
    await expect(shown(page, 'You have no ads yet — post one')).toBeVisible();
    await page.getByRole('tab', { name: 'Ended (1)' }).click();
    await expect(card).toContainText('Expired');
    await button(page, 'Renew').click();
    await page.getByRole('tab', { name: 'Current (1)' }).click();
    await expect(card).toContainText('Active · 30 days left');
  });

  await test.step('sold and deleted', async () => {
    await button(page, 'Mark sold').click();
    await expectAccessible(page);
    await button(page.getByRole('dialog'), 'Mark sold').click();
    await page.getByRole('tab', { name: 'Ended (1)' }).click();
    await expect(card).toContainText('Sold');
    await expect(button(page, 'Edit')).toHaveCount(0);
    await button(page, /^More for/).click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'Delete this ad?')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(page.getByRole('tab', { name: 'Ended (0)' })).toBeVisible();
  });
});

test('saving a live ad unchanged keeps its price and needs no review', async ({ page, client, member }) => {
  const { id } = await publish(client, member, truck({ price: '150,000', phone: '087 123 4567' }));
  await page.goto(`/post?edit=${id}`);
  await button(page, 'Save changes').click();
  await expect(page.getByRole('article')).toContainText('€150,000');
  expect(await ownAds(client, member)).toMatchObject([{ status: 'active', price: 150000, edit: null }]);
});

test('an unsent change comes back, and can be discarded', async ({ page, client, member }) => {
  await publish(client, member, truck());
  await page.goto('/my-ads');
  await button(page, 'Edit').click();
  await typeInto(field(page, 'Description'), 'Second thoughts');
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Description')).toHaveValue('Second thoughts');
  await button(page, 'Discard them').click();
  await expect(field(page, 'Description')).toHaveValue('One owner.');
});

test('an expired ad is not called live, and is renewed on its page or by a double tap', async ({
  page,
  client,
  member,
}) => {
  const inDays = (days) =>
    client.demo('clock', { now: new Date(Date.now() + days * 86_400_000).toISOString() });
  const { id } = await publish(client, member, truck());
  await client.as(member, 'PUT', `/ads/${id}`, truck({ title: 'Another title' }));
  await inDays(31);
  await page.goto('/my-ads?tab=ended');
  await expect(shown(page, /^Your change is in review.$/)).toBeVisible();
  await button(page, 'Mark sold').click();
  await expect(page.getByRole('dialog')).toContainText('can then no longer be renewed');
  await page.goto(`/ads/${id}`);
  await expect(shown(page, 'This ad has expired.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Renew').click();
  await expect(shown(page, 'This ad has expired.')).toHaveCount(0);

  await inDays(58);
  await page.goto('/my-ads');
  await doubleTap(button(page, 'Renew'));
  await expect(page.getByRole('article')).toContainText('30 days left');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
