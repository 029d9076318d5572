import type { OwnAd } from '@city-guide/contract/board/views';
import type { City } from '@city-guide/contract/common/city';
import { router, useFocusEffect } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { useIsMounted } from '@/hooks/useIsMounted';
import { editOf, isUnsent } from '@/lib/drafts/draft';
import { dropDraft, keptDrafts } from '@/lib/drafts/drafts';
import { saveToAccount } from '@/lib/drafts/send-draft';
import { adTranslator } from '@/lib/drafts/server-copy';
import { toFailure } from '@/lib/failure';
import { changesOf, type Fields } from '@/lib/forms/edit';
import { goBack } from '@/lib/navigation';
import { pushGateway } from '@/lib/push/local-gateway';
import { useRules } from '@/lib/rules';
import { useAppSelector } from '@/lib/store';
import { showToast } from '@/lib/toast';

import type { Start } from '../types/post.types';
import { createPhotoWork } from './photo-work';
import { createPostingStore } from './posting-store';
import { stepOf, STEPS, type StepName } from './steps';
import { submitDraft, type Outcome } from './submit-draft';

/** The ad form's state, and all that its screens can do. */
export function useAdWizard(start: Start, city: City) {
  const { t } = useTranslation(['post', 'common']);
  // Opened offline, a draft may have a district that its copy on the server lets stay.
  const isCopyUnread = start.draft.ad && !start.ad;
  const { read } = adTranslator(
    useRules(),
    isCopyUnread ? { ...city, districts: undefined } : city,
    start.ad,
  );
  const isMounted = useIsMounted();
  const [form] = useState(() => createPostingStore(start));
  const [photoWork] = useState(() => createPhotoWork(form));
  const state = useSyncExternalStore(form.subscribe, form.getState);
  const { dispatch } = form;
  const { draft } = state;
  const { key } = draft;
  const step = STEPS[draft.step] ?? 'category';
  const isKept = useAppSelector((app) => keptDrafts.select(app).some((each) => each.key === key));

  useEffect(() => form.keepOnDevice(), [form]);
  useEffect(() => void photoWork.uploadRest(), [photoWork]);
  // With its key in the route, a reload comes back to this draft.
  useEffect(() => {
    if (isKept) router.setParams({ draft: key });
  }, [isKept, key]);

  const goTo = (name: StepName) => void dispatch({ type: 'stepped', step: name });
  const goBy = (steps: number) => goTo(STEPS[draft.step + steps] ?? step);
  const photoFailure = (cause: string) =>
    t(isUnsent(form.getState().draft) ? 'photos.failed' : 'photos.failedInEdit', { cause });

  /** Shows the faults of one step, or of all, and says whether there were none. */
  function passes(only?: StepName) {
    const faults = read(form.getState().draft.values).faults.filter(
      ({ path }) => !only || stepOf(path) === only,
    );
    dispatch({ type: 'refused', faults });
    return faults.length === 0;
  }

  function finish(ad: OwnAd) {
    const isNew = ad.status === 'pending' && start.draft.ad?.status !== 'pending';
    if (isMounted()) router.dismissTo(isNew ? `/my-ads?sent=${ad.id}` : '/my-ads');
    dropDraft(key);
    if (!isNew) showToast(t('saved'));
    void pushGateway.register();
  }

  function refusalOf(outcome: Exclude<Outcome, { ad: OwnAd }>) {
    if ('failure' in outcome) return { faults: outcome.failure.fields, message: outcome.failure.message };
    if ('photoFailure' in outcome)
      return { step: 'photos', message: photoFailure(outcome.photoFailure) } as const;
    return {
      message: t(outcome.stopped === 'changed' ? 'common:unsent.changed' : `stopped.${outcome.stopped}`),
    };
  }

  async function submit() {
    if (form.getState().isSending || !passes()) return;
    dispatch({ type: 'sendingBegan' });
    const isRetry = !start.draft.mayBePosted && form.getState().draft.mayBePosted === true;
    const outcome = await submitDraft(form, photoWork, isRetry).catch((error): Outcome => ({
      failure: toFailure(error),
    }));
    if ('ad' in outcome) finish(outcome.ad);
    else dispatch({ type: 'refused', ...refusalOf(outcome) });
  }

  async function close() {
    goBack('/classifieds');
    const kept = await saveToAccount(key);
    if (kept) showToast(t(`closed.${kept}`), kept === 'draft' || kept === 'posted' ? 'success' : 'info');
  }

  useFocusEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (draft.step > 0) goBy(-1);
      else if (!state.isSending) void close();
      return true;
    });
    return () => subscription.remove();
  });

  const edit = editOf(draft);
  const present = state.faults.length > 0 ? read(draft.values).faults : [];

  /** A fault goes as it is fixed. One that only the server found stays until something is typed. */
  function faultOf(path: string) {
    const found = state.faults.find((fault) => fault.path === path);
    return found && state.isTypedSince ? present.find((fault) => fault.path === path) : found;
  }

  return {
    ...state,
    step,
    isKept,
    fields: edit.fields,
    restored: isUnsent(draft) ? [] : changesOf(edit).filter(({ name }) => state.restored.includes(name)),
    faultOf,
    errorOf: (path: string) => faultOf(path)?.message,
    read,
    photoWork,
    photoFailure,
    type: (fields: Fields) => void dispatch({ type: 'typed', fields }),
    typeLine: (text: string) => void dispatch({ type: 'lineTyped', text }),
    takeLine: (price?: Fields, details?: Fields) => void dispatch({ type: 'lineTaken', price, details }),
    goTo,
    back: () => goBy(-1),
    next: () => (step === 'price' ? void submit() : passes(step) && goBy(1)),
    submit,
    close,
  };
}

export type Wizard = ReturnType<typeof useAdWizard>;
