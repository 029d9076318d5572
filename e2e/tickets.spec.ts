import { expectAccessible } from './support/accessibility';
import { button, shown } from './support/board';
import { expect, test } from './support/fixtures';

const MINUTE = 60_000;

/** A film and its last session, which is days away. */
async function lateSession(client) {
  const date = new Date(Date.now() + 3 * 24 * 60 * MINUTE).toISOString().slice(0, 10);
  const [film] = (await client.as(null, 'GET', `/events?category=cinema&date=${date}`)).items;
  return { film, session: film.sessions.at(-1) };
}

async function openCinema(page, label = 'Continue to checkout') {
  const [cinema] = await Promise.all([page.context().waitForEvent('page'), button(page, label).click()]);
  await expect(cinema.getByText('No money moves')).toBeVisible();
  return cinema;
}

async function leaveCinema(cinema, choice) {
  await button(cinema, choice).click();
  await expect(cinema.getByRole('heading', { name: 'Back to the app' })).toBeVisible();
  await cinema.close();
}

const badge = (page, status) => page.getByRole('article').getByText(status, { exact: true });

test('10. after checkout a Paid ticket is in My tickets, offline too @acceptance', async ({
  page,
  client,
  member,
}) => {
  const { film } = await lateSession(client);
  await page.goto(`/events/${film.id}`);
  await button(page, /^Buy ticket/)
    .last()
    .click();
  await expect(page.getByRole('heading', { name: film.title })).toBeVisible();
  await expect(button(page, 'Continue to checkout')).toBeVisible();
  await expectAccessible(page);

  const cinema = await openCinema(page);
  await expectAccessible(cinema);
  await expect(badge(page, 'Pending')).toBeVisible();
  await leaveCinema(cinema, 'Pay');
  await expect(badge(page, 'Paid')).toBeVisible();

  await button(page, 'Open My tickets').click();
  await expect(page.getByRole('heading', { name: 'My tickets' })).toBeVisible();
  await expect(page.getByRole('article', { name: film.title })).toContainText('Row 7, seat 12');
  await expect(badge(page, 'Paid')).toBeVisible();
  await expectAccessible(page);
  expect((await client.as(member, 'GET', '/me/tickets')).items).toMatchObject([{ status: 'paid' }]);

  await client.demo('faults', { mode: 'offline' });
  await page.reload();
  await expect(shown(page, 'Offline — showing saved data')).toBeVisible();
  await expect(badge(page, 'Paid')).toBeVisible();
});

test('a failed payment says so, and can be tried again', async ({ page, client, member: _ }) => {
  await page.goto(`/checkout/${(await lateSession(client)).session.id}`);
  await leaveCinema(await openCinema(page), 'Fail the payment');
  await expect(badge(page, 'Failed')).toBeVisible();
  await leaveCinema(await openCinema(page, 'Try again'), 'Pay');
  await expect(badge(page, 'Paid')).toBeVisible();
});

test('polling resumes after a restart, and after ten minutes gives way to Check again', async ({
  page,
  client,
  member,
}) => {
  await page.goto(`/checkout/${(await lateSession(client)).session.id}`);
  await leaveCinema(await openCinema(page), 'Leave it pending');
  const [{ id, checkoutUrl }] = (await client.as(member, 'GET', '/me/tickets')).items;

  await page.goto('/more');
  for (let poll = 0; poll < 2; poll++) await page.waitForResponse(`**/tickets/${id}`);

  await page.getByRole('link', { name: 'My tickets' }).click();
  await client.demo('clock', { now: new Date(Date.now() + 11 * MINUTE).toISOString() });
  await expect(button(page, 'Check again')).toBeVisible();
  await expectAccessible(page);
  await page.request.post(checkoutUrl, { form: { outcome: 'paid' } });
  await button(page, 'Check again').click();
  await expect(badge(page, 'Paid')).toBeVisible();
});

test('a session that has started cannot be bought', async ({ page, client }) => {
  const { session } = await lateSession(client);
  await client.demo('clock', { now: session.startsAt });
  await page.goto(`/checkout/${session.id}`);
  await expect(shown(page, 'no longer on sale')).toBeVisible();
  await expect(button(page, 'Continue to checkout')).toHaveCount(0);
});

test('a declined card and then a good one on the same page end as one Paid ticket', async ({
  page,
  client,
  member,
}) => {
  const { session } = await lateSession(client);
  await page.goto(`/checkout/${session.id}`);
  const cinema = await openCinema(page);
  await button(cinema, 'Fail the payment').click();
  await expect(badge(page, 'Failed')).toBeVisible();
  await cinema.goBack();
  await leaveCinema(cinema, 'Pay');
  await expect(badge(page, 'Paid')).toBeVisible();
  expect((await client.as(member, 'GET', '/me/tickets')).items).toHaveLength(1);

  await page.goto(`/checkout/${session.id}`);
  await expect(shown(page, 'You already have a paid ticket for this session.')).toBeVisible();
  await expect(button(page, 'Buy another ticket')).toBeVisible();
});

async function order(page, client, member, outcome) {
  const ticket = await client.as(member, 'POST', '/tickets', {
    sessionId: (await lateSession(client)).session.id,
  });
  await page.request.post(ticket.checkoutUrl, { form: { outcome } });
  return ticket;
}

for (const [outcome, label] of [
  ['failed', 'Try again'],
  ['pending', 'Open checkout again'],
]) {
  test(`${label} opens nothing for an order that was paid after its ten minutes`, async ({
    page,
    client,
    member,
  }) => {
    const { id, sessionId, checkoutUrl } = await order(page, client, member, outcome);
    await client.demo('clock', { now: new Date(Date.now() + 11 * MINUTE).toISOString() });
    await page.goto(`/checkout/${sessionId}?ticketId=${id}`);
    // The payment arrives at the last moment, so the screen cannot know of it.
    await page.route('**/api/v1/tickets', async (route) => {
      await page.request.post(checkoutUrl, { form: { outcome: 'paid' } });
      await route.continue();
    });
    await button(page, label).click();
    await expect(badge(page, 'Paid')).toBeVisible();
    expect(page.context().pages()).toHaveLength(1);
    expect((await client.as(member, 'GET', '/me/tickets')).items).toHaveLength(1);
  });
}

test('unpaid tickets come after Paid ones, and can be removed or paid', async ({ page, client, member }) => {
  for (const outcome of ['paid', 'failed', 'pending']) await order(page, client, member, outcome);
  await page.setViewportSize({ width: 390, height: 1400 });
  await page.goto('/my-tickets');
  const cards = page.getByRole('article');
  await expect(cards).toHaveText([/Paid/, /Pending/, /Failed/]);
  await button(cards.last(), 'Remove').click();
  await button(page, 'Remove order').click();
  await expect(cards).toHaveText([/Paid/, /Pending/]);
  await button(page, 'Open to pay').click();
  await leaveCinema(await openCinema(page, 'Buy another ticket'), 'Pay');
  await button(page, 'Open My tickets').click();
  await expect(cards).toHaveText([/Paid/, /Paid/]);
});
