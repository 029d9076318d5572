import { button, ownAds, photoFile, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice, expectTidy, link, press, title } from './support/office';
import { typeInto } from './support/typing';

// A server of its own, so that the queue holds only what these tests post.
test.use({ settings: { CONTACT_EMAIL: 'queue@example.com' } });

let sellers = [];

async function newSeller(client) {
  const seller = await client.demo('members');
  sellers.push(seller);
  return seller;
}

async function upload(page, seller, colour) {
  const headers = { authorization: `Bearer ${seller.token}` };
  const reply = await page.request.post('/api/v1/photos', {
    headers,
    multipart: { file: await photoFile(colour) },
  });
  return (await reply.json()).id;
}

test.beforeEach(({ page, server }) => enterBackOffice(page, server));
test.afterEach(async ({ client }) => {
  for (const seller of sellers) await client.as(seller, 'DELETE', '/me');
  sellers = [];
});

test('a queue of 200 is cleared, and none of its ten bad ads is approved in bulk', async ({
  page,
  client,
}) => {
  test.slow();
  const [victim, offender, cheat] = [
    await newSeller(client),
    await newSeller(client),
    await newSeller(client),
  ];
  const story = 'Bought new by my father, kept in a dry barn and driven only at harvest time.';
  await client.demo('ads', { ads: Array(5).fill(truck()) });
  await publish(
    client,
    victim,
    truck({ title: 'Farm lorry', description: story, photoIds: [await upload(page, victim, 'tan')] }),
  );
  const removed = await publish(client, offender, truck({ title: 'Bad: removed', phone: '+1 202 555 0199' }));
  await client.backoffice(`/ads/${removed.id}/take-down`, { reason: 'Scam' });
  const reported = await publish(client, cheat, truck({ title: 'Bad: reported' }));

  const cheatWith = (name, fields) => () =>
    client.as(cheat, 'POST', '/ads', truck({ title: `Bad: ${name}`, ...fields }));
  const plants = [
    cheatWith('phone', { description: 'Ring 085 012 3456.' }),
    cheatWith('spelled phone', { description: 'zero eight five zero one two three four five six' }),
    cheatWith('link', { description: 'Pay at www.example.com' }),
    cheatWith('email', { description: 'Write to deals@mail.example' }),
    cheatWith('copied text', { description: story }),
    cheatWith('copied photo', { photoIds: [await upload(page, cheat, 'tan')] }),
    cheatWith('price', { price: 900 }),
    cheatWith('known phone', { phone: '+1 202 555 0199' }),
    () => client.as(offender, 'POST', `/ads/${removed.id}/submit`),
    async () => {
      await client.as(
        cheat,
        'PUT',
        `/ads/${reported.id}`,
        truck({ title: 'Bad: reported', description: 'Deposit first.' }),
      );
      await client.as(victim, 'POST', '/reports', {
        targetType: 'ad',
        targetId: reported.id,
        reason: 'scam',
      });
    },
  ];
  for (const [yard, plant] of plants.entries()) {
    const dealer = await newSeller(client);
    const description = `Yard ${yard} inspects and services every lorry, and takes your old one in part exchange.`;
    for (let n = 0; n < 19; n++)
      await client.as(
        dealer,
        'POST',
        '/ads',
        truck({ title: `MAN TGS 26.4${yard}0, 2015, ${300 + n} 000 km`, description }),
      );
    await plant();
  }

  await page.reload();
  for (const tab of ['All 200', 'Reported 1', 'Flagged 9', 'Clean 190'])
    await expect(link(page, tab)).toBeVisible();
  await expectTidy(page);
  while (await page.getByLabel('Select all').isVisible()) {
    await page.getByLabel('Select all').check();
    await Promise.all([page.waitForEvent('load'), button(page, 'Approve selected').click()]);
  }
  await expect(link(page, 'All 10')).toBeVisible();
  const left = page.getByRole('checkbox', { name: 'Select Bad:' });
  await expect(left).toHaveCount(10);

  for (const box of await left.all()) await box.check();
  await page.getByText('Reject…').click();
  await page.getByLabel('Reason').selectOption('This may not be offered here.');
  await expectTidy(page);
  await button(page, 'Reject selected').click();
  await expect(page.getByRole('status')).toHaveText('Rejected 10.');
  await press(page, 'r', 'Bad: reported');
  await expect(page.getByText('1 report', { exact: true })).toBeInViewport();
  await press(page, '1', 'Queue');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await client.as(null, 'GET', '/ads/facets')).total).toBe(190 + 6);
});

test('a double tap, a doubled key and a held key each decide one ad', async ({ page, client }) => {
  const seller = await newSeller(client);
  for (let n = 0; n < 8; n++) await client.as(seller, 'POST', '/ads', truck({ title: `Lorry ${n}` }));
  await page.reload();
  await press(page, 'r', 'Lorry 0');
  const { x, y } = await button(page, 'Approve').boundingBox();
  const twice = (act, gap) => () => Promise.all([act(), page.waitForTimeout(gap).then(act)]);
  const ways = [
    ...[120, 300, 450].flatMap((gap) => [
      twice(() => page.mouse.click(x + 20, y + 20), gap),
      twice(() => page.keyboard.press('a'), gap),
    ]),
    async () => {
      for (let repeat = 0; repeat < 40; repeat++)
        await Promise.all([page.keyboard.down('a'), page.waitForTimeout(40)]);
      await page.keyboard.up('a');
    },
  ];
  for (const [done, decide] of ways.entries()) {
    await decide();
    await expect(title(page, `Lorry ${done + 1}`)).toBeVisible();
    await page.waitForLoadState();
    await page.waitForTimeout(800);
    expect((await ownAds(client, seller)).filter(({ status }) => status === 'active')).toHaveLength(done + 1);
  }

  await page.getByLabel('Or correct the subcategory').selectOption('Transport › Buses');
  await button(page, 'Move and publish').click();
  await expect(title(page, 'Queue')).toBeVisible();
  expect((await ownAds(client, seller))[0]).toMatchObject({ status: 'active', subcategory: 'buses' });
});

