import type { AdInput } from '@city-guide/contract/board/ad-input';
import { SELLER_TYPE, type Attribute } from '@city-guide/contract/board/catalogue';
import { attributesWithin, KINDS, type AttributeValues, type Scope } from '@city-guide/contract/board/scope';

import type { DraftValues } from './draft';

export const hasAmount = ({ priceType, intent }: Pick<DraftValues, 'priceType'> & { intent?: string }) =>
  intent === 'wanted' || priceType === 'fixed' || priceType === 'negotiable';

export const kindOf = ({ category, subcategory }: Scope) =>
  KINDS.find((kind) => kind.category === category && kind.subcategory === subcategory);

function valueToSend(attribute: Attribute, typed = '') {
  if (!('options' in attribute)) return typed;
  const chosen = typed.split(',').filter((option) => attribute.options.includes(option));
  return attribute.type === 'features' ? chosen : (chosen[0] ?? '');
}

/** What is sent. Fields of a category that was chosen earlier stay in the form, and are left out here. */
export function toAdInput(values: DraftValues): AdInput {
  const kind = kindOf(values);
  const groups: Record<'vehicle' | 'attributes', AttributeValues> = { vehicle: {}, attributes: {} };
  for (const attribute of kind ? attributesWithin(kind) : [SELLER_TYPE]) {
    const group = attribute.inVehicle ? 'vehicle' : 'attributes';
    const value = valueToSend(attribute, values[group][attribute.key]);
    const isMoot = values.intent === 'wanted' && attribute === SELLER_TYPE;
    if (value.length > 0 && !isMoot) groups[group][attribute.key] = value;
  }
  const { intent, title, description, priceType, phone } = values;
  return {
    intent,
    category: kind?.category,
    subcategory: kind?.subcategory,
    ...groups,
    title,
    description,
    priceType: intent === 'wanted' ? 'fixed' : priceType,
    phone,
    price: hasAmount(values) ? values.price : '',
  };
}
