import { z } from 'zod';
import type { City } from '../common/city';
import { blankable, isBlank, MAX_PRICE, numberField, textField, tidyText, typedText } from '../common/fields';
import { phoneField } from '../common/phone';
import type { FieldFault } from '../common/problem';
import { currencyUnit } from '../common/typed-number';
import { say } from '../texts/translator';
import { attributeField, choiceField } from './attribute-fields';
import { CATEGORIES, type Attribute, type Category, type Subcategory } from './catalogue';
import { attributeLabel } from './labels';
import { BOARD_LIMITS, PHOTO_LIMITS } from './limits';
import {
  attributePath,
  attributesWithin,
  isRequiredOf,
  kindsWithin,
  merged,
  type AttributeValues,
  type Scope,
} from './scope';
import { INTENTS, PRICE_TYPES, type Intent, type PriceType } from './states';
import { titleFaults, type TypedAd } from './title';

/** What a moderator reviews. Only a draft lacks a category, or has an empty title or phone. */
export type AdContent = {
  /** An offer is stored without it. */
  intent?: Intent;
  category?: Category;
  subcategory?: Subcategory;
  title: string;
  description: string;
  phone: string;
  photoIds: string[];
  vehicle?: AttributeValues;
  attributes: AttributeValues;
};

/** Null only in a draft. */
export type AdPrice = { price: number | null; priceType: PriceType };

export type AdRules = Scope & {
  city: City;
  currentYear: number;
  isDraft?: boolean;
  /** The ad's stored versions. Their phone and district stay acceptable, whatever a new ad would be told. */
  stored?: (Pick<AdContent, 'phone' | 'attributes'> | null | undefined)[];
};

const hasNoAmount = (priceType: unknown) => priceType === 'free' || priceType === 'on-request';

const withoutBlanks = (values: AttributeValues | null | undefined) =>
  values?.constructor === Object
    ? Object.fromEntries(Object.entries(values).filter(([, value]) => ![value].flat().every(isBlank)))
    : values;

type Priced = { price?: number; priceType?: PriceType; category?: Category; intent?: Intent };

function settlePrice({ price, priceType, category, intent }: Priced): AdPrice {
  if (intent === 'wanted' && !price) return { price: 0, priceType: 'on-request' };
  if (priceType && hasNoAmount(priceType)) return { price: 0, priceType };
  if (price === 0) return { price, priceType: category === 'goods' ? 'free' : 'on-request' };
  return { price: price ?? null, priceType: priceType ?? 'fixed' };
}

/** Faults between fields. They are looked for beside the fields' own, so that a refusal names all at once. */
function crossFaults(ad: TypedAd, attributes: Attribute[], isDraft: boolean): FieldFault[] {
  const isMissing = ({ inVehicle, key }: Attribute) =>
    isBlank((inVehicle ? ad.vehicle : ad.attributes)?.[key]);
  const faults = titleFaults(ad, isDraft);
  if (hasNoAmount(ad.priceType) && typeof ad.price === 'number' && ad.price > 0) {
    faults.push({ path: 'price', message: say('faults:priceWithoutAmount') });
  }
  if (isDraft) return faults;
  if (ad.intent !== 'wanted' && !hasNoAmount(ad.priceType) && isBlank(ad.price)) {
    faults.push({ path: 'price', message: say('faults:required') });
  }
  for (const attribute of attributes.filter((each) => isRequiredOf(ad, each) && isMissing(each))) {
    const other = attributes.find(({ key }) => key === attribute.orElse);
    if (other && !isMissing(other)) continue;
    const alone = attribute.type === 'choice' ? say('faults:chooseOne') : say('faults:required');
    faults.push({
      path: attributePath(attribute),
      message: other ? say('faults:eitherField', { other: attributeLabel(other) }) : alone,
    });
  }
  return faults;
}

/** The rules for an ad of one subcategory, for the form and for the server. A draft may leave anything out. */
export function adInputSchema({ city, currentYear, isDraft = false, stored = [], ...scope }: AdRules) {
  const rules = { city, currentYear, storedDistricts: stored.map((ad) => ad?.attributes.district) };
  const kinds = kindsWithin(scope);
  // With an unknown subcategory, that is the fault to report, not each attribute.
  const attributes = merged(attributesWithin(kinds.length > 0 ? scope : {}));
  const needed = <Field extends z.ZodType>(field: Field) => (isDraft ? blankable(field) : field);
  const group = (inVehicle: true | undefined) => {
    const fields = attributes
      .filter((attribute) => attribute.inVehicle === inVehicle)
      .map((attribute) => [attribute.key, attributeField(attribute, rules).optional()] as const);
    // A form keeps the empty fields of a category that was chosen earlier.
    return z.preprocess(withoutBlanks, z.strictObject(Object.fromEntries(fields)).nullish()).optional();
  };
  const siblings = kindsWithin({ category: CATEGORIES.find((category) => category === scope.category) });

  return z
    .object({
      intent: blankable(choiceField(INTENTS)),
      category: needed(z.enum(CATEGORIES, { error: () => say('faults:category') })),
      subcategory: needed(
        z.enum(
          siblings.map((kind) => kind.subcategory),
          { error: () => say('faults:subcategory') },
        ),
      ),
      title: needed(
        typedText
          .transform((typed) => tidyText(typed))
          .meta({ description: `${BOARD_LIMITS.titleMin} to ${BOARD_LIMITS.titleMax} characters` }),
      ),
      description: blankable(textField({ max: BOARD_LIMITS.descriptionMax, multiline: true })),
      price: blankable(numberField({ max: MAX_PRICE, unit: currencyUnit(city) })),
      priceType: blankable(choiceField(PRICE_TYPES)),
      phone: needed(phoneField(city.phoneRegion, (phone) => stored.some((ad) => ad?.phone === phone))),
      photoIds: z
        .array(z.string().max(64))
        .max(PHOTO_LIMITS.perAd, { error: () => say('faults:tooManyPhotos', { max: PHOTO_LIMITS.perAd }) })
        .refine((ids) => new Set(ids).size === ids.length, { error: () => say('faults:repeatedPhoto') })
        .default([]),
      vehicle: group(true),
      attributes: group(undefined),
      draft: z.boolean().optional(),
    })
    .superRefine(
      (ad, context) => {
        for (const { path, message, fix } of crossFaults(ad, kinds.length === 1 ? attributes : [], isDraft)) {
          context.addIssue({ code: 'custom', path: path.split('.'), message, params: { fix } });
        }
      },
      { when: ({ value }) => typeof value === 'object' && value !== null },
    )
    .transform((ad): AdContent & AdPrice => {
      const vehicle = ad.vehicle ?? {};
      return {
        ...(ad.intent === 'wanted' && { intent: ad.intent }),
        category: ad.category,
        subcategory: ad.subcategory,
        title: ad.title ?? '',
        description: ad.description ?? '',
        phone: ad.phone ?? '',
        photoIds: ad.photoIds,
        ...(Object.keys(vehicle).length > 0 && { vehicle }),
        attributes: ad.attributes ?? {},
        ...settlePrice(ad),
      };
    });
}

/** The body of `POST /ads` and `PUT /ads/:id`. */
export type AdInput = z.input<ReturnType<typeof adInputSchema>>;

const reason = textField({ min: 1, max: BOARD_LIMITS.reasonMax, multiline: true });

export const approvalSchema = z.object({ revision: z.int() });
export const rejectionSchema = approvalSchema.extend({ reason });
export const takeDownSchema = z.object({ reason });
