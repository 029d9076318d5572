import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { canonicalMake } from '@city-guide/contract/board/makes';
import type { Proposal } from '@city-guide/contract/board/posting-help';
import { attributePath, attributesWithin, attributeValue, type Kind } from '@city-guide/contract/board/scope';
import type { Intent } from '@city-guide/contract/board/states';
import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { kindOf } from '@/lib/drafts/draft-input';
import type { Fields } from '@/lib/forms/edit';

import { useAdProposalQuery } from '../services/post.service';
import { lineOf, takesPrice } from './line';
import type { Wizard } from './useAdWizard';

const SHORTEST_LINE = 2;

const NO_VEHICLE = Object.fromEntries(
  ATTRIBUTES.filter(({ category }) => category === 'transport').map((each) => [attributePath(each), '']),
);

/** The price moves from the title to its own field. A bare sum leaves the kind of price as it is. */
const priceFieldsOf = ({ price, priceType, title }: Proposal = {}): Fields | undefined =>
  price && title
    ? { price: String(price), title, ...(priceType === 'negotiable' && { priceType }) }
    : undefined;

/** The first step: its line, and what the board makes of it. Nothing is filled in until the seller goes on. */
export function useProposal(wizard: Wizard) {
  const { draft } = wizard;
  const { values } = draft;
  const text = lineOf(draft);
  const line = [...text.trim()].slice(0, BOARD_LIMITS.queryMax).join('');
  const isPlaced = kindOf(values) !== undefined;
  // A line that already has its category gets no second opinion until it changes.
  const [isRetyped, setRetyped] = useState(false);
  const settled = useDebounced(line);
  const skip = settled.length < SHORTEST_LINE || (isPlaced && !isRetyped);
  const { data, isError, isFetching } = useAdProposalQuery(settled, { skip });
  const answer = skip || isError ? undefined : data;
  const kind = answer && kindOf(answer);
  // What the seller has chosen, now or before leaving this step, outweighs the line's words.
  const [isIntentChosen, setIntentChosen] = useState(false);
  const intent = (kind && !isIntentChosen && !isPlaced ? answer.intent : undefined) ?? values.intent;
  const isCurrent = settled === line && !isFetching;
  const priced = line === text.trim() && takesPrice(draft) ? priceFieldsOf(answer) : undefined;
  const proposal = kind && { attributes: {}, ...answer, ...kind, intent, price: priced && answer?.price };

  /** The line's price holds whatever the category. */
  function goOn(chosen: Fields, details?: Fields) {
    setRetyped(false);
    wizard.type({ ...chosen, intent });
    wizard.takeLine(isCurrent ? priced : undefined, details);
    wizard.goTo('details');
  }

  function confirm() {
    if (!proposal || !isCurrent) return;
    const details = attributesWithin(proposal).flatMap((attribute) => {
      const value = attributeValue(proposal, attribute);
      return value === undefined ? [] : [[attributePath(attribute), String(value)] as const];
    });
    const [before, named] = [values.vehicle.make?.trim(), proposal.vehicle?.make];
    const isAnotherVehicle = before && named && canonicalMake(before) !== named;
    goOn({ ...(isAnotherVehicle && NO_VEHICLE), ...kind }, Object.fromEntries(details));
  }

  return {
    text,
    proposal,
    intent,
    isCurrent,
    isUnknown: !skip && isCurrent && !proposal,
    type(typed: string) {
      setRetyped(true);
      wizard.typeLine(typed);
    },
    chooseIntent(chosen: Intent) {
      setIntentChosen(true);
      wizard.type({ intent: chosen });
    },
    chooseKind: (chosen: Kind) => goOn(chosen),
    confirm,
  };
}

export type Line = ReturnType<typeof useProposal>;
