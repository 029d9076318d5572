// Draws the icons, a price tag shaped like a map pin: node apps/mobile/assets/draw.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const TAG = 'M512 792 322 566q-22-26-22-60V332q0-100 100-100h224q100 0 100 100v174q0 34-22 60Z';
const HOLE = 'M512 350a84 84 0 1 0 .1 0Z';

function draw(name, { size, scale, ink, ground }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <path d="${TAG}${HOLE}" fill="${ink}" fill-rule="evenodd" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .resize(size)
    .flatten(ground ? { background: ground } : false)
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}

await draw('icon.png', { size: 1024, scale: 1.15, ink: '#1C2126', ground: '#C8F763' });
await draw('mark.png', { size: 1024, scale: 0.85, ink: '#1C2126' });
await draw('notification.png', { size: 96, scale: 1.6, ink: '#FFFFFF' });
