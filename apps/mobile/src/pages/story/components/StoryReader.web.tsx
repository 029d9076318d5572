import { useEffect, useRef, useState } from 'react';

import { ScrollBody } from '@/components/ScrollBody';
import { ALPHABETS } from '@/theme/fonts.web';

import type { StoryReaderProps } from '../types/story.types';

const CHECK_EVERY_MS = 100;

// A frame does not share its parent's fonts. The browser starts from the last file, as in the app itself.
const FACES = ALPHABETS.map(
  (url) => `@font-face { font-family: Inter; font-weight: 100 900; src: url("${url}"); }`,
);
const WEB_HEAD = `<base target="_blank"><style>${FACES.join('')}</style>`;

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
        srcDoc={html.replace('<head>', `<head>${WEB_HEAD}`)}
        style={{ border: 0, width: '100%', height: height + 1 }}
      />
    </ScrollBody>
  );
}
