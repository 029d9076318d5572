// The publisher's name and logo.
import type { Site } from '@city-guide/contract/common/city';
import { hash } from 'node:crypto';
import sharp from 'sharp';
import { OperatorError } from './problem';
import type { Settings } from './settings';

export const LOGO_PATH = '/page-assets/logo.png';

/** Where the web build has its own icon, and where browsers look for one unasked. */
export const ICON_PATH = '/favicon.ico';

/** What pages show, and the logo as PNGs, which phones, mail programs, messengers and browsers' tabs all draw. */
export type Publisher = Site & { logoFile?: Buffer; iconFile?: Buffer };

export async function openSite({ SITE_NAME, SITE_LOGO, city }: Settings): Promise<Publisher> {
  const name = SITE_NAME ?? city.name;
  if (!SITE_LOGO) return { name };
  const { data, info } = await sharp(SITE_LOGO, { autoOrient: true, density: 300 })
    .resize(960, 240, { fit: 'inside' })
    .png()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new OperatorError('SITE_LOGO: must be a picture in PNG, JPEG, WebP or SVG');
    });
  const url = `${LOGO_PATH}?v=${hash('sha1', data).slice(0, 8)}`;
  const iconFile = await sharp(data).resize(96, 96, { fit: 'contain', background: 'transparent' }).toBuffer();
  return { name, logo: { url, aspectRatio: info.width / info.height }, logoFile: data, iconFile };
}
