import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { i18n } from '@/lib/i18n';
import type { ToastExtras, ToastKind } from '@/lib/toast';
import { FLOATING_SHADOW, palette, radius, space } from '@/theme';

// Above a tab bar or a pinned footer, so that a toast covers no control.
const LIFT = 132;

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' } as const;

const drawing = (kind: ToastKind) =>
  function drawToast({ text1, props: { detail, undo }, isVisible, hide }: ToastConfigParams<ToastExtras>) {
    if (!isVisible) return null;
    function takeBack() {
      hide();
      undo?.();
    }
    return (
      <Row role="status" testID={`toast-${kind}`} style={[look.toast, kind === 'error' && look.failed]}>
        <Icon name={ICONS[kind]} ink={kind === 'success' ? 'accent' : 'onDark'} />
        <Column style={look.text}>
          <AppText variant="strong" ink="onDark">
            {text1}
          </AppText>
          {detail ? (
            <AppText variant="meta" ink="onDark" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </Column>
        {undo && <TextButton ink="accent" label={i18n.t('undo')} onPress={takeBack} style={look.undo} />}
      </Row>
    );
  };

const DRAWINGS = { success: drawing('success'), error: drawing('error'), info: drawing('info') };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast position="bottom" bottomOffset={bottom + LIFT} config={DRAWINGS} />;
}

const look = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: space.gutter,
    borderRadius: radius.field,
    backgroundColor: palette.text,
    boxShadow: FLOATING_SHADOW,
  },
  failed: { backgroundColor: palette.danger },
  text: { flexShrink: 1, paddingVertical: space.md },
  undo: { paddingLeft: space.md },
});
