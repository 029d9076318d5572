import type { Site } from '@city-guide/contract/common/city';
import type { ComponentChildren } from 'preact';
import { NarrowPage } from '../../../platform/pages/document';
import { LabelledInput, RefusalNote, TickBox } from '../../../platform/pages/forms';
import { richText } from '../../../platform/pages/rich-text';
import { say } from '../../../platform/texts';
import { SIGN_IN_PATH } from './auth';
import { MIN_PASSWORD_LENGTH } from './fields';
import { SIGN_UP_PATH } from './first-moderator';

export const FORGOT_PATH = '/account/forgot';

/** `query` carries what the visitor came for from page to page. */
export type Visit = { site: Site; query: string; lead: string; offersSignUp: boolean };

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
  <LabelledInput name="email" label={say('signIn:email')} type="email" autocomplete="username" required />
);

export const CurrentPasswordInput = () => (
  <LabelledInput
    name="password"
    label={say('signIn:password')}
    type="password"
    autocomplete="current-password"
    required
  />
);

export const NewPasswordInput = ({ label }: { label: string }) => (
  <LabelledInput
    name="password"
    label={label}
    hint={say('signIn:passwordHint', { count: MIN_PASSWORD_LENGTH })}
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

export function SignInPage({ site, query, lead, offersSignUp }: Visit) {
  return (
    <NarrowPage site={site} title={say('signIn:title')} lead={lead}>
      <AccountForm action={say('signIn:action')}>
        <EmailInput />
        <CurrentPasswordInput />
      </AccountForm>
      <nav class="stack">
        {offersSignUp && (
          <a class="button plain" href={`${SIGN_UP_PATH}?${query}`}>
            {say('signIn:signUp.title')}
          </a>
        )}
        <p class="links">
          <a href={`${FORGOT_PATH}?${query}`}>{say('signIn:forgot.title')}</a>
        </p>
      </nav>
    </NarrowPage>
  );
}

export function SignUpPage({ site, query, lead }: Visit) {
  return (
    <NarrowPage site={site} title={say('signIn:signUp.title')} lead={lead}>
      <AccountForm action={say('signIn:signUp.action')}>
        <LabelledInput
          name="name"
          label={say('signIn:signUp.name')}
          hint={say('signIn:signUp.nameHint')}
          autocomplete="name"
          required
        />
        <EmailInput />
        <NewPasswordInput label={say('signIn:password')} />
        <TickBox name="terms">
          {richText('signIn:signUp.terms', {
            link: (words) => (
              <a href="/terms" target="_blank">
                {words}
              </a>
            ),
          })}
        </TickBox>
      </AccountForm>
      <SignInLink query={query}>{say('signIn:signUp.haveAccount')}</SignInLink>
    </NarrowPage>
  );
}
