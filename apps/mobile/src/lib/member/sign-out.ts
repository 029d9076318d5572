import { isOutage, toFailure } from '../failure';
import { sessionEnded } from '../session/slice';
import { readVault, writeVault } from '../session/token-vault';
import { singleFlight } from '../single-flight';
import { store } from '../store';
import { send } from '../store/send';
import { memberApi } from './member.service';
import { watchTurn } from './turn';

const { deleteMe, holderOf, revokeToken } = memberApi.endpoints;

const isRefusedToken = (error: unknown) => toFailure(error).status === 401;

/** Drops the token and everything of the member on this device. */
const forgetSession = () => void store.dispatch(sessionEnded('signed-out'));

const readRetired = async () => (await readVault('retired-tokens'))?.split(' ') ?? [];
const writeRetired = (tokens: string[]) => writeVault(tokens.join(' '), 'retired-tokens');

/** Tells the server of the sign-outs that it has not heard of yet. */
export const revokeRetiredTokens = singleFlight(async () => {
  for (const token of await readRetired()) {
    const { error } = await send(revokeToken, token);
    if (error && !isRefusedToken(error)) return;
    await writeRetired((await readRetired()).filter((each) => each !== token));
  }
});

/** The device forgets the member even when the server cannot be told. It then keeps the token, only to revoke it. */
export async function signOut() {
  const { token } = store.getState().session;
  const { error } = token ? await send(revokeToken, token) : {};
  forgetSession();
  if (token && error && !isRefusedToken(error)) await writeRetired([...(await readRetired()), token]);
}

/** The token whose request to delete the account got no answer. */
let unansweredDeletion: string | null = null;

const hasDeletionArrived = async (token: string | null) =>
  token !== null && token === unansweredDeletion && isRefusedToken((await send(holderOf, token)).error);

/** Rejects when the account still exists, or when that cannot be told. */
export async function deleteAccount() {
  const { token } = store.getState().session;
  const isSameTurn = watchTurn();
  if (!(await hasDeletionArrived(token))) {
    const { error } = await send(deleteMe, undefined);
    if (isOutage(error) && isSameTurn()) unansweredDeletion = token;
    if (error && !(await hasDeletionArrived(token))) throw error;
  }
  forgetSession();
}