test('going back to a queue that has moved on leaves no tick on a flagged ad', async ({ page, client }) => {
  const seller = await newSeller(client);
  const clean = await client.as(
    seller,
    'POST',
    '/ads',
    truck({ title: 'Clean lorry', phone: '+1 202 555 0166' }),
  );
  await client.as(
    seller,
    'POST',
    '/ads',
    truck({ title: 'Bad lorry', description: 'Pay at www.example.com' }),
  );
  await page.reload();
  await page.getByLabel('Select all').check();
  await press(page, 'r', 'Clean lorry');
  await client.backoffice(`/ads/${clean.id}/approve`, { revision: clean.revision });
  await page.goBack({ waitUntil: 'networkidle' });
  await expect(link(page, 'All 1')).toBeVisible();
  await expect(page.getByLabel('Select Bad lorry')).not.toBeChecked();
});

test('an edit’s photos keep to their columns on a small phone', async ({ page, client }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const seller = await newSeller(client);
  const ad = await publish(client, seller, truck({ photoIds: [await upload(page, seller, 'teal')] }));
  await client.as(seller, 'PUT', `/ads/${ad.id}`, truck({ photoIds: [await upload(page, seller, 'gold')] }));
  for (const path of ['/backoffice', `/backoffice/posts/ad/${ad.id}`]) {
    await page.goto(path);
    const [before, after] = await Promise.all(
      (await page.getByRole('table').getByRole('img').all()).map((photo) => photo.boundingBox()),
    );
    expect(before.x + before.width).toBeLessThan(after.x);
    await expectTidy(page);
  }
});

test.describe('the app', () => {
  test('shows a banned seller the ban, their photo and a password link’s notice', async ({
    page,
    client,
    member,
  }) => {
    await publish(
      client,
      member,
      truck({ phone: '+1 202 555 0177', photoIds: [await upload(page, member, 'plum')] }),
    );
    await page.goto(`/backoffice/members/${member.id}`);
    await typeInto(page.getByLabel('Reason for a ban'), 'Scams');
    await button(page, 'Ban this member').click();
    await expect(page.getByRole('status')).toContainText('Banned');
    await button(page, 'Issue a password link').click();
    await expect(page.getByLabel('Send this to the member')).toBeVisible();

    await page.goto('/my-ads');
    await expect(shown(page, 'nobody else can see your ads: Scams')).toBeVisible();
    await expect(shown(page, 'Hidden by the ban')).toBeVisible();
    await expect(shown(page, /active/i)).toHaveCount(0);
    await expect(page.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 400);
    await page.goto('/inbox');
    await expect(shown(page, 'A moderator issued a password link')).toBeVisible();
  });

  test('tells the author of a hidden review why, and that its edit waits', async ({
    page,
    client,
    member,
  }) => {
    const review = { targetType: 'organisation', targetId: 'sample-lido', rating: 1, text: 'A rude review.' };
    const { id } = await client.as(member, 'PUT', '/reviews', review);
    await page.goto(`/backoffice/posts/review/${id}`);
    await button(page, 'It is spam.').click();
    await expect(page.getByRole('status')).toContainText('Took down a review of');

    await page.goto('/inbox');
    await expect(shown(page, 'It is spam.')).toBeVisible();
    await shown(page, 'Your review of').click();
    await button(page, 'Edit').click();
    await button(page, 'Submit review').click();
    await expect(shown(page, 'Sent to a moderator')).toBeVisible();
    await expect(shown(page, 'Waiting for a moderator')).toBeVisible();
  });

  test('says why a phone or a résumé is withheld', async ({ page, client, member }) => {
    const {
      ids: [lastAd, ...ads],
    } = await client.demo('ads', { ads: Array(301).fill(truck()) });
    for (const id of ads) await client.as(member, 'GET', `/ads/${id}`);
    await page.goto(`/ads/${lastAd}`);
    await expect(shown(page, 'you have opened 300 ads within an hour')).toBeVisible();
    await expect(button(page, 'Call seller')).toHaveCount(0);

    await client.as(member, 'PATCH', '/me', { isEmployer: true });
    const resume = { position: 'Welder', experience: 'Eight years in a shipyard.', phone: '+1 202 555 0142' };
    const postResume = async () =>
      (await client.as(await client.demo('members'), 'POST', '/resumes', resume)).id;
    for (let n = 0; n < 50; n++) await client.as(member, 'GET', `/resumes/${await postResume()}`);
    await page.goto(`/resumes/${await postResume()}`);
    await expect(shown(page, 'You can open 50 different résumés a day')).toBeVisible();
  });
});
