import type { AdInput } from '@city-guide/contract/board/ad-input';
import { attributesWithin, KINDS, type Scope } from '@city-guide/contract/board/scope';

import type { DraftValues } from './draft';

export const hasAmount = ({ priceType }: Pick<DraftValues, 'priceType'>) =>
  priceType === 'fixed' || priceType === 'negotiable';

export const kindOf = ({ category, subcategory }: Scope) =>
  KINDS.find((kind) => kind.category === category && kind.subcategory === subcategory);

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
