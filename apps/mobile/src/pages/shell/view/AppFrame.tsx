import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';

import { KeyboardProvider } from '@/components/keyboard';
import { store } from '@/lib/store';
import { COLUMN_WIDTH, palette } from '@/theme';

import { useAppReady } from '../business/useAppReady';
import { BackgroundWork } from '../components/BackgroundWork';
import { keepCovered } from '../components/covered-screens';
import { ToastHost } from '../components/ToastHost';

export function AppFrame() {
  if (!useAppReady()) return null;
  return (
    <Provider store={store}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <View style={look.surround}>
          <View role="main" style={look.column}>
            <Stack
              {...keepCovered.stack}
              screenOptions={({ route }) => ({
                ...keepCovered.stackScreen,
                headerShown: false,
                contentStyle: { backgroundColor: palette.canvas },
                // Since iOS 26 a swipe anywhere would go back, over galleries, maps and forms too.
                fullScreenGestureEnabled: false,
                // The ad form is left by its own button, which saves the draft to the account.
                gestureEnabled: route.name !== 'post',
              })}
            />
            <ToastHost />
          </View>
        </View>
        <BackgroundWork />
      </KeyboardProvider>
    </Provider>
  );
}

const look = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: palette.surround },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
