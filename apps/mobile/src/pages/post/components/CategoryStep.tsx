import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { kindsWithin, type Kind } from '@city-guide/contract/board/scope';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Pill, PillRow } from '@/components/Pill';
import { Column, Row } from '@/components/Stacks';
import { scopePath } from '@/lib/ads/search-chips';
import { keptDrafts, type Draft } from '@/lib/drafts/drafts';
import { useKept } from '@/lib/store/kept-value';

import type { Wizard } from '../business/useWizardSteps';

const ICONS = {
  transport: 'car-outline',
  'real-estate': 'business-outline',
  goods: 'cube-outline',
  services: 'construct-outline',
} as const;

export function CategoryStep({
  wizard: { form, goTo },
  onResume,
}: {
  wizard: Wizard;
  onResume: (draft: Draft) => void;
}) {
  const { t } = useTranslation('post');
  const { control } = form;
  const [chosenCategory, chosenSubcategory] = useWatch({ control, name: ['category', 'subcategory'] });
  const { errors } = useFormState({ control });
  const unfinished = useKept(keptDrafts).find((draft) => !draft.ad);

  function choose({ category, subcategory }: Kind) {
    form.setValue('category', category);
    form.setValue('subcategory', subcategory);
    goTo('details');
  }

  return (
    <Column gap="md">
      <Callout message={errors.category?.message} />
      {unfinished && !chosenCategory && (
        <Card>
          <ListRow
            icon="document-text-outline"
            label={t('resume')}
            detail={unfinished.values.title || scopePath(unfinished.values)}
            onPress={() => onResume(unfinished)}
          />
        </Card>
      )}
      {CATEGORIES.map((category) => (
        <Card key={category}>
          <Row gap="md">
            <IconTile name={ICONS[category]} />
            <Heading>{categoryLabel(category)}</Heading>
          </Row>
          <PillRow wrap label={categoryLabel(category)}>
            {kindsWithin({ category }).map((kind) => (
              <Pill
                key={kind.subcategory}
                label={subcategoryLabel(kind.subcategory)}
                selected={category === chosenCategory && kind.subcategory === chosenSubcategory}
                onPress={() => choose(kind)}
              />
            ))}
          </PillRow>
        </Card>
      ))}
    </Column>
  );
}
