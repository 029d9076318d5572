import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { formatAttribute } from '@city-guide/contract/board/facts';
import {
  attributeLabel,
  categoryLabel,
  findLabel,
  subcategoryLabel,
} from '@city-guide/contract/board/labels';
import { attributePath, type AttributeValues } from '@city-guide/contract/board/scope';

import type { CityFormat } from '@/lib/city-format';
import { i18n } from '@/lib/i18n';

const attributeAt = (path: string) => ATTRIBUTES.find((attribute) => attributePath(attribute) === path);

export function fieldLabel(path: string): string {
  const attribute = attributeAt(path);
  return attribute ? attributeLabel(attribute) : i18n.t(`post:fields.${path}`, { defaultValue: path });
}

export function priceLabel({ intent, attributes }: { intent?: string; attributes?: AttributeValues }) {
  if (intent === 'wanted') return i18n.t('post:wanted.budget');
  const deal = attributes?.deal;
  return fieldLabel(deal === 'rent-month' || deal === 'rent-day' ? deal : 'price');
}

/** A field's value as the list of changes shows it. */
export function fieldWords(path: string, value: string, format: CityFormat): string {
  const attribute = attributeAt(path);
  if (attribute && 'options' in attribute) return formatAttribute(attribute, value.split(','), format);
  if (path === 'intent') return findLabel(`intent.${value}`) ?? value;
  if (path === 'category') return categoryLabel(value);
  if (path === 'subcategory') return subcategoryLabel(value);
  if (path === 'priceType') return i18n.t(`post:priceTypes.${value}`, { defaultValue: value });
  if (path === 'photoIds') return i18n.t('post:photos.counted', { count: value.split(',').length });
  return path === 'price' && /^\d+$/.test(value) ? format.money(Number(value)) : value;
}
