import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { Badge } from '../Badge';
import { Picture } from '../Picture';
import { Tappable } from '../Tappable';
import { FullScreenGallery } from './FullScreenGallery';
import { Pager } from './Pager';

/** Swipeable photos inside a card. A tap opens them full screen. `thumbUrl` stands in while the first loads. */
export function PhotoCarousel({ urls, thumbUrl }: { urls: string[]; thumbUrl?: string | null }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [open, setOpen] = useState(false);
  const total = urls.length;

  return (
    <View>
      <Pager
        urls={urls}
        index={index}
        onIndexChange={setIndex}
        style={look.frame}
        renderPage={(url, page) => (
          <>
            <Picture url={url} thumbUrl={page === 0 ? thumbUrl : null} style={look.page} />
            {/* Only on this page: a browser would scroll back to the button that opened the gallery. */}
            {page === index && (
              <Tappable
                aria-label={t('gallery.open', { position: page + 1, total })}
                onPress={() => setOpen(true)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </>
        )}
      />
      {total > 1 && (
        <View style={look.position}>
          <Badge tone="dark" label={t('gallery.position', { position: index + 1, total })} />
        </View>
      )}
      {open && (
        <FullScreenGallery
          urls={urls}
          index={index}
          onIndexChange={setIndex}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const look = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
  page: { flex: 1, borderRadius: 0 },
  position: { position: 'absolute', right: space.md, bottom: space.md, pointerEvents: 'none' },
});
