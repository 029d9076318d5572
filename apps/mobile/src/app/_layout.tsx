import { preventAutoHideAsync } from 'expo-splash-screen';

export { AppFrame as default, CrashView as ErrorBoundary } from '@/pages/shell';

void preventAutoHideAsync();
