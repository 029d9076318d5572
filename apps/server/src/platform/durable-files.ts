import { open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { newId } from './ids';

// A file of `writeDurably`, or the folder of an embedded database in the making.
const PARTIAL = /\.[\w-]+\.partial$|^database\.partial-\w+$/;

/** For `catch`: a file that is not there gives undefined. */
export function unlessMissing(error: NodeJS.ErrnoException) {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}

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

/** Removes a folder's unfinished files that were last written to before a moment. */
export async function removePartials(
  folder: string,
  { before, prefix = '' }: { before: number; prefix?: string },
) {
  const names = (await readdir(folder).catch(unlessMissing)) ?? [];
  for (const name of names.filter((each) => each.startsWith(prefix) && PARTIAL.test(each))) {
    const path = join(folder, name);
    const found = await stat(path).catch(unlessMissing);
    if (found && found.mtimeMs < before) await rm(path, { recursive: true, force: true });
  }
}
