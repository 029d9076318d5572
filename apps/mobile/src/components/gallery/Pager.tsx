import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (url: string, index: number) => ReactNode;
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Swipes between pictures. Only the current one and its neighbours are mounted. */
export function Pager({ urls, index, onIndexChange, renderPage, locked, style }: Props) {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef(0);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function align() {
    swipedTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }
  const follow = useEffectEvent(align);
  useEffect(() => {
    if (swipedTo.current !== index) follow();
  }, [index]);

  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={!locked}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={align}
        onScroll={({ nativeEvent }) => {
          // On the web a last event comes 100 ms late, and a pager that has closed by then reads as at its start.
          if (!scroller.current) return;
          const nearest = Math.round(nativeEvent.contentOffset.x / width);
          if (nearest === swipedTo.current || !urls[nearest]) return;
          swipedTo.current = nearest;
          onIndexChange(nearest);
        }}
      >
        {urls.map((url, page) => (
          <View key={page} style={{ width, height }}>
            {Math.abs(page - index) <= 1 && renderPage(url, page)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
