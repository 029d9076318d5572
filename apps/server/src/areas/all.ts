import type { Migration } from 'kysely';
import { platformMigrations } from '../platform/database/migrate';
import { boardArea } from './board';
import { guideArea } from './guide';
import { membersArea } from './members';

export const AREAS = [membersArea, boardArea, guideArea];

export const MIGRATIONS: Record<string, Migration> = Object.assign(
  {},
  platformMigrations,
  ...AREAS.map((area) => area.migrations),
);
