import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake } from '@city-guide/contract/board/makes';
import { attributePath, attributesWithin, attributeValue } from '@city-guide/contract/board/scope';
import type { Intent } from '@city-guide/contract/board/states';
import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { kindOf } from '@/lib/drafts/draft-input';

import { useAdProposalQuery } from '../services/post.service';
import type { Wizard } from './useAdWizard';

const SHORTEST_LINE = 2;

const NO_VEHICLE = Object.fromEntries(
  ATTRIBUTES.filter(({ category }) => category === 'transport').map((each) => [attributePath(each), '']),
);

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
  // What the seller has chosen, now or before leaving this step, outweighs the line's words.
  const [isIntentChosen, setIntentChosen] = useState(placed !== undefined);
  const intent = (kind && !isIntentChosen ? data?.intent : undefined) ?? values.intent;
  const proposal = kind && { attributes: {}, ...data, ...kind, intent };
  const isCurrent = settled === line && !isFetching;

  function confirm() {
    if (!proposal || !isCurrent) return;
    const details = attributesWithin(proposal).flatMap((attribute) => {
      const value = attributeValue(proposal, attribute);
      return value === undefined ? [] : [[attributePath(attribute), String(value)] as const];
    });
    const [before, named] = [values.vehicle.make?.trim(), proposal.vehicle?.make];
    const isAnotherVehicle = before && named && canonicalMake(before) !== named;
    wizard.type({ ...(isAnotherVehicle && NO_VEHICLE), ...kind, intent, ...Object.fromEntries(details) });
    wizard.goTo('details');
  }

  function chooseIntent(chosen: Intent) {
    setIntentChosen(true);
    wizard.type({ intent: chosen });
  }

  return { proposal, intent, chooseIntent, isCurrent, confirm, isUnknown: !skip && isCurrent && !proposal };
}
