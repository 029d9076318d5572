import { sessionApi } from '@/lib/member/member.service';
import { useAppSelector } from '@/lib/store';

export const useSignedIn = () => useAppSelector((state) => state.session.token !== null);

/** The signed-in member, once known. */
export function useMember() {
  const signedIn = useSignedIn();
  return sessionApi.useMeQuery(undefined, { skip: !signedIn }).currentData;
}
