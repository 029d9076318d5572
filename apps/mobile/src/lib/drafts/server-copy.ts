import type { AdContent, AdPrice } from '@city-guide/contract/board/ad-input';
import type { AttributeValues } from '@city-guide/contract/board/scope';
import type { OwnAd } from '@city-guide/contract/board/views';
import type { City } from '@city-guide/contract/common/city';
import { cityDate } from '@city-guide/contract/guide/city-time';

import { rebase, type Fields } from '../forms/edit';
import type { loadRules } from '../rules';
import { editOf, fieldsOf, valuesFrom, withEdit, type Draft, type DraftValues } from './draft';
import { hasAmount, kindOf, toAdInput } from './draft-input';

type Rules = Awaited<ReturnType<typeof loadRules>>;
type Content = Omit<AdContent, 'subcategory'> & AdPrice & { subcategory?: string };

const asTyped = (values: AttributeValues = {}) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value ?? '')]));

/** Translates between an ad's form and the server's copy of the ad, which is `posted` where it has been read. */
export function adTranslator(
  { adInputSchema, displayPhone, fieldFaultsOf }: Rules,
  city: City,
  posted?: OwnAd,
) {
  /** Reads the form by the same rules as the server. */
  function read(values: DraftValues, isDraft = false, ad = posted) {
    const stored = [ad, ad?.edit];
    const currentYear = Number(cityDate(new Date(), city.timeZone).slice(0, 4));
    const { data, error } = adInputSchema({
      ...kindOf(values),
      city,
      currentYear,
      isDraft,
      stored,
    }).safeParse(toAdInput(values));
    return { ad: data, faults: error ? fieldFaultsOf(error) : [] };
  }

  const asValues = (ad: Content): DraftValues => ({
    intent: ad.intent ?? 'offer',
    category: ad.category ?? '',
    subcategory: ad.subcategory ?? '',
    title: ad.title,
    description: ad.description,
    price: hasAmount(ad) ? String(ad.price || '') : '',
    priceType: ad.intent === 'wanted' ? 'fixed' : ad.priceType,
    phone: displayPhone(ad.phone, city.phoneRegion),
    vehicle: asTyped(ad.vehicle),
    attributes: asTyped(ad.attributes),
  });

  /** The form for an existing ad. It starts from the change in review, where there is one. */
  const valuesOf = ({ edit, ...ad }: OwnAd) =>
    asValues(edit ? { price: ad.price, priceType: ad.priceType, ...edit } : ad);

  function asStored(fields: Fields, saved: OwnAd): Fields {
    const { ad } = read(valuesFrom(fields), true, saved);
    return ad
      ? { ...fieldsOf({ values: asValues(ad), photos: [] }), photoIds: fields.photoIds ?? '' }
      : fields;
  }

  /** Lays a draft's changes over the ad as the server has it now. */
  function baseOn(draft: Draft, ad: OwnAd) {
    const { id, status, revision, title } = ad;
    const photos = (ad.edit ?? ad).photos.map((uploaded) => ({
      key: draft.photos.find((photo) => photo.uploaded?.id === uploaded.id)?.key ?? uploaded.id,
      uploaded,
    }));
    const { edit, ...changes } = rebase(editOf(draft), fieldsOf({ values: valuesOf(ad), photos }), (fields) =>
      asStored(fields, ad),
    );
    const based: Draft = {
      ...withEdit(draft, edit),
      ad: { id, status, revision, title },
      photos: edit.replaced.photoIds ? draft.photos : photos,
      mayBePosted: false,
    };
    return { draft: based, ...changes };
  }

  return { read, valuesOf, baseOn };
}
