import type { AuthRequest } from 'expo-auth-session';

import { readVault, writeVault } from '@/lib/session/token-vault';
import { storedSchema } from '@/lib/store/stored';

type KeptRequest = Pick<AuthRequest, 'state' | 'codeVerifier'>;

/** Keeps what finishes a sign-in, since Android may end the app while the browser is in front. */
export const keepRequest = ({ state, codeVerifier }: KeptRequest) =>
  writeVault(JSON.stringify({ state, codeVerifier }), 'sign-in-request');

export const forgetRequest = () => writeVault(null, 'sign-in-request');

/** Refuses a return that this device did not ask for. */
export async function keptVerifier(state: string) {
  const kept = storedSchema.signInRequest.parse(JSON.parse((await readVault('sign-in-request')) ?? 'null'));
  if (kept?.state !== state) throw new Error('No sign-in is waiting for this return');
  return kept.codeVerifier;
}
