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
              screenOptions={{
                ...keepCovered.stackScreen,
                headerShown: false,
                contentStyle: { backgroundColor: palette.canvas },
              }}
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
