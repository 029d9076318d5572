import { z } from 'zod';
import type { City } from '../common/city';
import { blankable, isBlank, MAX_PRICE, textField, wholeNumberField } from '../common/fields';
import { phoneField } from '../common/phone';
import { currencyUnit } from '../common/whole-number';
import { say } from '../texts/translator';
import { attributeField, choiceField } from './attribute-fields';
import { CATEGORIES, type Attribute, type Category, type Subcategory } from './catalogue';
import { attributeLabel } from './labels';
import { BOARD_LIMITS, PHOTO_LIMITS } from './limits';
import { attributePath, attributesWithin, kindsWithin, type AttributeValues, type Scope } from './scope';
import { PRICE_TYPES, type PriceType } from './states';

/** What a moderator reviews. Only a draft lacks a category, or has an empty title or phone. */
export type AdContent = {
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

export type AdRules = Scope & { city: City; currentYear: number; isDraft?: boolean };

type Typed = { price?: unknown; priceType?: unknown } & Partial<
  Record<'vehicle' | 'attributes', AttributeValues | null>
>;

const hasNoAmount = (priceType: unknown) => priceType === 'free' || priceType === 'on-request';

const withoutBlanks = (values: AttributeValues | null | undefined) =>
  values?.constructor === Object
    ? Object.fromEntries(Object.entries(values).filter(([, value]) => !isBlank(value)))
    : values;

function settlePrice(
  price: number | undefined,
  priceType: PriceType | undefined,
  category?: Category,
): AdPrice {
  if (priceType && hasNoAmount(priceType)) return { price: 0, priceType };
  if (price === 0) return { price, priceType: category === 'goods' ? 'free' : 'on-request' };
  return { price: price ?? null, priceType: priceType ?? 'fixed' };
}

/** Faults between fields. They are looked for beside the fields' own, so that a refusal names all at once. */
function crossFaults(
  ad: Typed,
  attributes: Attribute[],
  isDraft: boolean,
): [path: string, message: string][] {
  const isMissing = ({ inVehicle, key }: Attribute) =>
    isBlank((inVehicle ? ad.vehicle : ad.attributes)?.[key]);
  const faults: [string, string][] = [];
  if (hasNoAmount(ad.priceType) && typeof ad.price === 'number' && ad.price > 0) {
    faults.push(['price', say('faults:priceWithoutAmount')]);
  }
  if (isDraft) return faults;
  if (!hasNoAmount(ad.priceType) && isBlank(ad.price)) faults.push(['price', say('faults:required')]);
  for (const attribute of attributes.filter((each) => each.isRequired && isMissing(each))) {
    const other = attributes.find(({ key }) => key === attribute.orElse);
    if (other && !isMissing(other)) continue;
    const alone = attribute.type === 'choice' ? say('faults:chooseOne') : say('faults:required');
    faults.push([
      attributePath(attribute),
      other ? say('faults:eitherField', { other: attributeLabel(other) }) : alone,
    ]);
  }
  return faults;
}

/** The rules for an ad of one subcategory, for the form and for the server. A draft may leave anything out. */
export function adInputSchema({ city, currentYear, isDraft = false, ...scope }: AdRules) {
  const kinds = kindsWithin(scope);
  // With an unknown subcategory, that is the fault to report, not each attribute.
  const attributes = attributesWithin(kinds.length > 0 ? scope : {});
  const needed = <Field extends z.ZodType>(field: Field) => (isDraft ? blankable(field) : field);
  const group = (inVehicle: true | undefined) => {
    const fields = attributes
      .filter((attribute) => attribute.inVehicle === inVehicle)
      .map((attribute) => [attribute.key, attributeField(attribute, currentYear).optional()] as const);
    // A form keeps the empty fields of a category that was chosen earlier.
    return z.preprocess(withoutBlanks, z.strictObject(Object.fromEntries(fields)).nullish()).optional();
  };
  const siblings = kindsWithin({ category: CATEGORIES.find((category) => category === scope.category) });

  return z
    .object({
      category: needed(z.enum(CATEGORIES, { error: () => say('faults:category') })),
      subcategory: needed(
        z.enum(
          siblings.map((kind) => kind.subcategory),
          { error: () => say('faults:subcategory') },
        ),
      ),
      title: needed(textField({ min: isDraft ? 0 : BOARD_LIMITS.titleMin, max: BOARD_LIMITS.titleMax })),
      description: blankable(textField({ max: BOARD_LIMITS.descriptionMax, multiline: true })),
      price: blankable(wholeNumberField({ max: MAX_PRICE, unit: currencyUnit(city) })),
      priceType: blankable(choiceField(PRICE_TYPES)),
      phone: needed(phoneField(city.phoneRegion)),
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
        for (const [path, message] of crossFaults(ad, kinds.length === 1 ? attributes : [], isDraft)) {
          context.addIssue({ code: 'custom', path: path.split('.'), message });
        }
      },
      { when: ({ value }) => typeof value === 'object' && value !== null },
    )
    .transform((ad): AdContent & AdPrice => {
      const vehicle = ad.vehicle ?? {};
      return {
        category: ad.category,
        subcategory: ad.subcategory,
        title: ad.title ?? '',
        description: ad.description ?? '',
        phone: ad.phone ?? '',
        photoIds: ad.photoIds,
        ...(Object.keys(vehicle).length > 0 && { vehicle }),
        attributes: ad.attributes ?? {},
        ...settlePrice(ad.price, ad.priceType, ad.category),
      };
    });
}

/** The body of `POST /ads` and `PUT /ads/:id`. */
export type AdInput = z.input<ReturnType<typeof adInputSchema>>;

const reason = textField({ min: 1, max: BOARD_LIMITS.reasonMax, multiline: true });

export const approvalSchema = z.object({ revision: z.int() });
export const rejectionSchema = approvalSchema.extend({ reason });
export const takeDownSchema = z.object({ reason });
