import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { Column } from '@/components/Stacks';
import { openInBrowser } from '@/lib/guide/links';
import { palette, space } from '@/theme';

import type { StoryReaderProps } from '../types/story.types';

function stayOnStory({ url }: WebViewNavigation) {
  const isStory = url.startsWith('about:');
  if (!isStory) void openInBrowser(url);
  return isStory;
}

/** With scripts off the page cannot report its height, so it fills the screen and scrolls by itself. */
export function StoryReader({ title, html, heading }: StoryReaderProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column grow gap="md" style={[look.reader, { paddingBottom: bottom }]}>
      {heading}
      <WebView
        aria-label={title}
        source={{ html }}
        javaScriptEnabled={false}
        originWhitelist={['*']}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={stayOnStory}
        showsVerticalScrollIndicator={false}
        decelerationRate={0.998}
        style={look.page}
      />
    </Column>
  );
}

const look = StyleSheet.create({
  reader: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  page: { backgroundColor: palette.canvas },
});
