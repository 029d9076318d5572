import { useLayoutEffect, useRef } from 'react';

import { serverUrl } from '@/lib/server-url';

import { ZOOM_STEP, type ZoomableProps } from './zoom';

/** Double-click to zoom, then scroll to look around. Pinching is the browser's own. */
export function Zoomable({ url, label, zoomed, onZoomChange }: ZoomableProps) {
  const frame = useRef<HTMLDivElement>(null);
  const size = `${(zoomed ? ZOOM_STEP : 1) * 100}%`;

  useLayoutEffect(() => {
    const view = frame.current;
    view?.scrollTo((view.scrollWidth - view.clientWidth) / 2, (view.scrollHeight - view.clientHeight) / 2);
  }, [zoomed]);

  return (
    <div
      ref={frame}
      tabIndex={zoomed ? 0 : undefined}
      onDoubleClick={() => onZoomChange(!zoomed)}
      style={{ height: '100%', overflow: 'auto' }}
    >
      <img
        src={serverUrl(url)}
        alt={label}
        style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
      />
    </div>
  );
}
