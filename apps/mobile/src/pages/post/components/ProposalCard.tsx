import { factsOf } from '@city-guide/contract/board/facts';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { scopePath } from '@/lib/ads/search-chips';

import { priceLabel } from '../business/field-words';
import type { Line } from '../business/useProposal';

type Props = { proposal: NonNullable<Line['proposal']>; line: Line };

export function ProposalCard({ proposal, line }: Props) {
  const { t } = useTranslation(['post', 'catalogue']);
  const format = useFormat();
  const facts = [
    ...factsOf(proposal, format),
    ...(proposal.price ? [{ label: priceLabel(proposal), text: format.money(proposal.price) }] : []),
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
      <ActionButton label={t('line.confirm')} disabled={!line.isCurrent} onPress={line.confirm} />
    </Card>
  );
}
