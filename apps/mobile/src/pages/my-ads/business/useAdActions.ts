import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenewal } from '@/hooks/ads/useRenewal';
import { moveOwnAd } from '@/lib/ads/move-ad';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { deleteDraft } from '@/lib/drafts/check-draft';
import { dropDraft, findDraftOfAd } from '@/lib/drafts/drafts';
import { toFailure } from '@/lib/failure';
import { useAppDispatch } from '@/lib/store';
import { send } from '@/lib/store/send';
import { showToast } from '@/lib/toast';

import type { Question } from '../types/my-ads.types';

const { deleteAd, discardAdEdit } = ownAdsApi.endpoints;

export function useAdActions() {
  const { t } = useTranslation('myAds');
  const dispatch = useAppDispatch();
  const { renew, renewingId } = useRenewal();
  const [question, ask] = useState<Question>();
  const [refusal, setRefusal] = useState<{ id: string; message: string }>();

  async function confirm(asked: Question) {
    if ('draft' in asked) {
      const staying = await deleteDraft(asked.draft);
      if (!staying) return showToast(t('confirm.delete.done'));
      dispatch(ownAdsApi.util.invalidateTags(['OwnAds']));
      return showToast(t(staying.status === 'draft' ? 'leftover.continued' : 'leftover.posted'), 'info');
    }
    const { about, ad } = asked;
    if (about === 'more') return;
    if (about === 'sold' || about === 'found') await moveOwnAd(ad.id, 'sold');
    else await (about === 'discard' ? send(discardAdEdit, ad) : send(deleteAd, ad)).unwrap();
    const unsent = findDraftOfAd(ad.id);
    if (unsent) dropDraft(unsent.key);
    showToast(t(`confirm.${about}.done`));
  }

  return {
    question,
    ask,
    confirm,
    renew: (id: string) =>
      renew(id).then(
        () => setRefusal(undefined),
        (error: unknown) => setRefusal({ id, message: toFailure(error).message }),
      ),
    refusal,
    renewingId,
  };
}

export type AdActions = ReturnType<typeof useAdActions>;
