import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

export { AppFrame as default, CrashView as ErrorBoundary } from '@/pages/shell';

// Puts the tabs under a screen that a link opened, so that Back stays in the app. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

void preventAutoHideAsync();
