import type { AdContent } from '@city-guide/contract/board/ad-input';
import { daysLeftAt, ownerActionsAt, statusAt } from '@city-guide/contract/board/states';
import type { AdCard, OwnAd, PublicAd, Seller } from '@city-guide/contract/board/views';
import { displayPhone } from '@city-guide/contract/common/phone';
import type { Context } from '../../../platform/context';
import type { AdRow } from '../../../schema/board';
import { photoView } from '../photos/addresses';

export type SellerRow = { id: string; displayName: string; createdAt: Date };

export const sellerView = ({ id, displayName, createdAt }: SellerRow): Seller => ({
  id,
  displayName,
  createdAt: createdAt.toISOString(),
});

function contentView(content: AdContent) {
  const photos = content.photoIds.map(photoView);
  return {
    ...content,
    photos,
    photoUrls: photos.map((photo) => photo.url),
    thumbUrl: photos[0]?.thumbUrl ?? null,
  };
}

function summaryOf(ad: AdRow, status: AdCard['status']) {
  const { category, subcategory, title, vehicle, attributes, thumbUrl } = contentView(ad.content);
  const { id, ownerId: userId, price, priceType, previousPrice } = ad;
  const dates = { createdAt: ad.createdAt.toISOString(), publishedAt: ad.publishedAt?.toISOString() ?? null };
  return {
    id,
    userId,
    status,
    category,
    subcategory,
    title,
    price,
    priceType,
    previousPrice,
    vehicle,
    attributes,
    thumbUrl,
    ...dates,
  };
}

/** For an ad that has been published, and therefore has a category, a price and dates. */
export const cardView = (ad: AdRow, status: AdCard['status']) => summaryOf(ad, status) as AdCard;

function detailOf({ clock, settings }: Context, ad: AdRow, seller: SellerRow) {
  return {
    ...summaryOf(ad, statusAt(ad, clock.now())),
    ...contentView(ad.content),
    phoneText: displayPhone(ad.content.phone, settings.city.phoneRegion),
    expiresAt: ad.expiresAt?.toISOString() ?? null,
    seller: sellerView(seller),
  };
}

export function publicView(context: Context, ad: AdRow, seller: SellerRow): PublicAd {
  const { phone, phoneText, ...detail } = detailOf(context, ad, seller);
  return { ...detail, ...(detail.status === 'active' && { phone, phoneText }) } as PublicAd;
}

export function ownView(context: Context, ad: AdRow, seller: SellerRow): OwnAd {
  const now = context.clock.now();
  return {
    ...detailOf(context, ad, seller),
    revision: ad.revision,
    rejectionReason: ad.rejectionReason,
    edit: ad.edit && ad.editStatus && { ...contentView(ad.edit), status: ad.editStatus },
    daysLeft: daysLeftAt(ad, now),
    actions: ownerActionsAt(ad, now),
  };
}
