import { expect, type Page } from '@playwright/test';
import type { DemoServer } from './demo-server';
import { fillSignIn, fillSignUp, sampleAccount, type Account } from './sign-in';

const moderators = new WeakMap<DemoServer, Account>();

/** Opens the back office as the server's first moderator, whom the printed link makes on the first call. */
export async function enterBackOffice(page: Page, server: DemoServer) {
  const known = moderators.get(server);
  if (known) {
    await page.goto(`${server.url}/backoffice`);
    await fillSignIn(page, known);
  } else {
    const findLink = () => server.output.join('\n').match(/http\S+invitation=\S+/)?.[0];
    await expect.poll(findLink).toBeDefined();
    const account = { ...sampleAccount(), name: 'Sample moderator' };
    await page.goto(findLink()!);
    await fillSignUp(page, account);
    moderators.set(server, account);
  }
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}
