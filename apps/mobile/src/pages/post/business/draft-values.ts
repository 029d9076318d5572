import type { AttributeValues } from '@city-guide/contract/board/scope';
import type { OwnAd } from '@city-guide/contract/board/views';

import { hasAmount } from '@/lib/drafts/draft-input';
import type { DraftValues } from '@/lib/drafts/drafts';
import { i18n } from '@/lib/i18n';

export const STEPS = ['category', 'details', 'photos', 'price'] as const;
export type StepName = (typeof STEPS)[number];

/** The step that shows a field. */
export function stepOf(path: string): StepName {
  if (path.endsWith('category')) return 'category';
  if (path.startsWith('photoIds')) return 'photos';
  return /^(price|phone)/.test(path) ? 'price' : 'details';
}

const asTyped = (values: AttributeValues = {}) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value ?? '')]));

export const blankValues = (phone: string): DraftValues => ({
  category: '',
  subcategory: '',
  title: '',
  description: '',
  price: '',
  priceType: 'fixed',
  phone,
  vehicle: {},
  attributes: {},
});

/** The form for an existing ad. It starts from the change in review, where there is one. */
export function valuesOf(ad: OwnAd, showPhone: (stored: string) => string): DraftValues {
  const { category = '', subcategory = '', title, description, phone, vehicle, attributes } = ad.edit ?? ad;
  return {
    phone: showPhone(phone),
    category,
    subcategory,
    title,
    description,
    price: hasAmount(ad) ? String(ad.price ?? '') : '',
    priceType: ad.priceType,
    vehicle: asTyped(vehicle),
    attributes: asTyped(attributes),
  };
}

/** "Volvo FH 500, 2015", as far as the fields go. */
export function suggestTitle({ category, vehicle: { make, model, year } }: DraftValues) {
  if (category !== 'transport' || !make?.trim()) return '';
  const name = `${make.trim()} ${model ?? ''}`.trim();
  return year?.trim() ? i18n.t('post:suggestedTitle', { name, year: year.trim() }) : name;
}
