import type { Site } from '@city-guide/contract/common/city';

import { Picture } from '@/components/Picture';

const [HEIGHT, WIDEST] = [40, 96];

/** The site's name stands beside it, so it needs no label. */
export function SiteLogo({ url, aspectRatio }: NonNullable<Site['logo']>) {
  const size = { width: Math.min(HEIGHT * aspectRatio, WIDEST), height: HEIGHT };
  return (
    <Picture url={url} fit="contain" style={{ ...size, borderRadius: 0, backgroundColor: 'transparent' }} />
  );
}
