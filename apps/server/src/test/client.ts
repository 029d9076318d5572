export const BACKOFFICE_KEY = 'a-back-office-key-for-the-server-tests';

type CallOptions = { token?: string; body?: unknown; headers?: Record<string, string> };

/** A small client for the API and the demo controls. */
export function connect(url: string) {
  async function call(method: string, path: string, { token, body, headers }: CallOptions = {}) {
    const isRaw = body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(url + (path.startsWith('/demo') ? path : `/api/v1${path}`), {
      method,
      body: isRaw ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        ...(!isRaw && body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, options?: CallOptions) {
    const { status, body } = await call(method, path, options);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const get = (path: string, token?: string) => ok('GET', path, { token });

  /** Every item of a list, page after page. */
  async function all(path: string, token?: string) {
    let page = await get(path, token);
    const items = [...page.items];
    while (page.nextCursor) {
      page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`, token);
      items.push(...page.items);
    }
    return items;
  }

  return {
    call,
    ok,
    get,
    all,
    member: (): Promise<{ id: string; token: string }> => ok('POST', '/demo/members', { body: {} }),
    setClock: (now: Date | string | number) => ok('POST', '/demo/clock', { body: { now: new Date(now) } }),
  };
}
