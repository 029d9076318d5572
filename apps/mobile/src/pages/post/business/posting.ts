import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import type { FieldFault } from '@city-guide/contract/common/problem';

import type { DraftUpdate } from '@/lib/drafts/check-draft';
import { editOf, fieldsOf, isUnsent, valuesFrom, type Draft, type DraftPhoto } from '@/lib/drafts/draft';
import { withTyped, type FieldChange, type Fields } from '@/lib/forms/edit';

import type { Start, Transfer } from '../types/post.types';
import { retyped, taken, type LineChange } from './line';
import { stepOf, STEPS, type StepName } from './steps';
import { titleAfter } from './suggested-title';

/** All that the ad form knows. Only `draft` outlives it. */
export type Posting = {
  draft: Draft;
  isSending: boolean;
  /** What was wrong when the seller last tried to go on. */
  faults: FieldFault[];
  isTypedSince?: boolean;
  refusal?: string;
  /** The fields of a posted ad that opened with unsent changes. */
  restored: string[];
  elsewhere: FieldChange[];
  /** By the key of the photo. */
  transfers: Record<string, Transfer>;
  photoNotice?: string;
};

/** What the seller does. None of it counts while the form is sending. */
type Input =
  | { type: 'typed'; fields: Fields }
  | { type: 'lineTyped'; text: string }
  | { type: 'lineTaken'; price?: Fields; details?: Fields }
  | { type: 'stepped'; step: StepName }
  | { type: 'photoAdded'; photo: DraftPhoto; index?: number }
  | { type: 'photoRemoved'; key: string }
  | { type: 'photoMoved'; from: number; to: number };

/** What happens to the form. */
type Event =
  | { type: 'transferred'; key: string; transfer: Transfer }
  /** Without `uploaded`, the server no longer has it. */
  | { type: 'photoStored'; photo: DraftPhoto }
  | { type: 'photosNoted'; notice?: string; unreadable?: string }
  | { type: 'sendingBegan' }
  | { type: 'refused'; faults?: FieldFault[]; message?: string; step?: StepName }
  | ({ type: 'synced' } & DraftUpdate);

export type PostingAction = Input | Event;

export const startPosting = ({ draft, conflicts = [] }: Start): Posting => ({
  draft,
  isSending: false,
  faults: [],
  restored: isUnsent(draft) ? [] : Object.keys(editOf(draft).replaced),
  elsewhere: conflicts,
  transfers: {},
});

/** Every change of the content goes through here, which notes what it replaces. */
function edited(state: Posting, changes: Partial<Pick<Draft, 'values' | 'photos'>>): Posting {
  const draft = { ...state.draft, ...changes };
  return {
    ...state,
    draft: { ...draft, replaced: withTyped(editOf(state.draft), fieldsOf(draft)).replaced },
  };
}

const onStep = (state: Posting, step?: StepName): Posting =>
  step ? { ...state, draft: { ...state.draft, step: STEPS.indexOf(step) } } : state;

const inserted = (photos: DraftPhoto[], photo: DraftPhoto, index = photos.length) => [
  ...photos.slice(0, index),
  photo,
  ...photos.slice(index),
];

const without = (photos: DraftPhoto[], key: string) => photos.filter((photo) => photo.key !== key);

function withFields(state: Posting, fields: Fields): Posting {
  const typed = valuesFrom({ ...fieldsOf(state.draft), ...fields });
  return edited(
    { ...state, isTypedSince: true },
    { values: { ...typed, title: titleAfter(state.draft.values, typed) } },
  );
}

const withLine = (state: Posting, { fields, line }: LineChange) =>
  withFields({ ...state, draft: { ...state.draft, line } }, fields);

function afterInput(state: Posting, action: Input): Posting {
  const { photos } = state.draft;
  switch (action.type) {
    case 'typed':
      return withFields(state, action.fields);
    case 'lineTyped':
      return withLine(state, retyped(state.draft, action.text));
    case 'lineTaken':
      return withLine(state, taken(state.draft, action.price, action.details));
    case 'stepped':
      return { ...onStep(state, action.step), refusal: undefined };
    case 'photoAdded':
      if (photos.length >= PHOTO_LIMITS.perAd) return state;
      return edited(state, {
        photos: inserted(without(photos, action.photo.key), action.photo, action.index),
      });
    case 'photoRemoved':
      return edited(state, { photos: without(photos, action.key) });
    case 'photoMoved': {
      const photo = photos[action.from];
      return photo
        ? edited(state, { photos: inserted(without(photos, photo.key), photo, action.to) })
        : state;
    }
    default:
      return state;
  }
}

export function reducePosting(state: Posting, action: PostingAction): Posting {
  const { photos } = state.draft;
  switch (action.type) {
    case 'transferred':
      return { ...state, transfers: { ...state.transfers, [action.key]: action.transfer } };
    case 'photoStored':
      return edited(state, {
        photos: photos.map((each) => (each.key === action.photo.key ? action.photo : each)),
      });
    case 'photosNoted': {
      const next = action.unreadable ? edited(state, { photos: without(photos, action.unreadable) }) : state;
      return { ...next, photoNotice: action.notice };
    }
    case 'sendingBegan':
      return { ...state, isSending: true, faults: [], refusal: undefined };
    case 'refused': {
      const { faults = [], message, step } = action;
      const earliest = STEPS.find((name) => faults.some(({ path }) => stepOf(path) === name));
      return {
        ...onStep(state, step ?? earliest),
        isSending: false,
        faults,
        isTypedSince: false,
        refusal: message,
      };
    }
    case 'synced':
      return { ...state, draft: action.draft, elsewhere: action.elsewhere ?? state.elsewhere };
    default:
      return state.isSending ? state : afterInput(state, action);
  }
}
