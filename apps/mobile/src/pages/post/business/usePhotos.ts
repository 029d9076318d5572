import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateDraft, type DraftPhoto } from '@/lib/drafts/drafts';
import { photoShelf } from '@/lib/drafts/photo-shelf';
import { toFailure } from '@/lib/failure';

import { pickPhotos, shrinkPhoto } from '../services/photo-picker.service';
import { useUploadPhotoMutation } from '../services/post.service';
import type { PhotoSource, Transfer } from '../types/post.types';
import type { DraftHandle } from './useDraft';

/** Picks, shrinks and uploads the draft's photos, each with its own progress and retry. */
export function usePhotos({ draft, current, change }: DraftHandle) {
  const { t } = useTranslation('post');
  const [uploadPhoto] = useUploadPhotoMutation();
  const [transfers, setTransfers] = useState<Record<string, Transfer>>({});
  const [notice, setNotice] = useState<string>();
  // Each resolves to why it failed, or to nothing.
  const running = useRef(new Map<string, Promise<string | undefined>>());

  const report = (key: string, transfer: Transfer) => setTransfers((all) => ({ ...all, [key]: transfer }));
  const edit = (transform: (photos: DraftPhoto[]) => DraftPhoto[]) =>
    updateDraft(draft.key, ({ photos }) => ({ photos: transform(photos) }));

  async function send(key: string) {
    const file = await photoShelf.formPart(key);
    if (!file) return t('photos.lost');
    const { data: uploaded, error } = await uploadPhoto({
      file,
      onProgress: (progress) => report(key, { progress }),
    });
    if (!uploaded) return toFailure(error).message;
    edit((photos) => photos.map((photo) => (photo.key === key ? { key, uploaded } : photo)));
  }

  function upload(key: string, work = () => send(key)) {
    const begun = running.current.get(key);
    if (begun) return begun;
    report(key, { progress: 0 });
    const transfer = work().then((failure) => {
      running.current.delete(key);
      report(key, { progress: 1, failure });
      return failure;
    });
    running.current.set(key, transfer);
    return transfer;
  }

  function dropUnreadable(key: string) {
    edit((photos) => photos.filter((photo) => photo.key !== key));
    setNotice(t('photos.unreadable'));
    return undefined;
  }

  async function add(source: PhotoSource) {
    const room = PHOTO_LIMITS.perAd - current().photos.length;
    const picked = await pickPhotos(source, room).catch(() => null);
    if (!picked) return setNotice(t(source === 'camera' ? 'photos.noCamera' : 'photos.unreadable'));
    setNotice(picked.length > room ? t('photos.tooMany', { max: PHOTO_LIMITS.perAd }) : undefined);

    // One at a time, because a decoded camera picture takes some 50 MB.
    let previous: Promise<unknown> = Promise.resolve();
    for (const picture of picked.slice(0, room)) {
      const key = nanoid();
      change({ photos: [...current().photos, { key }] });
      const shelved = previous.then(async () => photoShelf.put(key, await shrinkPhoto(picture)));
      previous = shelved.catch(() => {});
      void upload(key, () =>
        shelved.then(
          () => send(key),
          () => dropUnreadable(key),
        ),
      );
    }
  }

  /** Uploads whatever is not on the server yet, and gives the first failure. */
  async function uploadRest() {
    const waiting = current().photos.filter((photo) => !photo.uploaded);
    return (await Promise.all(waiting.map(({ key }) => upload(key)))).find(Boolean);
  }

  const resume = useEffectEvent(uploadRest);
  useEffect(() => void resume(), []);

  return {
    photos: draft.photos,
    transfers,
    notice,
    add,
    uploadRest,
    retry: (key: string) => void upload(key),
    remove: (key: string) => change({ photos: current().photos.filter((photo) => photo.key !== key) }),
    move(from: number, to: number) {
      const photos = [...current().photos];
      photos.splice(to, 0, ...photos.splice(from, 1));
      change({ photos });
    },
  };
}

export type Photos = ReturnType<typeof usePhotos>;
