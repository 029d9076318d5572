import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { i18n } from '@/lib/i18n';
import { restart } from '@/lib/restart';
import { palette } from '@/theme';

/** Replaces the whole app after an error in rendering, so it relies on no provider. */
export function CrashView(_: ErrorBoundaryProps) {
  return (
    <View style={look.page}>
      <EmptyState
        icon="warning-outline"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('retry'), onPress: restart }}
      />
    </View>
  );
}

const look = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.canvas },
});
