import type { Area } from '../platform/area';

export const boardArea: Area = { migrations: {}, api: [] };
