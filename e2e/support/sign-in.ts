import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { typeInto } from './typing';

export type Account = { name: string; email: string; password: string };

export const sampleAccount = (): Account => ({
  name: 'Sample member',
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

/** Presses the one button of the app's sign-in screen, and returns the server's page that it opens. */
export async function openSignInWindow(page: Page): Promise<Page> {
  const opened = page.waitForEvent('popup');
  await page
    .getByRole('button', { name: /^Sign in/ })
    .last()
    .click();
  return opened;
}

export async function fillSignUp(form: Page, { name, email, password }: Account) {
  await typeInto(form.getByLabel('Name'), name);
  await typeInto(form.getByLabel('Email'), email);
  await typeInto(form.getByLabel('Password'), password);
  await form.getByRole('checkbox').check();
  await form.getByRole('button', { name: 'Create account' }).click();
}

export async function fillSignIn(form: Page, { email, password }: Account) {
  await typeInto(form.getByLabel('Email'), email);
  await typeInto(form.getByLabel('Password'), password);
  await form.getByRole('button', { name: 'Sign in' }).click();
}

/** From the app's sign-in screen: makes a new account, and returns once the window has closed. */
export async function signUp(page: Page, account = sampleAccount()): Promise<Account> {
  const form = await openSignInWindow(page);
  await form.getByRole('link', { name: 'Create an account' }).click();
  await Promise.all([form.waitForEvent('close'), fillSignUp(form, account)]);
  return account;
}

/** From the app's sign-in screen: signs in, and returns once the window has closed. */
export async function signIn(page: Page, account: Account) {
  const form = await openSignInWindow(page);
  await Promise.all([form.waitForEvent('close'), fillSignIn(form, account)]);
}
