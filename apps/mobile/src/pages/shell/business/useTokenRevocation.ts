import { useEffect } from 'react';

import { revokeRetiredTokens } from '@/lib/member/sign-out';
import { onAnyAnswer } from '@/lib/store';

/** Any answer shows that the server can be reached, and so can be told of a sign-out that it missed. */
export function useTokenRevocation() {
  useEffect(() => onAnyAnswer(revokeRetiredTokens), []);
}
