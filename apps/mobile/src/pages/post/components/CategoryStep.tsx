import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { kindsWithin, type Kind } from '@city-guide/contract/board/scope';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Pill, PillRow } from '@/components/Pill';
import { Column, Row } from '@/components/Stacks';
import { useCheckedDrafts } from '@/hooks/ads/useCheckedDrafts';
import { scopePath } from '@/lib/ads/search-chips';
import { isUnsent, type Draft } from '@/lib/drafts/draft';

import type { Wizard } from '../business/useAdWizard';

const ICONS = {
  transport: 'car-outline',
  'real-estate': 'business-outline',
  goods: 'cube-outline',
  services: 'construct-outline',
} as const;

type Props = { wizard: Wizard; onResume: (draft: Draft) => void };

function LatestDraft({ onResume }: Pick<Props, 'onResume'>) {
  const { t } = useTranslation('post');
  const draft = useCheckedDrafts()?.find(isUnsent);
  if (!draft) return null;
  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        label={t('resume')}
        detail={draft.values.title || scopePath(draft.values)}
        onPress={() => onResume(draft)}
      />
    </Card>
  );
}

export function CategoryStep({ wizard, onResume }: Props) {
  const { category: chosenCategory, subcategory: chosenSubcategory } = wizard.draft.values;

  function choose(kind: Kind) {
    wizard.type(kind);
    wizard.goTo('details');
  }

  return (
    <Column gap="md">
      <Callout message={wizard.errorOf('category')} />
      {!chosenCategory && !wizard.isKept && <LatestDraft onResume={onResume} />}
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
