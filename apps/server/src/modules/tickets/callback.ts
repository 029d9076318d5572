import type { Moves } from '@city-guide/contract/common/moves';
import { cinemaCallbackSchema, type Ticket } from '@city-guide/contract/members/tickets';
import type { FastifyRequest } from 'fastify';
import { randomBytes } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { route } from '../../platform/http/route';
import { newId } from '../../platform/ids';
import type { Routes } from '../../platform/module';
import { notFound, parseOrRefuse, Problem } from '../../platform/problem';
import { storeValueOnce } from '../../platform/stored-values';
import { say } from '../../platform/texts';

export const CALLBACK_PATH = '/cinema/callback';

/** A ticket only moves toward paid, so a callback that repeats or comes late undoes nothing. */
const MOVES = {
  'order.paid': { from: ['pending', 'failed'], to: 'paid' },
  'order.failed': { from: ['pending'], to: 'failed' },
} as const satisfies Moves<Ticket['status']>;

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

  function verified({ body, headers }: FastifyRequest): unknown {
    try {
      return signer.verify(Buffer.isBuffer(body) ? body : '', signatureSchema.parse(headers));
    } catch (error) {
      if (error instanceof SyntaxError)
        throw new Problem(400, 'bad-request', say('refusals:request.notJson'));
      throw new Problem(403, 'bad-signature', say('refusals:ticket.badSignature'));
    }
  }

  route(api, `POST ${CALLBACK_PATH}`, async (request) => {
    const { type, data } = parseOrRefuse(cinemaCallbackSchema, verified(request));
    const ticket = await db
      .selectFrom('tickets')
      .select('id')
      .where('orderRef', '=', data.orderRef)
      .executeTakeFirst();
    if (!ticket) throw notFound('order');
    const { from, to } = MOVES[type];
    await db
      .updateTable('tickets')
      .set({ status: to, ...(to === 'paid' && { seats: data.seats, isRemoved: false }) })
      .where('id', '=', ticket.id)
      .where('status', 'in', from)
      .execute();
  });
};
