import { HOUR } from '../../platform/clock';
import type { Job } from '../../platform/jobs';

export const forgetExpiredAccess: Job = {
  name: 'forget-expired-access',
  everyMs: HOUR,
  async run({ db, clock }) {
    for (const table of ['accessTokens', 'signInSessions', 'oneTimeCodes'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', new Date()).execute();
    }
    await db.deleteFrom('attempts').where('endsAt', '<', clock.now()).execute();
  },
};
