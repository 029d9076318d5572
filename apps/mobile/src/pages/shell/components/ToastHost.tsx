import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stacks';
import { FLOATING_SHADOW, palette, radius, space } from '@/theme';

// Above a tab bar or a pinned footer, so that a toast covers no control.
const LIFT = 132;

function drawToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const failed = type === 'error';
  if (!isVisible) return null;
  return (
    <Row role="status" style={[look.toast, failed && look.failed]}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} ink={failed ? 'onDark' : 'accent'} />
      <AppText variant="strong" ink="onDark" style={look.text}>
        {text1}
      </AppText>
    </Row>
  );
}

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast position="bottom" bottomOffset={bottom + LIFT} config={{ success: drawToast, error: drawToast }} />
  );
}

const look = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.text,
    boxShadow: FLOATING_SHADOW,
  },
  failed: { backgroundColor: palette.danger },
  text: { flexShrink: 1 },
});
