import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { useAppSelector } from '@/lib/store';
import { palette, space } from '@/theme';

import { Heading } from './AppText';
import { Callout } from './Callout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stacks';

const NARROW = 360;

type Props = {
  title?: string;
  /** Shows Back. An address says where it leads when the screen was opened from a link. */
  back?: true | Href;
  /** Replaces Back. A title beside it has less room, and is smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, back, leading, actions, toolbar, children }: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [small, large] = leading ? (['heading', 'title'] as const) : (['title', 'display'] as const);
  const offline = useAppSelector((state) => state.outages.onScreen > 0);

  return (
    <View style={[look.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Column gap="sm" style={look.header}>
        {/* A tab's title is one word, so its actions move down before it would break. */}
        <Row wrap={!back && !leading} style={look.bar}>
          {back && (
            <IconButton
              icon="chevron-back"
              label={t('back')}
              onPress={() => goBack(back === true ? '/' : back)}
            />
          )}
          <Row gap="md" style={[look.titles, back && look.afterBack]}>
            {leading}
            {title !== undefined && (
              <Heading
                variant={width < NARROW ? small : large}
                aria-level={1}
                numberOfLines={leading ? 3 : 2}
                maxFontSizeMultiplier={1.4}
                style={look.title}
              >
                {title}
              </Heading>
            )}
          </Row>
          {actions ? <Row>{actions}</Row> : null}
        </Row>
        {offline && <Callout tone="warning" message={t('offline')} />}
        {toolbar}
      </Column>
      {children}
    </View>
  );
}

const look = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.canvas },
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  bar: { minHeight: 48, alignContent: 'center' },
  titles: { flexGrow: 1, flexShrink: 1 },
  afterBack: { marginLeft: space.xs },
  title: { flexShrink: 1 },
});
