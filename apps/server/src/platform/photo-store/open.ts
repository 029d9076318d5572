import { join } from 'node:path';
import type { PhotoStore } from '../context';
import type { Settings } from '../settings';
import { createDiskStore } from './disk-store';
import { createS3Store } from './s3-store';

export const photoFolder = (settings: Settings) => join(settings.DATA_DIR, 'photos');

export const openPhotoStore = (settings: Settings): PhotoStore =>
  settings.S3_URL ? createS3Store(settings.S3_URL, settings) : createDiskStore(photoFolder(settings));
