const KEY = 'session-token';

export const readVault = async () => localStorage.getItem(KEY);

export async function writeVault(token: string | null) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
