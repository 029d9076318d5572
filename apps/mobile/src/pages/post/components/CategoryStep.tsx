import { CATEGORIES } from '@city-guide/contract/board/catalogue';
import { categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { kindsWithin, type Kind } from '@city-guide/contract/board/scope';
import { INTENTS } from '@city-guide/contract/board/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { InputBox } from '@/components/InputBox';
import { ListRow } from '@/components/ListRow';
import { Pill, PillRow } from '@/components/Pill';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { useCheckedDrafts } from '@/hooks/ads/useCheckedDrafts';
import { scopePath } from '@/lib/ads/search-chips';
import { isUnsent, type Draft } from '@/lib/drafts/draft';

import type { Wizard } from '../business/useAdWizard';
import type { Line } from '../business/useProposal';
import { ProposalCard } from './ProposalCard';

const ICONS = {
  transport: 'car-outline',
  'real-estate': 'business-outline',
  goods: 'cube-outline',
  services: 'construct-outline',
} as const;

type Props = { wizard: Wizard; line: Line; onResume: (draft: Draft) => void };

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

function CategoryCards({ wizard, onChoose }: { wizard: Wizard; onChoose: (kind: Kind) => void }) {
  const { category: chosenCategory, subcategory: chosenSubcategory } = wizard.draft.values;
  return (
    <Column gap="md">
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
                onPress={() => onChoose(kind)}
              />
            ))}
          </PillRow>
        </Card>
      ))}
    </Column>
  );
}

export function CategoryStep({ wizard, line, onResume }: Props) {
  const { t } = useTranslation('post');
  const { category } = wizard.draft.values;
  const [isByHand, setByHand] = useState(false);
  // A slow answer must not move the list from under the seller's finger.
  const [isBrowsing, setBrowsing] = useState(false);
  const proposal = isBrowsing ? undefined : line.proposal;
  const isWanted = wizard.draft.values.intent === 'wanted';

  return (
    <Column gap="md">
      <InputBox
        aria-label={t(isWanted ? 'wanted.title' : 'steps.category.title')}
        placeholder={t(isWanted ? 'wanted.example' : 'line.example')}
        value={line.text}
        onChangeText={(text) => {
          setBrowsing(false);
          line.type(text);
        }}
        onSubmitEditing={line.confirm}
        enterKeyHint="next"
      />
      <Segments
        options={INTENTS.map((value) => ({ value, label: t(`intents.${value}`) }))}
        value={line.intent}
        onChange={line.chooseIntent}
      />
      <Callout message={wizard.errorOf('category')} />
      {!category && !wizard.isKept && <LatestDraft onResume={onResume} />}
      {proposal && <ProposalCard proposal={proposal} line={line} />}
      {proposal && !isByHand ? (
        <TextButton
          label={t('line.byHand')}
          onPress={() => setByHand(true)}
          style={{ alignSelf: 'center' }}
        />
      ) : (
        <Column gap="md" onTouchStart={() => setBrowsing(!proposal)}>
          <AppText variant="label">{t(line.isUnknown ? 'line.unknown' : 'line.orByHand')}</AppText>
          <CategoryCards wizard={wizard} onChoose={line.chooseKind} />
        </Column>
      )}
    </Column>
  );
}
