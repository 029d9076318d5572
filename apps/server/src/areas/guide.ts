import type { Area } from '../platform/area';

export const guideArea: Area = { migrations: {}, api: [] };
