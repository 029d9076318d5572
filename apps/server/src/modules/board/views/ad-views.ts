import type { AdContent } from '@city-guide/contract/board/ad-input';
import { daysLeftAt, ownerActionsAt, type AdStatus } from '@city-guide/contract/board/states';
import { adCardSchema, ownAdSchema, publicAdSchema } from '@city-guide/contract/board/views';
import { statusAt } from '@city-guide/contract/common/moves';
import { displayPhone } from '@city-guide/contract/common/phone';
import type { z } from 'zod';
import type { Context } from '../../../platform/context';
import type { AdRow } from '../../../schema/board';
import { photoView } from '../photos/addresses';

export type SellerRow = { id: string; displayName: string; createdAt: Date };

export type CardSource = Pick<
  AdRow,
  'id' | 'memberId' | 'content' | 'price' | 'priceType' | 'previousPrice' | 'createdAt' | 'publishedAt'
>;
export type CardView = z.output<typeof adCardSchema>;
type PublicView = z.output<typeof publicAdSchema>;

function contentView(content: AdContent, showPhoto = photoView) {
  const photos = content.photoIds.map(showPhoto);
  return {
    ...content,
    intent: content.intent ?? 'offer',
    photos,
    photoUrls: photos.map((photo) => photo.url),
    thumbUrl: photos[0]?.thumbUrl ?? null,
  };
}

function summaryOf(ad: CardSource, status: AdStatus) {
  const { intent = 'offer', category, subcategory, title, vehicle, attributes, photoIds } = ad.content;
  const { id, memberId: userId, price, priceType, previousPrice, createdAt, publishedAt } = ad;
  return {
    id,
    userId,
    status,
    intent,
    category,
    subcategory,
    title,
    price,
    priceType,
    previousPrice,
    vehicle,
    attributes,
    thumbUrl: photoIds[0] ? photoView(photoIds[0]).thumbUrl : null,
    createdAt,
    publishedAt,
  };
}

/** For an ad that has been published, and therefore has a category, a price and dates. */
export const cardView = (ad: CardSource, status: AdStatus) => summaryOf(ad, status) as CardView;

function detailOf({ clock, settings }: Context, ad: AdRow, seller: SellerRow, showPhoto = photoView) {
  return {
    ...summaryOf(ad, statusAt(ad, clock.now())),
    ...contentView(ad.content, showPhoto),
    phoneText: displayPhone(ad.content.phone, settings.city.phoneRegion),
    expiresAt: ad.expiresAt,
    seller,
  };
}

export function publicView(context: Context, ad: AdRow, seller: SellerRow): PublicView {
  const { phone, phoneText, ...detail } = detailOf(context, ad, seller);
  return { ...detail, ...(detail.status === 'active' && { phone, phoneText }) } as PublicView;
}

export function ownView(
  context: Context,
  ad: AdRow,
  seller: SellerRow,
  showPhoto: typeof photoView,
): z.output<typeof ownAdSchema> {
  const now = context.clock.now();
  return {
    ...detailOf(context, ad, seller, showPhoto),
    revision: ad.revision,
    rejectionReason: ad.rejectionReason,
    edit: ad.edit &&
      ad.editStatus && { ...contentView(ad.edit, showPhoto), ...ad.editPrice, status: ad.editStatus },
    daysLeft: daysLeftAt(ad, now),
    actions: ownerActionsAt(ad, now),
  };
}
