import { canExist } from '@city-guide/contract/common/phone';
import { invalid } from '../../platform/problem';
import { say } from '../../platform/texts';

/** A stored phone may stay as it is. Another one must be able to exist. */
export function checkChangedPhone(before: { phone: string }, { phone }: { phone: string }) {
  if (phone !== before.phone && !canExist(phone))
    throw invalid([{ path: 'phone', message: say('faults:noSuchPhone') }]);
}
