import { useEffect, useRef, useState } from 'react';

import { ScrollBody } from '@/components/ScrollBody';

import type { StoryReaderProps } from './StoryReader';

const CHECK_EVERY_MS = 100;

/** A frame without scripts, kept as tall as its page. Links open in a new tab. */
export function StoryReader({ title, html, heading }: StoryReaderProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [height, setHeight] = useState(0);

  // Polled, since the frame's load event waits for the slowest picture.
  useEffect(() => {
    const timer = setInterval(
      () => setHeight(frame.current?.contentDocument?.body?.offsetHeight ?? 0),
      CHECK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollBody>
      {heading}
      <iframe
        ref={frame}
        title={title}
        sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        srcDoc={html.replace('<head>', '<head><base target="_blank">')}
        style={{ border: 0, width: '100%', height: height + 1 }}
      />
    </ScrollBody>
  );
}
