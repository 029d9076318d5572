import { accountsMigration } from '../modules/accounts/migration';
import type { Area } from '../platform/area';

export const membersArea: Area = { migrations: { '0010-accounts': accountsMigration }, api: [] };
