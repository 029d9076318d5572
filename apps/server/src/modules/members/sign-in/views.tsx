import type { ComponentChildren } from 'preact';
import { NarrowPage } from '../../../platform/pages/document';
import { LabelledInput, RefusalNote, TickBox } from '../../../platform/pages/forms';
import { SIGN_IN_PATH } from './auth';
import { MIN_PASSWORD_LENGTH } from './fields';
import { SIGN_UP_PATH } from './first-moderator';

export const FORGOT_PATH = '/account/forgot';

/** `query` carries what the visitor came for from page to page. */
export type Visit = { site: string; query: string; lead: string };

/** Posts to the page's own address, query included. */
export function AccountForm({
  action,
  isDangerous,
  children,
}: {
  action: string;
  isDangerous?: boolean;
  children: ComponentChildren;
}) {
  return (
    <form method="post" class="card stack roomy">
      <RefusalNote />
      {children}
      <button class={isDangerous ? 'button danger' : 'button'}>{action}</button>
    </form>
  );
}

export const EmailInput = () => (
  <LabelledInput name="email" label="Email" type="email" autocomplete="username" required />
);

export const CurrentPasswordInput = () => (
  <LabelledInput name="password" label="Password" type="password" autocomplete="current-password" required />
);

export const NewPasswordInput = ({ label }: { label: string }) => (
  <LabelledInput
    name="password"
    label={label}
    hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
    type="password"
    autocomplete="new-password"
    required
  />
);

export const SignInLink = ({ query, children }: { query: string; children: string }) => (
  <nav class="links">
    <a href={`${SIGN_IN_PATH}?${query}`}>{children}</a>
  </nav>
);

export function SignInPage({ site, query, lead }: Visit) {
  return (
    <NarrowPage site={site} title="Sign in" lead={lead}>
      <AccountForm action="Sign in">
        <EmailInput />
        <CurrentPasswordInput />
      </AccountForm>
      <nav class="stack">
        {query && (
          <a class="button plain" href={`${SIGN_UP_PATH}?${query}`}>
            Create an account
          </a>
        )}
        <p class="links">
          <a href={`${FORGOT_PATH}?${query}`}>Forgot your password?</a>
        </p>
      </nav>
    </NarrowPage>
  );
}

export function SignUpPage({ site, query, lead }: Visit) {
  return (
    <NarrowPage site={site} title="Create an account" lead={lead}>
      <AccountForm action="Create account">
        <LabelledInput
          name="name"
          label="Name"
          hint="Shown beside what you post"
          autocomplete="name"
          required
        />
        <EmailInput />
        <NewPasswordInput label="Password" />
        <TickBox name="terms">
          I accept the{' '}
          <a href="/terms" target="_blank">
            terms and privacy notice
          </a>
        </TickBox>
      </AccountForm>
      <SignInLink query={query}>I already have an account</SignInLink>
    </NarrowPage>
  );
}
