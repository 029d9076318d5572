import { factsOf } from '@city-guide/contract/board/facts';
import type { WithAttributes } from '@city-guide/contract/board/scope';
import type { Intent } from '@city-guide/contract/board/states';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { scopePath } from '@/lib/ads/search-chips';

type Props = {
  proposal: WithAttributes & { intent?: Intent; price?: number };
  isCurrent: boolean;
  onConfirm: () => void;
};

export function ProposalCard({ proposal, isCurrent, onConfirm }: Props) {
  const { t } = useTranslation(['post', 'catalogue']);
  const format = useFormat();
  const priceLabel = t(proposal.intent === 'wanted' ? 'wanted.budget' : 'fields.price');
  const facts = [
    ...factsOf(proposal, format),
    ...(proposal.price ? [{ label: priceLabel, text: format.money(proposal.price) }] : []),
  ];
  return (
    <Card>
      <Row gap="md" role="status">
        <IconTile name="sparkles-outline" />
        <Column grow>
          <AppText variant="caption" ink="muted">
            {t(proposal.intent === 'wanted' ? 'catalogue:intent.wanted' : 'line.proposal')}
          </AppText>
          <Heading>{scopePath(proposal)}</Heading>
        </Column>
      </Row>
      {facts.map(({ label, text }) => (
        <Row key={label} spread wrap>
          <AppText ink="muted">{label}</AppText>
          <AppText variant="strong" style={{ flexShrink: 1 }}>
            {text}
          </AppText>
        </Row>
      ))}
      <ActionButton label={t('line.confirm')} disabled={!isCurrent} onPress={onConfirm} />
    </Card>
  );
}
