import { cinemaCallbackSchema } from '@city-guide/contract/members/tickets';
import { randomBytes } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import type { Routes } from '../../platform/module';
import { notFound, parseOrRefuse, Problem } from '../../platform/problem';
import { storeValueOnce } from '../../platform/stored-values';

export const CALLBACK_PATH = '/cinema/callback';

/** A ticket only moves toward paid, so a callback that repeats or comes late undoes nothing. */
const MOVES = {
  'order.paid': { from: ['pending', 'failed'], to: 'paid' },
  'order.failed': { from: ['pending'], to: 'failed' },
} as const;

/** Without `CINEMA_SECRET` the secret is one that only the pretend cinema knows. */
export async function cinemaSigner({ db, settings }: Context) {
  return new Webhook(
    settings.CINEMA_SECRET ?? (await storeValueOnce(db, 'cinema-secret', randomBytes(32).toString('base64'))),
  );
}

/** The headers that a cinema sends with this body. */
export function signCallback(signer: Webhook, body: string, sentAt = new Date()) {
  const id = newId();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': signer.sign(id, sentAt, body),
  };
}

const signatureSchema = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

export const cinemaCallback: Routes = async (api, context) => {
  const { db } = context;
  const signer = await cinemaSigner(context);
  // The signature covers the bytes as they were sent.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  function verified(body: Buffer, headers: unknown): unknown {
    try {
      return signer.verify(body, signatureSchema.parse(headers));
    } catch (error) {
      if (error instanceof SyntaxError) throw new Problem(400, 'bad-request', 'The body is not JSON.');
      throw new Problem(
        403,
        'bad-signature',
        'The signature is missing or wrong, or its timestamp is over five minutes off.',
      );
    }
  }

  const schema = { description: 'For the cinema: an order was paid or failed. Signed as Standard Webhooks.' };
  api.post<{ Body: Buffer }>(CALLBACK_PATH, { schema }, async (request, reply) => {
    const { type, data } = parseOrRefuse(cinemaCallbackSchema, verified(request.body, request.headers));
    const ticket = await db
      .selectFrom('tickets')
      .select('id')
      .where('orderRef', '=', data.orderRef)
      .executeTakeFirst();
    if (!ticket) throw notFound('order');
    const { from, to } = MOVES[type];
    await db
      .updateTable('tickets')
      .set({ status: to, seats: to === 'paid' ? data.seats : undefined })
      .where('id', '=', ticket.id)
      .where('status', 'in', from)
      .execute();
    return reply.code(204).send();
  });
};
