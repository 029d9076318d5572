import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../context';
import { flushPath, unlessMissing, writeDurably } from '../durable-files';

export function createDiskStore(root: string): PhotoStore {
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      const created = await mkdir(dirname(pathOf(key)), { recursive: true });
      if (created) await Promise.all([flushPath(root), flushPath(dirname(root))]);
      await writeDurably(pathOf(key), bytes);
    },
    get: (key) => readFile(pathOf(key)).catch(unlessMissing),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
