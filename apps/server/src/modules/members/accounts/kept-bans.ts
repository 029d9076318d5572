// A ban outlives its account. What is kept can be found, and its reason read, only by way of the same email address.
import type { Context } from '../../../platform/context';
import { keyedHash } from '../../../platform/keyed-hash';
import { changePosts } from '../../../platform/locks';
import type { Trx } from '../../../schema/tables';
import { recordAction } from '../audit/trail';

const secretsOf = (context: Context, email: string) => ({
  emailHash: keyedHash(context, 'banned-email', email),
  key: keyedHash(context, 'ban-reason', email),
});

/** Call it before the member is deleted. */
export async function keepBan(context: Context, trx: Trx, memberId: string) {
  const member = await trx.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirst();
  if (!member?.email || !member.bannedAt) return;
  const { emailHash, key } = secretsOf(context, member.email);
  const { symmetricEncrypt } = await import('better-auth/crypto');
  const ban = {
    bannedAt: member.bannedAt,
    sealedReason: await symmetricEncrypt({ key, data: member.banReason ?? '' }),
  };
  await trx
    .insertInto('keptBans')
    .values({ emailHash, ...ban })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(ban))
    .execute();
}

/** Moves a kept ban onto the account that now has its email address. */
export async function restoreBan(context: Context, { id, email }: { id: string; email: string }) {
  const { emailHash, key } = secretsOf(context, email);
  const ban = await context.db
    .selectFrom('keptBans')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  if (!ban) return;
  const { symmetricDecrypt } = await import('better-auth/crypto');
  const banReason = await symmetricDecrypt({ key, data: ban.sealedReason });
  await changePosts(context, async (trx, at) => {
    await trx.deleteFrom('keptBans').where('emailHash', '=', emailHash).execute();
    await trx
      .updateTable('members')
      .set({ bannedAt: ban.bannedAt, banReason })
      .where('id', '=', id)
      .execute();
    await recordAction(trx, { at, action: 'restore-ban', memberId: id, detail: banReason });
  });
}
