import { formatPrice, keyFactsOf } from '@city-guide/contract/board/facts';
import type { Context } from '../../../platform/context';
import { MISSING } from '../../../platform/http/web-app';
import { publicView } from '../views/ad-views';
import { findAd } from './reading';

/** The title and picture that a messenger shows for a shared ad. */
export async function adLinkPreview(context: Context, path: string) {
  const id = /^\/ads\/([^/]+)\/?$/.exec(path)?.[1];
  if (!id) return null;
  const found = await findAd(context.db, id);
  if (!found) return MISSING;
  const { city } = context.settings;
  const ad = publicView(context, found.ad, found.seller);
  const summary = [formatPrice(ad, city), keyFactsOf(ad, city), ad.attributes.district]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <title>{ad.title}</title>
      <meta property="og:type" content="website" />
      <meta property="og:url" content={context.publicUrl + path} />
      <meta property="og:title" content={ad.title} />
      <meta property="og:description" content={summary} />
      {ad.photoUrls[0] && <meta property="og:image" content={context.publicUrl + ad.photoUrls[0]} />}
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}
