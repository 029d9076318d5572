import type { City } from '@city-guide/contract/common/city';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Meter } from '@/components/Meter';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Column, Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { scopePath } from '@/lib/ads/search-chips';
import { kindOf } from '@/lib/drafts/draft-input';
import type { Draft } from '@/lib/drafts/drafts';
import { isUnsent } from '@/lib/drafts/send-draft';

import { STEPS } from '../business/draft-values';
import { useWizardSteps } from '../business/useWizardSteps';
import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';

type Props = { start: Draft; city: City; onResume: (draft: Draft) => void; onDiscard: () => void };

export function AdWizard({ start, city, onResume, onDiscard }: Props) {
  const { t } = useTranslation(['post', 'common']);
  const wizard = useWizardSteps(start, city);
  const { step, index, busy } = wizard;
  const [category, subcategory] = useWatch({
    control: wizard.form.control,
    name: ['category', 'subcategory'],
  });
  const kind = kindOf({ category, subcategory });
  const isEdit = !isUnsent(start);
  const progress = t('step', { step: index + 1, total: STEPS.length });
  const quiet = (text: string) => (
    <AppText variant="meta" ink="muted" style={{ flexShrink: 1 }}>
      {text}
    </AppText>
  );

  const footer = (
    <>
      {index > 0 && (
        <ActionButton
          kind="secondary"
          label={t('common:back')}
          disabled={busy}
          onPress={() => wizard.goTo(index - 1)}
        />
      )}
      <ActionButton
        grow
        label={t(isEdit && step === 'price' ? 'saveChanges' : `steps.${step}.next`)}
        busy={busy}
        onPress={wizard.next}
      />
    </>
  );

  return (
    <Screen
      leading={
        <>
          <IconButton icon="close" label={t('common:close')} disabled={busy} onPress={wizard.close} />
          {quiet(progress)}
        </>
      }
      actions={
        isEdit
          ? step !== 'price' && (
              <TextButton label={t('saveChanges')} disabled={busy} onPress={wizard.submit} />
            )
          : wizard.isKept && quiet(t('draftSaved'))
      }
      toolbar={
        <>
          <Meter share={(index + 1) / STEPS.length} label={progress} />
          <Callout message={wizard.refusal} />
        </>
      }
    >
      <ScrollBody key={step} gap="field" footer={kind && footer}>
        <Column gap="xs" style={{ marginTop: 8 }}>
          <Heading variant="display">{t(`steps.${step}.title`)}</Heading>
          <AppText ink="muted">
            {t(`steps.${step}.hint`, { scope: scopePath({ category, subcategory }) })}
          </AppText>
          {isEdit && start.updatedAt > 0 && (
            <Row wrap>
              {quiet(t('restored'))}
              <TextButton label={t('discard')} onPress={onDiscard} />
            </Row>
          )}
        </Column>
        {step === 'category' && <CategoryStep wizard={wizard} onResume={onResume} />}
        {step === 'details' && kind && <DetailsStep wizard={wizard} kind={kind} />}
        {step === 'photos' && <PhotosStep wizard={wizard} />}
        {step === 'price' && <PriceStep wizard={wizard} city={city} isLive={start.ad?.status === 'active'} />}
      </ScrollBody>
    </Screen>
  );
}
