import { say } from '../texts/translator';
import type { Attribute, Unit } from './catalogue';

/** A text of the catalogue whose key depends on data, such as a stored ad's. */
export const findLabel = (key: string, values?: Record<string, string | number>): string | undefined =>
  say(`catalogue:${key}`, { ...values, defaultValue: '' }) || undefined;

export const categoryLabel = (category: string) => findLabel(`category.${category}`) ?? category;
export const subcategoryLabel = (subcategory: string) =>
  findLabel(`subcategory.${subcategory}`) ?? subcategory;
export const attributeLabel = ({ key }: Attribute) => findLabel(`attribute.${key}`) ?? key;
export const unitLabel = (unit: Exclude<Unit, 'money'> | 't'): string => say(`catalogue:unit.${unit}`);
export const optionLabel = ({ key }: Attribute, option: string) =>
  findLabel(option === 'other' ? option : `value.${key}.${option}`) ?? option;
