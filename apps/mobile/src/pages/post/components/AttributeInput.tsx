import type { Attribute } from '@city-guide/contract/board/catalogue';
import { attributeLabel, optionLabel } from '@city-guide/contract/board/labels';
import { attributePath, isRequiredOf, unitOf } from '@city-guide/contract/board/scope';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useCity';
import { inputPropsOf, usualChoices } from '@/lib/ads/attribute-input';
import { kindOf } from '@/lib/drafts/draft-input';

import type { Wizard } from '../business/useAdWizard';
import { DraftChoice, DraftFeatures, DraftText } from './DraftFields';
import { DistrictInput, MakeInput, ModelInput, SuggestingInput } from './SuggestingInputs';

export function AttributeInput({ wizard, attribute }: { wizard: Wizard; attribute: Attribute }) {
  const { t } = useTranslation('post');
  const format = useFormat();
  const { values } = wizard.draft;
  const field = {
    wizard,
    name: attributePath(attribute),
    label: attributeLabel(attribute),
    optional: !isRequiredOf(values, attribute),
  };
  switch (attribute.type) {
    case 'make':
      return <MakeInput {...field} subcategory={kindOf(values)?.subcategory ?? 'cars'} />;
    case 'district':
      return <DistrictInput {...field} />;
    case 'text':
      return attribute.inVehicle ? <ModelInput {...field} /> : <DraftText {...field} autoCorrect={false} />;
    case 'choice':
    case 'features': {
      const Pills = attribute.type === 'choice' ? DraftChoice : DraftFeatures;
      return (
        <Pills
          {...field}
          options={attribute.options.map((value) => ({ value, label: optionLabel(attribute, value) }))}
        />
      );
    }
    default:
      return (
        <SuggestingInput
          {...field}
          {...inputPropsOf(attribute, format)}
          hint={unitOf(attribute) === 'hp' ? t('powerHint') : undefined}
          suggestions={usualChoices(attribute, format)}
        />
      );
  }
}
