export type GuideTables = Record<never, never>;
