import type { Subcategory } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake, spellingKey, suggestMakes } from '@city-guide/contract/board/makes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { TextFieldProps } from '@/components/Field';
import { Pill, PillRow } from '@/components/Pill';
import type { Choice } from '@/components/Segments';
import { Column } from '@/components/Stacks';
import { useCity } from '@/hooks/useCity';
import { TOUCH_TARGET } from '@/theme';

import type { Wizard } from '../business/useAdWizard';
import { useValuesInUse } from '../business/useBoardHelp';
import { DraftText } from './DraftFields';

const MOST_SUGGESTED = 60;

type Props = TextFieldProps & { wizard: Wizard; name: string };
type Suggestions = { suggestions?: Choice<string>[]; chosen?: string; whenNone?: string };

/** A text field over a row of values that take one tap. */
export function SuggestingInput({ suggestions = [], chosen, whenNone, ...field }: Props & Suggestions) {
  const { wizard, name } = field;
  const typed = wizard.fields[name];
  return (
    <Column gap="xs">
      <DraftText autoCorrect={false} maxLength={BOARD_LIMITS.attributeTextMax} {...field} />
      {suggestions.length > 0 && (
        <PillRow>
          {suggestions.map(({ value, label }) => (
            <Pill
              key={value}
              label={label}
              selected={value === (chosen ?? typed)}
              onPress={() => wizard.type({ [name]: value === typed ? '' : value })}
            />
          ))}
        </PillRow>
      )}
      {suggestions.length === 0 && whenNone !== undefined && (
        <View style={{ minHeight: TOUCH_TARGET, justifyContent: 'center' }}>
          <AppText variant="meta" ink="muted">
            {whenNone}
          </AppText>
        </View>
      )}
    </Column>
  );
}

const asChoices = (names: string[]) => names.map((name) => ({ value: name, label: name }));

const matching = (names: string[], { wizard, name }: Props) =>
  asChoices(
    names
      .filter((each) => spellingKey(each).includes(spellingKey(wizard.fields[name]?.trim() ?? '')))
      .slice(0, MOST_SUGGESTED),
  );

export function MakeInput({ subcategory, ...field }: Props & { subcategory: Subcategory }) {
  const { t } = useTranslation('post');
  const typed = field.wizard.fields[field.name] ?? '';
  return (
    <SuggestingInput
      {...field}
      autoCapitalize="words"
      suggestions={asChoices(suggestMakes(subcategory, typed))}
      chosen={canonicalMake(typed)}
      whenNone={t('unlistedMake')}
    />
  );
}

/** Suggests the models that the board has of the chosen make. */
export function ModelInput(field: Props) {
  const { category, subcategory, vehicle } = field.wizard.draft.values;
  const make = vehicle.make?.trim();
  const models = useValuesInUse(
    'model',
    make ? { category: [category], subcategory: [subcategory], make: [make] } : undefined,
  );
  return <SuggestingInput {...field} suggestions={matching(models, field)} />;
}

/** Suggests the city's districts, or without a list those that other ads name. */
export function DistrictInput(field: Props) {
  const listed = useCity()?.districts;
  const inUse = useValuesInUse('district', listed ? undefined : {});
  const matches = matching(listed ?? inUse, field);
  // A refusal points to the list, so that stays in view.
  const suggestions = listed && matches.length === 0 ? asChoices(listed.slice(0, MOST_SUGGESTED)) : matches;
  return <SuggestingInput {...field} autoCapitalize="words" suggestions={suggestions} />;
}
