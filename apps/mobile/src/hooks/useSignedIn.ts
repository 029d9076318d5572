import { useAppSelector } from '@/lib/store';

export const useSignedIn = () => useAppSelector((state) => state.session.token !== null);
