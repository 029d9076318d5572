import { changesOf, type Edit, type Fields } from '../forms/edit';
import { storedSchema, type Kept } from '../store/stored';

/** An unsent ad, or an unsent change to one. */
export type Draft = Kept['member']['drafts'][number];
export type DraftValues = Draft['values'];
export type DraftPhoto = Draft['photos'][number];

const GROUPS = ['vehicle', 'attributes'] as const;

/** Each field by the path of its errors, as in `vehicle.year`. The photos in their order are one field. */
export function fieldsOf({ values, photos }: Pick<Draft, 'values' | 'photos'>): Fields {
  const { vehicle, attributes, ...plain } = values;
  const grouped = GROUPS.flatMap((group) =>
    Object.entries(values[group]).map(([key, value]) => [`${group}.${key}`, value] as const),
  );
  const photoIds = photos.map(({ key, uploaded }) => uploaded?.id ?? key).join();
  return { ...plain, ...Object.fromEntries(grouped), photoIds };
}

export function valuesFrom(fields: Fields): DraftValues {
  const within = (group: string) =>
    Object.entries(fields).flatMap(([path, value]) =>
      path.startsWith(`${group}.`) ? [[path.slice(group.length + 1), value] as const] : [],
    );
  const groups = GROUPS.map((group) => [group, Object.fromEntries(within(group))] as const);
  return storedSchema.draftValues.parse({ ...fields, ...Object.fromEntries(groups) });
}

export function editOf(draft: Draft): Edit {
  const fields = fieldsOf(draft);
  return {
    fields,
    replaced: draft.replaced ?? Object.fromEntries(Object.keys(fields).map((name) => [name, ['']])),
  };
}

export const withEdit = (draft: Draft, { fields, replaced }: Edit): Draft => ({
  ...draft,
  values: valuesFrom(fields),
  replaced,
});

/** Its ad has never been sent for review, as far as this device knows. */
export const isUnsent = ({ ad }: Draft) => !ad || ad.status === 'draft';

/** It holds something that the server may not have. */
export const hasChanges = (draft: Draft) => changesOf(editOf(draft)).length > 0;

/** More than a category, and than the phone and the kind of seller that the form fills in. */
export const hasContent = ({ values: { title, description, price, vehicle, attributes }, photos }: Draft) =>
  photos.length > 0 ||
  [title, description, price, ...Object.values({ ...vehicle, ...attributes, sellerType: '' })].some((typed) =>
    typed.trim(),
  );
