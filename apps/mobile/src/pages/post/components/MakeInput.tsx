import type { Subcategory } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake, suggestMakes } from '@city-guide/contract/board/makes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill, PillRow } from '@/components/Pill';
import { Column } from '@/components/Stacks';
import { TOUCH_TARGET } from '@/theme';

import type { Wizard } from '../business/useAdWizard';
import { DraftText } from './DraftFields';

type Props = { wizard: Wizard; label: string; subcategory: Subcategory };

/** A text field over the subcategory's common makes, which narrow as the seller types. */
export function MakeInput({ wizard, label, subcategory }: Props) {
  const { t } = useTranslation('post');
  const typed = wizard.draft.values.vehicle.make ?? '';
  const makes = suggestMakes(subcategory, typed);

  return (
    <Column gap="xs">
      <DraftText
        wizard={wizard}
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
              onPress={() => wizard.type({ 'vehicle.make': make === typed ? '' : make })}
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
