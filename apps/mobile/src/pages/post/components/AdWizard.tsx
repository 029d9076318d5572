import type { City } from '@city-guide/contract/common/city';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Locked } from '@/components/Locked';
import { Meter } from '@/components/Meter';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Column } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { UnsentChanges } from '@/components/UnsentChanges';
import { useFormat } from '@/hooks/useCity';
import { scopePath } from '@/lib/ads/search-chips';
import { isUnsent, type Draft } from '@/lib/drafts/draft';
import { kindOf } from '@/lib/drafts/draft-input';

import { fieldLabel, fieldWords } from '../business/field-words';
import { STEPS } from '../business/steps';
import { useAdWizard } from '../business/useAdWizard';
import { useProposal } from '../business/useProposal';
import type { Start } from '../types/post.types';
import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';

type Props = {
  start: Start;
  city: City;
  onResume: (draft: Draft) => void;
  onDiscard: (draft: Draft) => void;
};

export function AdWizard({ start, city, onResume, onDiscard }: Props) {
  const { t } = useTranslation(['post', 'common']);
  const format = useFormat();
  const wizard = useAdWizard(start, city);
  const line = useProposal(wizard);
  const { step, draft, isSending: busy } = wizard;
  const index = STEPS.indexOf(step);
  const kind = kindOf(draft.values);
  const isEdit = !isUnsent(draft);
  const isWanted = draft.values.intent === 'wanted';
  const reason = start.ad?.rejectionReason;
  const progress = t('step', { step: index + 1, total: STEPS.length });
  const quiet = (text: string) => (
    <AppText variant="meta" ink="muted" style={{ flexShrink: 1 }}>
      {text}
    </AppText>
  );

  const footer = (
    <>
      {index > 0 && <ActionButton kind="secondary" label={t('common:back')} onPress={wizard.back} />}
      <ActionButton
        grow
        label={t(isEdit && step === 'price' ? 'saveChanges' : `steps.${step}.next`)}
        busy={busy}
        onPress={step === 'category' && kind ? () => line.chooseKind(kind) : wizard.next}
      />
    </>
  );

  return (
    <Locked value={busy}>
      <Screen
        leading={
          <>
            <IconButton icon="close" label={t('common:close')} onPress={wizard.close} />
            {quiet(progress)}
          </>
        }
        actions={
          isEdit
            ? step !== 'price' && <TextButton label={t('saveChanges')} onPress={wizard.submit} />
            : wizard.isKept && quiet(t('draftSaved'))
        }
        toolbar={
          <>
            <Meter share={(index + 1) / STEPS.length} label={progress} />
            <Callout message={wizard.refusal} />
          </>
        }
      >
        {/* Each step starts at its top, and so does a list of somebody else's changes. */}
        <ScrollBody key={step + JSON.stringify(wizard.elsewhere)} gap="field" footer={kind && footer}>
          <Column gap="xs" style={{ marginTop: 8 }}>
            <Heading variant="display">
              {t(isWanted && step === 'category' ? 'wanted.title' : `steps.${step}.title`)}
            </Heading>
            <AppText ink="muted">
              {t(isWanted && step === 'details' ? 'wanted.details' : `steps.${step}.hint`, {
                scope: scopePath(draft.values),
              })}
            </AppText>
          </Column>
          {reason ? <Callout tone="warning" message={t('rejected', { reason })} /> : null}
          {start.wasPosted && isEdit && <Callout tone="warning" message={t('stopped.posted')} />}
          <UnsentChanges
            restored={wizard.restored}
            elsewhere={wizard.elsewhere}
            isEdit={isEdit}
            isOnOlder={start.isOnOlder ?? false}
            onDiscard={() => onDiscard(draft)}
            labelOf={fieldLabel}
            show={(path, value) => fieldWords(path, value, format)}
          />
          {step === 'category' && <CategoryStep wizard={wizard} line={line} onResume={onResume} />}
          {step === 'details' && kind && <DetailsStep key={scopePath(kind)} wizard={wizard} kind={kind} />}
          {step === 'photos' && <PhotosStep wizard={wizard} />}
          {step === 'price' && (
            <PriceStep wizard={wizard} live={draft.ad?.status === 'active' ? start.ad : undefined} />
          )}
        </ScrollBody>
      </Screen>
    </Locked>
  );
}
