import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageRoot = dirname(createRequire(import.meta.url).resolve('#package'));

/** A file of the installed package, the same from source and from the bundle. */
export const packagePath = (...parts: string[]) => join(packageRoot, ...parts);

export const photoFolder = (dataDir: string) => join(dataDir, 'photos');
