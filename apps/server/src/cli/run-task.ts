import { openContext } from '../open-context';
import { FolderInUse } from '../platform/database/embedded';
import type { Settings } from '../platform/settings';
import { handOver } from './hand-over';
import { performTask, type TaskRequest } from './tasks';

export async function runTask(settings: Settings, request: TaskRequest): Promise<string> {
  try {
    const { context, database } = await openContext(settings, `http://127.0.0.1:${settings.PORT}`);
    return await performTask(context, request).finally(database.close);
  } catch (error) {
    if (error instanceof FolderInUse) return handOver(settings.DATA_DIR, request);
    throw error;
  }
}
