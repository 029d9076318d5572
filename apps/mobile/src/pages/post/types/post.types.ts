import type { OwnAd } from '@city-guide/contract/board/views';

import type { Draft } from '@/lib/drafts/draft';
import type { FieldChange } from '@/lib/forms/edit';

export type PhotoSource = 'library' | 'camera';

/** Why a photo did not upload. It is final if the same file would be refused again. */
export type UploadFailure = { message: string; isFinal: boolean };

export type Transfer = { progress: number; failure?: UploadFailure };

/** What the route asks for: a kept draft by its key, an ad to edit or to copy by its id, or nothing. */
export type PostTarget = { draft?: string; edit?: string; copy?: string };

/** What the form opens with. */
export type Start = {
  draft: Draft;
  /** The server's copy, where it was read. */
  ad?: OwnAd;
  /** Fields that were changed both on this device and elsewhere. */
  conflicts?: FieldChange[];
  /** The kept changes were made on an earlier revision. */
  isOnOlder?: boolean;
  /** It was asked for as a draft, and has been posted since. */
  wasPosted?: boolean;
};
