import { join } from 'node:path';
import type { Settings } from '../settings';
import { createDiskStore } from './disk-store';
import { createS3Store } from './s3-store';

/** Keys are file names: letters, digits, `-`, `_` and an extension. */
export type PhotoStore = {
  /** Resolves once the photo is stored for good. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removing a missing photo is no error. */
  remove(key: string): Promise<void>;
};

export const openPhotoStore = (settings: Settings): PhotoStore =>
  settings.S3_URL
    ? createS3Store(settings.S3_URL, settings)
    : createDiskStore(join(settings.DATA_DIR, 'photos'));
