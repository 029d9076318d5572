import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTurnEnd } from '@/hooks/useTurnEnd';
import { admitTap } from '@/lib/second-tap';
import { COLUMN_WIDTH, palette, radius, space } from '@/theme';

import { Heading } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { Locked } from './Locked';
import { Row } from './Stacks';

const ABOVE_FOOTER = 128;

type Props = {
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Refuses input and closing, while something is being saved. */
  locked?: boolean;
  /** Keeps its full height, so that it does not jump while its content is searched. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ visible = true, title, onClose, locked = false, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A modal would cover a screen opened over its own, such as Sign-in after a 401.
  const inFront = useIsFocused();
  const close = () => !locked && onClose();
  useTurnEnd(() => visible && onClose());

  if (!visible || !inFront) return null;
  return (
    <Overlay transparent aria-label={title} onRequestClose={close}>
      <KeyboardAvoidingView behavior="padding" style={[look.scrim, { paddingTop: top + space.sheet }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => admitTap(event) && close()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[look.sheet, tall && look.tall, { paddingBottom: bottom + space.gutter }]}>
          <Row style={look.header}>
            <Heading variant="title" style={look.tall}>
              {title}
            </Heading>
            <IconButton icon="close" label={t('close')} disabled={locked} onPress={close} />
          </Row>
          <KeyboardAwareScrollView
            bottomOffset={ABOVE_FOOTER}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={look.content}
          >
            <Locked value={locked}>{children}</Locked>
          </KeyboardAwareScrollView>
          {footer ? (
            <Row gap="md" wrap style={look.footer}>
              {footer}
            </Row>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const look = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  tall: { flex: 1 },
  header: { paddingHorizontal: space.sheet, paddingTop: space.field, paddingBottom: space.sm },
  content: { gap: space.gutter, paddingHorizontal: space.sheet, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.sheet, paddingTop: space.md },
});
