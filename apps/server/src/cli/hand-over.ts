// Only one process can open the embedded database, so a command hands its task to the server that has it open.
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import type { Context } from '../platform/context';
import { writeDurably } from '../platform/durable-files';
import { newId } from '../platform/ids';
import { OperatorError, withCauses } from '../platform/problem';
import { performTask, type TaskRequest } from './tasks';

/** Holds a loopback address with a secret path. Only the server's own user can read it. */
const addressFile = (dataDir: string) => join(dataDir, 'tasks.address');

/** Returns a function that stops accepting tasks. */
export async function acceptTasks(context: Context) {
  const secretPath = `/${newId()}${newId()}`;
  const server = createServer(async (incoming, reply) => {
    if (incoming.url !== secretPath) return reply.writeHead(404).end();
    try {
      reply.end(await performTask(context, (await json(incoming)) as TaskRequest));
    } catch (error) {
      reply.writeHead(500).end(withCauses(error as Error));
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const file = addressFile(context.settings.DATA_DIR);
  await writeDurably(file, `http://127.0.0.1:${(server.address() as AddressInfo).port}${secretPath}`);
  return async () => {
    await rm(file, { force: true });
    await once(server.close(), 'close');
  };
}

export async function handOver(dataDir: string, task: TaskRequest): Promise<string> {
  const send = async () => {
    const address = await readFile(addressFile(dataDir), 'utf8');
    return once(request(address, { method: 'POST', agent: false }).end(JSON.stringify(task)), 'response');
  };
  const [reply] = (await send().catch(() => {
    throw new OperatorError(
      `Another process is using ${dataDir} and does not answer. Try again once it has started.`,
    );
  })) as [IncomingMessage];
  const message = await text(reply);
  if (reply.statusCode !== 200) throw new OperatorError(message);
  return message;
}
