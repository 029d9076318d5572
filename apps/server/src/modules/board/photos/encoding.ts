import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';

const THUMBNAIL_EDGE = 400;
// A PNG is unpacked in bands of whole rows, and an interlaced one all at once.
const PNG_LIMITS = { width: 20_000, interlacedBytes: 64 * 2 ** 20 };
const SIGNATURES = [Buffer.from([0xff, 0xd8, 0xff]), Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')];

// Each picture is seen once, so the cache would only hold memory.
sharp.cache(false);

function refuse(error: Error): never {
  throw error.message.includes('pixel limit')
    ? new Problem(
        413,
        'photo-too-large',
        say('refusals:photo.pixels', { megapixels: PHOTO_LIMITS.pixels / 1e6 }),
      )
    : new Problem(422, 'photo-damaged', say('refusals:photo.damaged'));
}

function isTooHeavy({ format, width, height, channels, depth, isProgressive }: Metadata) {
  const bytes = width * height * channels * (depth === 'ushort' ? 2 : 1);
  return (
    format === 'png' && (width > PNG_LIMITS.width || (isProgressive && bytes > PNG_LIMITS.interlacedBytes))
  );
}

async function reencode(upload: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  if (!SIGNATURES.some((signature) => signature.equals(upload.subarray(0, signature.length)))) {
    throw new Problem(415, 'photo-type', say('refusals:photo.type'));
  }
  const picture = sharp(upload, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: PHOTO_LIMITS.pixels,
  });
  if (isTooHeavy(await picture.metadata().catch(refuse)))
    throw new Problem(413, 'photo-too-large', say('refusals:photo.heavyPng'));
  const { data, info } = await picture
    .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);

  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const [full, thumb] = await Promise.all([
    pixels().jpeg({ quality: 82 }).toBuffer(),
    pixels()
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 76 })
      .toBuffer(),
  ]);
  return { full, thumb };
}

// Two at a time bounds the memory for pixels, and leaves Node threads for files and compression.
const inTurn = pLimit(2);

/** Decodes an upload in full, and makes an upright JPEG and its thumbnail from the pixels alone. */
export const reencodePhoto = (upload: Buffer) => inTurn(reencode, upload);
