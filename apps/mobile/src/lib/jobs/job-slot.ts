import type { JobKind } from './jobs.types';

/** The name under which the unsent changes to a vacancy or a résumé are kept. */
export const jobSlot = (kind: JobKind, id = 'new') => `${kind} ${id}`;
