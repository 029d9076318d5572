import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { Row } from '../Stacks';
import { Pager } from './Pager';
import { Zoomable } from './Zoomable';

type Props = { urls: string[]; index: number; onIndexChange: (index: number) => void; onClose: () => void };

/** Mount it to open it. */
export function FullScreenGallery({ urls, index, onIndexChange, onClose }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const total = urls.length;

  function show(next: number) {
    setZoomed(false);
    onIndexChange(next);
  }

  return (
    <Overlay aria-label={t('gallery.title')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[look.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
        <Row spread style={look.bar}>
          <IconButton bare ink="onDark" icon="close" label={t('close')} onPress={onClose} />
          <IconButton
            bare
            ink="onDark"
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(zoomed ? 'gallery.zoomOut' : 'gallery.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
        </Row>
        <Pager
          urls={urls}
          index={index}
          onIndexChange={show}
          locked={zoomed}
          style={look.backdrop}
          renderPage={(url, page) => (
            <Zoomable
              url={url}
              label={t('gallery.photo', { position: page + 1, total })}
              zoomed={zoomed && page === index}
              onZoomChange={setZoomed}
            />
          )}
        />
        <Row spread style={look.bar}>
          <IconButton
            bare
            ink="onDark"
            repeats
            icon="chevron-back"
            label={t('gallery.previous')}
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <AppText variant="strong" ink="onDark" aria-live="polite">
            {t('gallery.position', { position: index + 1, total })}
          </AppText>
          <IconButton
            bare
            ink="onDark"
            repeats
            icon="chevron-forward"
            label={t('gallery.next')}
            disabled={index === total - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      </View>
    </Overlay>
  );
}

const look = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.night },
  bar: { padding: space.md },
});
