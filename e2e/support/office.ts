import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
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

export const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
export const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

export async function expectTidy(page: Page) {
  await page.waitForLoadState();
  await expectAccessible(page);
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth),
    'no sideways scrolling',
  ).toBe(true);
}

/** Presses a key after the pause that a page wants after a decision, and waits for the page that it opens. */
export async function press(page: Page, key: string, next: string) {
  await page.waitForLoadState();
  await page.waitForTimeout(700);
  await page.keyboard.press(key);
  await expect(title(page, next)).toBeVisible();
}
