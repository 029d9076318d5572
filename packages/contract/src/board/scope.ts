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
  (attribute.category ?? kind.category) === kind.category &&
  (attribute.only?.includes(kind.subcategory) ?? true);

const scopeKey = ({ category, subcategory }: Scope) => `${category ?? ''}/${subcategory ?? ''}`;

/** Every search asks for these, so they are worked out once for each scope that exists. */
function oncePerScope(find: (scope: Scope, kinds: Kind[]) => Attribute[]) {
  const known = new Map<string, Attribute[]>();
  return (scope: Scope): Attribute[] => {
    const found = known.get(scopeKey(scope));
    if (found) return found;
    const kinds = kindsWithin(scope);
    const attributes = find(scope, kinds);
    if (kinds.length > 0) known.set(scopeKey(scope), attributes);
    return attributes;
  };
}

/** The attributes of any kind in the scope. For one kind, these are its form's fields, in order. */
export const attributesWithin = oncePerScope((_scope, kinds) =>
  ATTRIBUTES.filter((attribute) => kinds.some((kind) => appliesTo(attribute, kind))),
);

/** One attribute for each key, with the options of all that share it. */
export function merged(attributes: readonly Attribute[]): Attribute[] {
  const byKey = new Map<string, Attribute>();
  for (const attribute of attributes) {
    const first = byKey.get(attribute.key) ?? attribute;
    byKey.set(
      attribute.key,
      'options' in first && 'options' in attribute
        ? { ...first, options: [...new Set([...first.options, ...attribute.options])] }
        : first,
    );
  }
  return [...byKey.values()];
}

/** The filters that the app offers: a subcategory's own, or those that a whole category or the whole board shares. */
export const offeredFilters = oncePerScope((scope) => {
  if (scope.subcategory) return attributesWithin(scope);
  return attributesWithin(scope).filter(
    ({ only, category, isRequired }) =>
      !category || (category === scope.category && !only && (category !== 'transport' || isRequired)),
  );
});

/** Where an ad holds the attribute, as in `vehicle.year`. It is also the path of the attribute's errors. */
export const attributePath = ({ inVehicle, key }: Attribute) =>
  `${inVehicle ? 'vehicle' : 'attributes'}.${key}` as const;

export type AttributeValue = string | number | string[];
export type AttributeValues = Record<string, AttributeValue | undefined>;

export type WithAttributes = Scope & { vehicle?: AttributeValues | undefined; attributes: AttributeValues };

export const attributeValue = (ad: WithAttributes, { inVehicle, key }: Attribute) =>
  (inVehicle ? ad.vehicle : ad.attributes)?.[key];

/** A range filters by `<parameter>Min` and `<parameter>Max`; the others by `<parameter>`, which may repeat. */
export const isRange = ({ type }: Attribute) =>
  type === 'number' || type === 'decimal' || type === 'year' || type === 'month';

export const parameterOf = ({ parameter, key }: Attribute) => parameter ?? key;

export const unitOf = (attribute: Attribute) => ('unit' in attribute ? attribute.unit : undefined);

/** Whether this ad must state it. A wanted ad must state nothing. */
export const isRequiredOf = (
  ad: { intent?: unknown; attributes?: AttributeValues | null },
  { isRequired, unless }: Attribute,
) => isRequired === true && ad.intent !== 'wanted' && !(unless && ad.attributes?.[unless[0]] === unless[1]);
