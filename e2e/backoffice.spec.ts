import { button, ownAds, photoFile, publish, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice, expectTidy, link, press, title } from './support/office';
import { typeInto } from './support/typing';

// A server of its own, so that the queue holds only what these tests post.
test.use({ settings: { CONTACT_EMAIL: 'moderators@example.com' } });

test.beforeEach(({ page, server }) => enterBackOffice(page, server));

test('one key decides a post and opens the next', async ({ page, client }) => {
  const refusals = [];
  page.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && refusals.push(message.text()),
  );
  const seller = await client.demo('members');
  const headers = { authorization: `Bearer ${seller.token}` };
  const photoIds = [];
  for (const colour of ['steelblue', 'tan', 'darkseagreen']) {
    const upload = await page.request.post('/api/v1/photos', {
      headers,
      multipart: { file: await photoFile(colour) },
    });
    photoIds.push((await upload.json()).id);
  }
  const edited = await publish(client, seller, truck({ title: 'Scania R450 curtainsider' }));
  await client.as(seller, 'POST', '/ads', truck({ photoIds }));
  await client.as(
    seller,
    'POST',
    '/ads',
    truck({ title: 'MAN TGS tipper', description: 'More at www.example.com' }),
  );
  await client.as(
    seller,
    'PUT',
    `/ads/${edited.id}`,
    truck({ title: 'Scania R450, new tyres', vehicle: { mileageKm: 650000 } }),
  );

  await page.reload();
  await expect(link(page, 'All 3')).toBeVisible();
  await expectTidy(page);
  await press(page, 'r', 'Volvo FH 500 tractor unit');
  await expect(page.getByRole('img', { name: 'Photo 1 of 3' })).toHaveJSProperty('naturalWidth', 800);
  await expectTidy(page);

  await press(page, 'a', 'MAN TGS tipper');
  await expect(page.getByText('Link or email in the text')).toBeVisible();
  await page.getByLabel('Note to the author').pressSequentially('Add 1 photo as well.');
  await page.getByLabel('Note to the author').blur();
  await press(page, '5', 'Scania R450, new tyres');
  await expect(page.getByRole('row', { name: 'Mileage 640,000 km 650,000 km' })).toBeVisible();
  await expectTidy(page);
  await press(page, 'a', 'Queue');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  expect(await ownAds(client, seller)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Volvo FH 500 tractor unit', status: 'active' }),
      expect.objectContaining({ title: 'Scania R450, new tyres', status: 'active' }),
      expect.objectContaining({
        rejectionReason: 'Links and contact details do not belong in the text. Add 1 photo as well.',
      }),
    ]),
  );
  expect(refusals).toEqual([]);
});

test('several are approved at once, and a reported one is taken down', async ({ page, client }) => {
  const seller = await client.demo('members');
  const ad = await client.as(seller, 'POST', '/ads', truck({ title: 'Iveco Daily box van' }));
  await client.as(seller, 'POST', '/ads', truck({ title: 'DAF XF tractor unit' }));
  await page.reload();
  await page.getByLabel('Select all').check();
  await button(page, 'Approve selected').click();
  await expect(page.getByRole('status')).toHaveText('Approved 2.');

  const report = {
    targetType: 'ad',
    targetId: ad.id,
    reason: 'scam',
    note: 'Wants a deposit before a viewing.',
  };
  await client.as(await client.demo('members'), 'POST', '/reports', report);
  await page.reload();
  await link(page, 'Reported 1').click();
  await link(page, 'Iveco Daily box van').click();
  await expect(page.getByText(report.note)).toBeVisible();
  await expectTidy(page);
  await button(page, 'It looks like a scam.').click();
  await expect(page.getByRole('status')).toContainText('Took down');
  await expect(client.as(null, 'GET', `/ads/${ad.id}`)).rejects.toThrow('404');
});

test('the other pages work on a small phone', async ({ page, client }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await publish(client, await client.demo('members'), truck({ title: 'Renault Magnum tanker' }));

  await link(page, 'Words').click();
  await typeInto(page.getByLabel('Words and phrases'), 'magnum');
  await button(page, 'Save the list').click();
  await expect(page.getByRole('status')).toBeVisible();
  await expectTidy(page);

  await link(page, 'Ads').click();
  await typeInto(page.getByRole('searchbox'), 'renault');
  await button(page, 'Search').click();
  await expectTidy(page);
  await link(page, 'Renault Magnum tanker').click();
  await expect(page.getByText('Listed word: magnum')).toBeVisible();
  await link(page, 'Sample member').first().click();
  await button(page, 'Make a moderator').click();
  await expect(button(page, 'Remove as a moderator')).toBeVisible();
  await expectTidy(page);

  for (const section of ['Members', 'Audit']) {
    await link(page, section).click();
    await expect(title(page, section)).toBeVisible();
    await expectTidy(page);
  }
  await expect(page.getByText('Made a moderator of Sample member')).toBeVisible();
  await button(page, 'Sign out').click();
  await page.goto('/backoffice');
  await expect(title(page, 'Sign in')).toBeVisible();
  await page.goto('/contact');
  await expect(link(page, 'moderators@example.com')).toBeVisible();
});
