import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { nanoid } from '@reduxjs/toolkit';
import type { ImagePickerAsset } from 'expo-image-picker';

import { photoShelf } from '@/lib/drafts/photo-shelf';
import { notePickingFor, takeStrandedPhotos } from '@/lib/drafts/stranded-photos';
import { isRefusal, toFailure } from '@/lib/failure';
import { i18n } from '@/lib/i18n';
import { offerUndo } from '@/lib/member/undo';
import { send } from '@/lib/store/send';

import { pickPhotos, shrinkPhoto } from '../services/photo-picker.service';
import { uploadPhoto } from '../services/post.service';
import type { PhotoSource, Transfer, UploadFailure } from '../types/post.types';
import type { PostingStore } from './posting-store';

const t = i18n.getFixedT(null, 'post', 'photos');

function uploadFailure(error: unknown): UploadFailure {
  const { message, status } = toFailure(error);
  // After a 401, another try asks to sign in.
  return { message, isFinal: isRefusal(error) && status !== 401 };
}

/** Picks, shrinks and uploads a form's photos, each with its own progress and retry. */
export function createPhotoWork({ dispatch, getState, current }: PostingStore) {
  // Each resolves to why it failed, or to nothing. None rejects.
  const running = new Map<string, Promise<UploadFailure | undefined>>();
  const photos = () => getState().draft.photos;
  const report = (key: string, transfer: Transfer) => dispatch({ type: 'transferred', key, transfer });
  const note = (notice?: string, unreadable?: string) =>
    void dispatch({ type: 'photosNoted', notice, unreadable });

  async function transmit(key: string) {
    const file = await photoShelf.formPart(key).catch(() => undefined);
    // Photos wait their turn to be shrunk, and meanwhile somebody else may have signed in.
    if (!file || !current()) return { message: t('lost'), isFinal: true };
    const { data: uploaded, error } = await send(uploadPhoto, {
      file,
      onProgress: (progress) => report(key, { progress }),
    });
    if (!uploaded) return uploadFailure(error);
    dispatch({ type: 'photoStored', photo: { key, uploaded } });
  }

  function upload(key: string, work = () => transmit(key)) {
    const begun = running.get(key);
    if (begun) return begun;
    report(key, { progress: 0 });
    const transfer = work().then((failure) => {
      running.delete(key);
      report(key, { progress: 1, failure });
      return failure;
    });
    running.set(key, transfer);
    return transfer;
  }

  function dropUnreadable(key: string) {
    note(t('unreadable'), key);
    return { message: t('unreadable'), isFinal: true };
  }

  const roomLeft = () => PHOTO_LIMITS.perAd - photos().length;

  async function add(source: PhotoSource) {
    // Not awaited, since a browser opens its chooser only within the tap. Picking works without it.
    notePickingFor(getState().draft).catch(() => {});
    const picked = await pickPhotos(source, roomLeft()).catch(() => null);
    if (picked) take(picked);
    else note(t(source === 'camera' ? 'noCamera' : 'unreadable'));
  }

  function take(picked: ImagePickerAsset[]) {
    const room = roomLeft();
    note(picked.length > room ? t('tooMany', { max: PHOTO_LIMITS.perAd }) : undefined);

    // One at a time, because a decoded camera picture takes some 50 MB.
    let previous: Promise<unknown> = Promise.resolve();
    for (const picture of picked.slice(0, room)) {
      const key = nanoid();
      dispatch({ type: 'photoAdded', photo: { key } });
      const shelved = previous.then(async () => photoShelf.put(key, await shrinkPhoto(picture)));
      previous = shelved.catch(() => {});
      void upload(key, () =>
        shelved.then(
          () => transmit(key),
          () => dropUnreadable(key),
        ),
      );
    }
  }

  /** Uploads whatever is not on the server yet, and gives the first failure. */
  async function uploadRest() {
    const stranded = takeStrandedPhotos(getState().draft);
    if (stranded.length > 0) {
      dispatch({ type: 'stepped', step: 'photos' });
      take(stranded);
    }
    const waiting = photos().filter((photo) => !photo.uploaded);
    return (await Promise.all(waiting.map(({ key }) => upload(key)))).find(Boolean)?.message;
  }

  function remove(key: string) {
    const index = photos().findIndex((each) => each.key === key);
    const photo = photos()[index];
    if (!photo) return;
    dispatch({ type: 'photoRemoved', key });
    offerUndo(t('removed'), () => {
      dispatch({ type: 'photoAdded', photo, index });
      return uploadRest();
    });
  }

  return {
    add,
    uploadRest,
    remove,
    retry: (key: string) => void upload(key),
    move: (from: number, to: number) => void dispatch({ type: 'photoMoved', from, to }),
  };
}

export type PhotoWork = ReturnType<typeof createPhotoWork>;
