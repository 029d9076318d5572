import type { WithAttributes } from './scope';

type Offer = WithAttributes & { intent?: string };

const termsOf = ({ category, subcategory, intent = 'offer', attributes }: Offer) =>
  [category, subcategory, intent, attributes.deal].join();

/** Whether a price means the same for both: a month's rent says nothing about a sale. */
export const isSameOffer = (one: Offer, other: Offer) => termsOf(one) === termsOf(other);
