import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { attributePath, attributesWithin, attributeValue } from '@city-guide/contract/board/scope';
import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { kindOf } from '@/lib/drafts/draft-input';

import { useAdProposalQuery } from '../services/post.service';
import type { Wizard } from './useAdWizard';

const SHORTEST_LINE = 2;

/** What the board makes of the title. Nothing is filled in until the seller confirms it. */
export function useProposal(wizard: Wizard) {
  const { values } = wizard.draft;
  const line = [...values.title.trim()].slice(0, BOARD_LIMITS.queryMax).join('');
  // A title that already has its category gets no second opinion until it changes.
  const [placed] = useState(kindOf(values) && line);
  const settled = useDebounced(line);
  const skip = settled.length < SHORTEST_LINE || settled === placed;
  const { data, isError, isFetching } = useAdProposalQuery(settled, { skip });
  const kind = data && !skip && !isError ? kindOf(data) : undefined;
  const proposal = kind && { attributes: {}, ...data, ...kind };
  const isCurrent = settled === line && !isFetching;

  function confirm() {
    if (!proposal || !isCurrent) return;
    const details = attributesWithin(proposal).flatMap((attribute) => {
      const value = attributeValue(proposal, attribute);
      return value === undefined ? [] : [[attributePath(attribute), String(value)] as const];
    });
    wizard.type({ ...kind, intent: proposal.intent ?? values.intent, ...Object.fromEntries(details) });
    wizard.goTo('details');
  }

  return { proposal, isCurrent, confirm, isUnknown: !skip && isCurrent && !proposal };
}
