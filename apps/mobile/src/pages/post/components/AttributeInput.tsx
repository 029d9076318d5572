import type { Attribute, Subcategory } from '@city-guide/contract/board/catalogue';
import { attributeLabel, optionLabel, unitLabel } from '@city-guide/contract/board/labels';
import { attributePath } from '@city-guide/contract/board/scope';

import type { Wizard } from '../business/useAdWizard';
import { DraftChoice, DraftText } from './DraftFields';
import { MakeInput } from './MakeInput';

type Props = { wizard: Wizard; attribute: Attribute; subcategory: Subcategory };

export function AttributeInput({ wizard, attribute, subcategory }: Props) {
  const field = {
    wizard,
    name: attributePath(attribute),
    label: attributeLabel(attribute),
    optional: !attribute.isRequired,
  };
  switch (attribute.type) {
    case 'make':
      return <MakeInput wizard={wizard} label={field.label} subcategory={subcategory} />;
    case 'choice':
      return (
        <DraftChoice
          {...field}
          options={attribute.options.map((value) => ({ value, label: optionLabel(attribute, value) }))}
        />
      );
    case 'text':
      return <DraftText {...field} autoCorrect={false} />;
    case 'year':
      return <DraftText {...field} inputMode="numeric" />;
    case 'number':
      return <DraftText {...field} inputMode="numeric" unit={attribute.unit && unitLabel(attribute.unit)} />;
  }
}
