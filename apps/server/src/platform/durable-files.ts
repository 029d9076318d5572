import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { newId } from './ids';

/** Makes a file's content, or a folder's entries, survive a power cut. */
export async function flushPath(path: string) {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** After a crash the file is either whole or absent. */
export async function writeDurably(path: string, content: Parameters<typeof writeFile>[1]) {
  const partial = `${path}.${newId()}.partial`;
  try {
    await writeFile(partial, content, { flush: true, mode: 0o600 });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  await flushPath(dirname(path));
}
