import { memberApi } from '@/lib/member/member.service';

import { useSignedIn } from './useSignedIn';

/** The signed-in member, once known. */
export function useMember() {
  const signedIn = useSignedIn();
  return memberApi.useMeQuery(undefined, { skip: !signedIn }).currentData;
}
