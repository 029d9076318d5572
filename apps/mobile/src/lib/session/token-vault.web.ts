export const readVault = async (name = 'session-token') => localStorage.getItem(name);

export async function writeVault(value: string | null, name = 'session-token') {
  if (value) localStorage.setItem(name, value);
  else localStorage.removeItem(name);
}
