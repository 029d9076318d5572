import {
  ATTRIBUTES,
  CATEGORIES,
  SUBCATEGORIES,
  type Attribute,
  type Category,
  type Subcategory,
} from './catalogue';

/** A part of the category tree. With neither field it is the whole board. */
export type Scope = { category?: string | undefined; subcategory?: string | undefined };

/** A leaf of the tree. */
export type Kind = { category: Category; subcategory: Subcategory };

export const KINDS: Kind[] = CATEGORIES.flatMap((category) =>
  SUBCATEGORIES[category].map((subcategory) => ({ category, subcategory })),
);

export const kindsWithin = ({ category, subcategory }: Scope) =>
  KINDS.filter(
    (kind) => (!category || kind.category === category) && (!subcategory || kind.subcategory === subcategory),
  );

const appliesTo = (attribute: Attribute, kind: Kind) =>
  attribute.category === kind.category && (attribute.only?.includes(kind.subcategory) ?? true);

/** The attributes of any kind in the scope. For one kind, these are its form's fields, in order. */
export function attributesWithin(scope: Scope): Attribute[] {
  const kinds = kindsWithin(scope);
  return ATTRIBUTES.filter((attribute) => kinds.some((kind) => appliesTo(attribute, kind)));
}

/** The filters that the app offers: a subcategory's own, or those that a whole category shares. */
export function offeredFilters(scope: Scope): Attribute[] {
  if (scope.subcategory) return attributesWithin(scope);
  if (!scope.category) return [];
  return attributesWithin(scope).filter(
    ({ only, category, isRequired }) => !only && (category !== 'transport' || isRequired),
  );
}

/** Where an ad holds the attribute, as in `vehicle.year`. It is also the path of the attribute's errors. */
export const attributePath = ({ inVehicle, key }: Attribute) =>
  `${inVehicle ? 'vehicle' : 'attributes'}.${key}` as const;

export type AttributeValues = Record<string, string | number | undefined>;

export type WithAttributes = Scope & { vehicle?: AttributeValues | undefined; attributes: AttributeValues };

export const attributeValue = (ad: WithAttributes, { inVehicle, key }: Attribute) =>
  (inVehicle ? ad.vehicle : ad.attributes)?.[key];

/** A range filters by `<parameter>Min` and `<parameter>Max`; the others by `<parameter>`, which may repeat. */
export const isRange = ({ type }: Attribute) => type === 'number' || type === 'year';

export const parameterOf = ({ parameter, key }: Attribute) => parameter ?? key;
