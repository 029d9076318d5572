import { createHash } from 'node:crypto';
import { newId } from '../platform/ids';

type Form = Record<string, string> | string[][];

/** Opens a page, or posts a form to it, without following redirects. */
export async function visit(address: string, form?: Form, headers: Record<string, string> = {}) {
  const response = await fetch(address, {
    method: form ? 'POST' : 'GET',
    body: form && new URLSearchParams(form),
    redirect: 'manual',
    headers,
  });
  const location = new URL(response.headers.get('location') ?? '', address).href;
  return { status: response.status, headers: response.headers, text: await response.text(), location };
}

export const newAccount = () => ({
  name: 'Sample member',
  email: `${newId().toLowerCase()}x@example.com`,
  password: 'correct horse battery',
  terms: 'on',
});

/** The app's side of one run of the code flow. */
export function codeFlow(url: string, overrides: Record<string, string> = {}) {
  const verifier = newId().repeat(3);
  const client = { client_id: 'city-guide-app', redirect_uri: 'cityguide://auth/callback', ...overrides };
  const query = new URLSearchParams({
    response_type: 'code',
    state: 'the-state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...client,
  });
  const submit = (page: string, form: Form) => visit(`${url}/account/${page}?${query}`, form);

  async function exchange(location: string, code_verifier = verifier) {
    const code = new URL(location).searchParams.get('code') ?? '';
    const form = { ...client, grant_type: 'authorization_code', code, code_verifier };
    const { status, text } = await visit(`${url}/api/auth/oauth2/token`, form);
    return { status, token: JSON.parse(text).access_token as string };
  }

  return {
    query,
    start: () => visit(`${url}/api/auth/oauth2/authorize?${query}`),
    submit,
    exchange,
    token: async (page: string, form: Form) => (await exchange((await submit(page, form)).location)).token,
  };
}
