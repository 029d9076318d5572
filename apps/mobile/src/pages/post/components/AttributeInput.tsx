import type { Attribute, Subcategory } from '@city-guide/contract/board/catalogue';
import { attributeLabel, optionLabel, unitLabel } from '@city-guide/contract/board/labels';
import { attributePath } from '@city-guide/contract/board/scope';
import type { Control } from 'react-hook-form';

import { FormChoice, FormText } from '@/components/FormFields';
import type { DraftValues } from '@/lib/drafts/drafts';

import { MakeInput } from './MakeInput';

type Props = { control: Control<DraftValues>; attribute: Attribute; subcategory: Subcategory };

export function AttributeInput({ control, attribute, subcategory }: Props) {
  const field = {
    control,
    name: attributePath(attribute),
    label: attributeLabel(attribute),
    optional: !attribute.isRequired,
  };
  switch (attribute.type) {
    case 'make':
      return <MakeInput control={control} label={field.label} subcategory={subcategory} />;
    case 'choice':
      return (
        <FormChoice
          {...field}
          options={attribute.options.map((value) => ({ value, label: optionLabel(attribute, value) }))}
        />
      );
    case 'text':
      return <FormText {...field} autoCorrect={false} />;
    case 'year':
      return <FormText {...field} inputMode="numeric" />;
    case 'number':
      return <FormText {...field} inputMode="numeric" unit={attribute.unit && unitLabel(attribute.unit)} />;
  }
}
