import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.com`;

export const event = (overrides: object = {}, title = '共通テスト') => ({
  type: 'countdownEvent',
  id: randomUUID() as string,
  updatedAt: '2025-01-06T00:00:00.000Z',
  deleted: false,
  data: { title, at: '2027-01-16T09:30:00+09:00', kind: 'commonTest' },
  ...overrides,
});

export const events = (count: number) => Array.from({ length: count }, () => event());

/** Speaks the HTTP contract to a server, in this process or another. A string body is sent as it is. */
export function client(server: { url: string; fetch?: typeof fetch }, accessToken?: string) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await (server.fetch ?? fetch)(server.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const json = text ? JSON.parse(text) : undefined;
    /** The status with the error's code, such as "401 invalid_token". */
    const outcome = [response.status, json?.error?.code].filter(Boolean).join(' ');
    return { outcome, status: response.status, headers: response.headers, body: json };
  }

  async function succeed(method: string, path: string, body?: unknown) {
    const answer = await call(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.outcome} ${answer.body?.error?.message}`);
    return answer.body;
  }

  const pull = (cursor = '') => succeed('GET', `/sync/pull?cursor=${encodeURIComponent(cursor)}`);

  return {
    call,
    succeed,
    pull,
    login: (email: string, password = PASSWORD) => call('POST', '/auth/login', { email, password }),
    refresh: (refreshToken: string) => call('POST', '/auth/refresh', { refreshToken }),
    push: async (records: unknown[]) => (await succeed('POST', '/sync/push', { records })).results,
    async pullAll(cursor = '') {
      const pages = [await pull(cursor)];
      while (pages.at(-1).more) pages.push(await pull(pages.at(-1).cursor));
      return { records: pages.flatMap((page) => page.records), cursor: pages.at(-1).cursor, pages };
    },
  };
}

/** Registers a new account, and returns a client that is signed in to it. */
export async function signUp(server: Parameters<typeof client>[0], email = newEmail()) {
  const session = await client(server).succeed('POST', '/auth/register', { email, password: PASSWORD });
  return { ...client(server, session.accessToken), email, session };
}
