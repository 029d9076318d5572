import { visit } from './browser';
import type { TestServer } from './server';

/** The back office as the holder of a token sees it. */
export function officeOf(server: TestServer, token: string) {
  const headers = { cookie: `office=${token}` };
  const open = (path: string) => visit(`${server.url}/backoffice${path}`, undefined, headers);

  async function send(path: string, form: Record<string, string> | string[][] = {}) {
    const csrf = /name="csrf" value="([^"]+)"/.exec((await open('/audit')).text)?.[1] ?? '';
    return visit(`${server.url}/backoffice${path}`, [...new URLSearchParams(form), ['csrf', csrf]], headers);
  }

  /** The posts that a page links to, in order, as `type/id`. */
  async function listed(path = '') {
    const links = (await open(path)).text.matchAll(/class="title" href="\/backoffice\/posts\/([^"?]+)/g);
    return [...links].map((link) => link[1]);
  }

  return { headers, open, send, listed };
}

export async function newModerator(server: TestServer) {
  const member = await server.member();
  await server.db.updateTable('members').set({ isModerator: true }).where('id', '=', member.id).execute();
  return { ...member, ...officeOf(server, member.token) };
}
