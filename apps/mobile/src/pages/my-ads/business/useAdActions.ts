import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dropDraft, keptDrafts } from '@/lib/drafts/drafts';
import { toFailure } from '@/lib/failure';
import { showToast } from '@/lib/toast';

import { useDeleteAdMutation, useMoveAdMutation } from '../services/my-ads.service';
import type { Question, Target } from '../types/my-ads.types';

export function useAdActions() {
  const { t } = useTranslation('myAds');
  const [moveAd, move] = useMoveAdMutation();
  const [deleteAd] = useDeleteAdMutation();
  const [question, ask] = useState<Question>();
  const [refusal, setRefusal] = useState<{ id: string; message: string }>();

  async function renew(id: string) {
    const { error } = await moveAd({ id, move: 'renew' });
    setRefusal(error && { id, message: toFailure(error).message });
    if (!error) showToast(t('renewed', { days: BOARD_LIMITS.activeDays }));
  }

  async function confirm(about: 'sold' | 'delete', { id, draftKey }: Target) {
    if (id) await (about === 'sold' ? moveAd({ id, move: 'sold' }) : deleteAd(id)).unwrap();
    const key = draftKey ?? keptDrafts.get().find(({ ad }) => ad?.id === id)?.key;
    if (key) dropDraft(key);
    showToast(t(`confirm.${about}.done`));
  }

  return {
    question,
    ask,
    confirm,
    renew,
    refusal,
    movingId: move.isLoading ? move.originalArgs?.id : undefined,
  };
}

export type AdActions = ReturnType<typeof useAdActions>;
