import { expectAccessible } from './support/accessibility';
import { button, describeTruck, field, ownAds, publish, shown, truck } from './support/board';
import { expect, test } from './support/fixtures';
import { enterBackOffice } from './support/office';
import { fillSignIn, fillSignUp, openSignInWindow, sampleAccount, signIn, signUp } from './support/sign-in';
import { typeInto } from './support/typing';

const link = (page, name) => page.getByRole('link', { name });
const deviceData = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(shown(page, 'You are browsing as a guest')).toBeVisible();
}

test('a member who opens the sign-in screen is not told that their sign-in has ended', async ({
  page,
  member: _,
}) => {
  await page.goto('/more');
  await expect.poll(() => deviceData(page)).toContain('Sample member');
  await page.goto('/sign-in');
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
  await expect(shown(page, 'has ended')).toHaveCount(0);
});

test('More leads to every section', async ({ page, member: _ }) => {
  await page.goto('/more');
  await expect(shown(page, 'Sample member')).toBeVisible();
  await expectAccessible(page);
  const sections = {
    News: 'News',
    Jobs: 'Jobs',
    Promotions: 'Promotions',
    Leisure: 'Leisure',
    'Photo reports': 'Photo reports',
    Weather: 'Weather',
    'Emergency numbers': 'Emergency numbers',
    'My ads': 'My ads',
    Favourites: /Saved|Favourites/,
    'My tickets': 'My tickets',
    'My reviews': 'My reviews',
    'My résumés and vacancies': 'My posts',
    Inbox: 'Inbox',
    'Notification settings': 'Notification settings',
    'Blocked members': 'Blocked members',
  };
  for (const [name, title] of Object.entries(sections)) {
    await link(page, name).click();
    await expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
    await button(page, 'Back').click();
  }
  for (const name of ['Terms and privacy', 'Contact']) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), link(page, name).click()]);
    await expect(opened.getByRole('heading', { level: 1, name })).toBeVisible();
    await expectAccessible(opened);
  }
});

for (const host of ['127.0.0.1', 'localhost']) {
  test(`on ${host} a guest signs up, signs out without a trace, and can pick another account`, async ({
    page,
    server,
  }) => {
    await page.goto(`${server.url.replace('127.0.0.1', host)}/more`);
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await link(page, 'My tickets').click();
    const first = await signUp(page);
    await expect(shown(page, 'You have no tickets yet')).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, first.email)).toBeVisible();
    await expect.poll(() => deviceData(page)).toContain(first.email);
    const token = await page.evaluate(() => localStorage.getItem('session-token'));

    await signOut(page);
    await expect.poll(() => deviceData(page)).not.toContain(first.email);
    expect(
      (await page.request.get('/api/v1/me', { headers: { authorization: `Bearer ${token}` } })).status(),
    ).toBe(401);

    await button(page, 'Sign in').click();
    const second = await signUp(page);
    await expect(shown(page, second.email)).toBeVisible();
  });
}

test('signing out saves a draft to the account first, and asks about one that it cannot save', async ({
  page,
  client,
  member,
}) => {
  for (const year of ['2015', '1940']) {
    await page.goto('/post');
    await describeTruck(page, year);
    await expect(field(page, 'Title')).toHaveValue(`Volvo FH 500, ${year}`);
    await expect.poll(() => deviceData(page)).toContain(`Volvo FH 500, ${year}`);
  }
  await page.goto('/more');
  const sheet = page.getByRole('dialog');
  const tryToLeave = async () => {
    await button(page, 'Sign out').click();
    await button(sheet, 'Sign out').click();
    await expect(sheet.getByRole('status')).toHaveText('Volvo FH 500, 1940');
  };
  await tryToLeave();
  await button(sheet, 'Stay signed in').click();
  expect(await ownAds(client, member, 'drafts')).toMatchObject([{ title: 'Volvo FH 500, 2015' }]);

  await tryToLeave();
  await button(sheet, 'Discard and sign out').click();
  await expect(shown(page, 'You are browsing as a guest')).toBeVisible();
  await expect.poll(() => deviceData(page)).not.toContain('Volvo');
});

test('a forgotten password is reset through a moderator’s link', async ({ page, context, server }) => {
  await page.goto('/more');
  await button(page, 'Sign in').click();
  const account = await signUp(page, { ...sampleAccount(), name: 'Sample forgetter' });
  await signOut(page);

  await button(page, 'Sign in').click();
  const form = await openSignInWindow(page);
  await fillSignIn(form, { ...account, password: 'not the one' });
  await expect(form.getByRole('alert')).toContainText('The email or the password is wrong');
  await expect(form.getByLabel('Email')).toHaveValue(account.email);
  await expectAccessible(form);
  await link(form, 'Create an account').click();
  await fillSignUp(form, { ...account, password: 'short' });
  await expect(form.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(form);
  await link(form, 'I already have an account').click();
  await link(form, 'Forgot your password?').click();
  await expect(link(form, 'Contact a moderator')).toBeVisible();
  await expectAccessible(form);
  await form.close();

  const office = await context.newPage();
  await enterBackOffice(office, server);
  await link(office, 'Members').click();
  await typeInto(office.getByRole('searchbox'), account.email);
  await button(office, 'Search').click();
  await link(office, account.name).click();
  await button(office, 'Issue a password link').click();
  await office.goto(await office.getByLabel('Send this to the member').inputValue());
  await expectAccessible(office);
  await typeInto(office.getByLabel('New password'), 'a brand new one');
  await button(office, 'Save password').click();
  await expect(office.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await office.close();

  await signIn(page, { ...account, password: 'a brand new one' });
  await expect(shown(page, account.email)).toBeVisible();
});

test('a notice that is switched off never arrives, and a block can be lifted', async ({
  page,
  client,
  member,
}) => {
  await page.goto('/notification-settings');
  const moderation = page.getByRole('switch', { name: /^Moderation/ });
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    moderation.click(),
  ]);
  await expect(moderation).not.toBeChecked();
  await expectAccessible(page);
  await publish(client, member, truck());
  expect((await client.as(member, 'GET', '/me/notices')).items).toEqual([]);

  await client.as(member, 'PUT', `/me/blocks/${(await client.demo('members')).id}`);
  await page.goto('/blocked');
  await expect(button(page, 'Unblock Sample member')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Sample member').click();
  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();
});

test('a banned member reads why, and deletes the account', async ({
  page,
  context,
  client,
  member,
  server,
}) => {
  const office = await context.newPage();
  await enterBackOffice(office, server);
  await office.goto(`/backoffice/members/${member.id}`);
  await typeInto(office.getByLabel('Reason for a ban'), 'Repeated scams');
  await button(office, 'Ban this member').click();
  await expect(button(office, 'Lift the ban')).toBeVisible();
  await office.goto('/account/delete');
  await expectAccessible(office);
  await office.close();

  await page.goto('/more');
  await expect(shown(page, 'banned from posting: Repeated scams')).toBeVisible();
  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'You are browsing as a guest')).toBeVisible();
  await expect.poll(() => deviceData(page)).not.toContain(member.id);
  await expect(client.as(member, 'GET', '/me')).rejects.toThrow('401');
});
