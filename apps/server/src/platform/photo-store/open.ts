import type { PhotoStore } from '../context';
import { photoFolder } from '../paths';
import type { Settings } from '../settings';
import { createDiskStore } from './disk-store';
import { createS3Store } from './s3-store';

export const openPhotoStore = (settings: Settings): PhotoStore =>
  settings.S3_URL
    ? createS3Store(settings.S3_URL, settings)
    : createDiskStore(photoFolder(settings.DATA_DIR));
