import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake } from '@city-guide/contract/board/makes';
import type { Proposal } from '@city-guide/contract/board/posting-help';
import { attributePath, attributesWithin, attributeValue, type Kind } from '@city-guide/contract/board/scope';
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

/** The price moves from the title to its own field. */
const priceFieldsOf = ({ price, priceType = 'fixed', title }: Proposal = {}) =>
  price && title ? { price: String(price), priceType, title } : undefined;

/** What the board makes of the title. Nothing is filled in until the seller confirms it. */
export function useProposal(wizard: Wizard) {
  const { values } = wizard.draft;
  const line = [...values.title.trim()].slice(0, BOARD_LIMITS.queryMax).join('');
  const isWhole = line === values.title.trim();
  // A title that already has its category gets no second opinion until it changes.
  const [placed] = useState(kindOf(values) && line);
  const settled = useDebounced(line);
  const skip = settled.length < SHORTEST_LINE || settled === placed;
  const { data, isError, isFetching } = useAdProposalQuery(settled, { skip });
  const answer = skip || isError ? undefined : data;
  const kind = answer && kindOf(answer);
  // What the seller has chosen, now or before leaving this step, outweighs the line's words.
  const [isIntentChosen, setIntentChosen] = useState(placed !== undefined);
  const intent = (kind && !isIntentChosen ? answer.intent : undefined) ?? values.intent;
  const isCurrent = settled === line && !isFetching;
  const priced = isWhole ? priceFieldsOf(answer) : undefined;
  const proposal = kind && { attributes: {}, ...answer, ...kind, intent, price: priced && answer?.price };

  function confirm() {
    if (!proposal || !isCurrent) return;
    const details = attributesWithin(proposal).flatMap((attribute) => {
      const value = attributeValue(proposal, attribute);
      return value === undefined ? [] : [[attributePath(attribute), String(value)] as const];
    });
    const [before, named] = [values.vehicle.make?.trim(), proposal.vehicle?.make];
    const isAnotherVehicle = before && named && canonicalMake(before) !== named;
    wizard.type({
      ...(isAnotherVehicle && NO_VEHICLE),
      ...kind,
      intent,
      ...priced,
      ...Object.fromEntries(details),
    });
    wizard.goTo('details');
  }

  /** The line's price holds whatever the category. */
  function chooseKind(chosen: Kind) {
    wizard.type({ ...chosen, intent, ...(isCurrent && priced) });
    wizard.goTo('details');
  }

  function chooseIntent(chosen: Intent) {
    setIntentChosen(true);
    wizard.type({ intent: chosen });
  }

  return {
    proposal,
    intent,
    chooseIntent,
    chooseKind,
    isCurrent,
    confirm,
    isUnknown: !skip && isCurrent && !proposal,
  };
}
