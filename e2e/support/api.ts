import { BACKOFFICE_KEY } from './demo-server';

export type Member = { id: string; token: string };

/** Calls the server past the app, to arrange a test. A refusal throws. */
export function createApiClient(origin: string) {
  async function call(method: string, path: string, body?: object, token?: string) {
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    demo: (control: string, body: object = {}) => call('POST', `/demo/${control}`, body),
    as: (member: Member | null, method: string, path: string, body?: object) =>
      call(method, `/api/v1${path}`, body, member?.token),
    backoffice: (path: string, body: object) =>
      call('POST', `/api/v1/backoffice${path}`, body, BACKOFFICE_KEY),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
