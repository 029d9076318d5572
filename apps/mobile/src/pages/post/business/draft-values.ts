import type { AdInput } from '@city-guide/contract/board/ad-input';
import { attributesWithin, KINDS, type AttributeValues, type Scope } from '@city-guide/contract/board/scope';
import type { OwnAd } from '@city-guide/contract/board/views';

import { i18n } from '@/lib/i18n';
import type { DraftValues } from '@/pages/ads';

export const STEPS = ['category', 'details', 'photos', 'price'] as const;
export type StepName = (typeof STEPS)[number];

/** The step that shows a field. */
export function stepOf(path: string): StepName {
  if (path.endsWith('category')) return 'category';
  if (path.startsWith('photoIds')) return 'photos';
  return /^(price|phone)/.test(path) ? 'price' : 'details';
}

export const hasAmount = ({ priceType }: Pick<DraftValues, 'priceType'>) =>
  priceType === 'fixed' || priceType === 'negotiable';

export const kindOf = ({ category, subcategory }: Scope) =>
  KINDS.find((kind) => kind.category === category && kind.subcategory === subcategory);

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

/** What is sent. Fields of a category that was chosen earlier stay in the form, and are left out here. */
export function toAdInput(values: DraftValues): AdInput {
  const kind = kindOf(values);
  const groups: Pick<DraftValues, 'vehicle' | 'attributes'> = { vehicle: {}, attributes: {} };
  for (const attribute of kind ? attributesWithin(kind) : []) {
    const group = attribute.inVehicle ? 'vehicle' : 'attributes';
    const typed = values[group][attribute.key];
    if (typed && (attribute.type !== 'choice' || attribute.options.includes(typed)))
      groups[group][attribute.key] = typed;
  }
  const { title, description, priceType, phone } = values;
  return {
    category: kind?.category,
    subcategory: kind?.subcategory,
    ...groups,
    title,
    description,
    priceType,
    phone,
    price: hasAmount(values) ? values.price : '',
  };
}

/** "Volvo FH 500, 2015", as far as the fields go. */
export function suggestTitle({ category, vehicle: { make, model, year } }: DraftValues) {
  if (category !== 'transport' || !make?.trim()) return '';
  const name = `${make.trim()} ${model ?? ''}`.trim();
  return year?.trim() ? i18n.t('post:suggestedTitle', { name, year: year.trim() }) : name;
}
