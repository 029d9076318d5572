import type { City } from '@city-guide/contract/common/city';
import type { FieldFault } from '@city-guide/contract/common/problem';
import { router, useFocusEffect } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { dropDraft, updateDraft, type Draft } from '@/lib/drafts/drafts';
import { isUnsent, saveToAccount } from '@/lib/drafts/send-draft';
import { goBack } from '@/lib/navigation';
import { pushGateway } from '@/lib/push/local-gateway';
import { showToast } from '@/lib/toast';

import { stepOf, STEPS, type StepName } from './draft-values';
import { submitDraft } from './submit-draft';
import { useAdForm } from './useAdForm';
import { useDraft } from './useDraft';
import { usePhotos } from './usePhotos';

export function useWizardSteps(start: Draft, city: City) {
  const { t } = useTranslation('post');
  const handle = useDraft(start);
  const { form, faults, showFaults } = useAdForm(handle, city);
  const photos = usePhotos(handle);
  const [index, setIndex] = useState(start.step);
  const [refusal, setRefusal] = useState<string>();
  const [busy, setBusy] = useState(false);
  // State changes only with the next render, which a double tap can beat.
  const sendingNow = useRef(false);
  const step = STEPS[index] ?? 'category';

  function goTo(next: number | StepName) {
    const position = typeof next === 'number' ? next : STEPS.indexOf(next);
    setIndex(position);
    setRefusal(undefined);
    updateDraft(start.key, () => ({ step: position }));
  }

  /** Shows the faults on the earliest step that has one, and says whether there were any. */
  function refuse(found: FieldFault[]) {
    const earliest = STEPS.find((name) => found.some(({ path }) => stepOf(path) === name));
    if (earliest) goTo(earliest);
    showFaults(found, { focus: earliest === step });
    return earliest !== undefined;
  }

  async function submit() {
    if (sendingNow.current || refuse(faults())) return;
    sendingNow.current = true;
    setBusy(true);
    setRefusal(undefined);
    const outcome = await submitDraft(handle, photos);
    if ('ad' in outcome) {
      const isNew = outcome.ad.status === 'pending' && start.ad?.status !== 'pending';
      router.dismissTo(isNew ? `/my-ads?sent=${outcome.ad.id}` : '/my-ads');
      dropDraft(start.key);
      if (!isNew) showToast(t('saved'));
      return void pushGateway.register();
    }
    sendingNow.current = false;
    setBusy(false);
    if ('photoFailure' in outcome) {
      goTo('photos');
      return setRefusal(t('photos.failed', { cause: outcome.photoFailure }));
    }
    refuse(outcome.failure.fields);
    setRefusal(outcome.failure.message);
  }

  function close() {
    if (handle.isKept && isUnsent(handle.current())) {
      void saveToAccount(handle.current());
      showToast(t('keptAsDraft'));
    }
    goBack('/classifieds');
  }

  // With its key in the route, a reload comes back to this draft.
  useEffect(() => {
    if (handle.isKept) router.setParams({ draft: start.key });
  }, [handle.isKept, start.key]);

  useFocusEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (index > 0) goTo(index - 1);
      else close();
      return true;
    });
    return () => subscription.remove();
  });

  function next() {
    if (step === 'price') return void submit();
    if (!refuse(faults().filter(({ path }) => stepOf(path) === step))) goTo(index + 1);
  }

  return { form, photos, step, index, refusal, busy, isKept: handle.isKept, goTo, next, submit, close };
}

export type Wizard = ReturnType<typeof useWizardSteps>;
