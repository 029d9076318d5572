import { HOUR } from '@city-guide/contract/common/durations';
import type { TimedTask } from '../../../platform/scheduler';

export const forgetExpiredAccess: TimedTask = {
  name: 'forget-expired-access',
  everyMs: HOUR,
  async run({ db, clock }) {
    for (const table of ['accessTokens', 'signInSessions', 'oneTimeCodes'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', new Date()).execute();
    }
    await db.deleteFrom('attempts').where('endsAt', '<', clock.now()).execute();
  },
};
