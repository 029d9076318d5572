import type { Subcategory } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake, suggestMakes } from '@city-guide/contract/board/makes';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormText } from '@/components/FormFields';
import { Pill, PillRow } from '@/components/Pill';
import { Column } from '@/components/Stacks';
import type { DraftValues } from '@/lib/drafts/drafts';
import { TOUCH_TARGET } from '@/theme';

type Props = { control: Control<DraftValues>; label: string; subcategory: Subcategory };

/** A text field over the subcategory's common makes, which narrow as the seller types. */
export function MakeInput({ control, label, subcategory }: Props) {
  const { t } = useTranslation('post');
  const { field } = useController({ control, name: 'vehicle.make' });
  const typed = field.value ?? '';
  const makes = suggestMakes(subcategory, typed);

  return (
    <Column gap="xs">
      <FormText
        control={control}
        name="vehicle.make"
        label={label}
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={BOARD_LIMITS.attributeTextMax}
      />
      {makes.length > 0 ? (
        <PillRow>
          {makes.map((make) => (
            <Pill
              key={make}
              label={make}
              selected={make === canonicalMake(typed)}
              onPress={() => field.onChange(make === typed ? '' : make)}
            />
          ))}
        </PillRow>
      ) : (
        <View style={{ minHeight: TOUCH_TARGET, justifyContent: 'center' }}>
          <AppText variant="meta" ink="muted">
            {t('unlistedMake')}
          </AppText>
        </View>
      )}
    </Column>
  );
}
