import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError, Problem } from '../problem';
import type { Settings } from '../settings';
import { say } from '../texts';
import { problemBody } from './errors';

const DRAIN_MS = 20_000;

const notReady: RequestListener = (_request, response) => {
  response.writeHead(503, { 'content-type': 'application/problem+json', 'retry-after': '1' });
  response.end(JSON.stringify(problemBody(new Problem(503, 'starting', say('refusals:server.starting')))));
};

/** Takes the port before anything slow happens, and answers 503 until `serve` is called. */
export async function openListener({ HOST, PORT }: Settings) {
  let handle = notReady;
  const server = createServer({ requestTimeout: 120_000, keepAliveTimeout: 72_000 }, (request, response) =>
    handle(request, response),
  );
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    const setting = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
    throw new OperatorError(`${setting}: cannot listen on ${HOST}:${PORT} (${error.code})`);
  });
  const host = HOST === '0.0.0.0' || HOST === '::' ? '127.0.0.1' : HOST.includes(':') ? `[${HOST}]` : HOST;

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    serve(listener: RequestListener) {
      handle = listener;
    },
    /** Takes no new connections, and lets the requests under way finish. */
    async drain() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
