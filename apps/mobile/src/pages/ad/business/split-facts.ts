import type { Fact } from '@city-guide/contract/board/facts';

/** Two rows of tiles, which leave the description on the first screen. */
const MOST_KEY_FACTS = 4;

/** The facts that head an ad, which are first of all those of its card, and the others. Both keep their order. */
export function splitFacts(facts: Fact[]) {
  const chosen = facts
    .filter(({ attribute }) => attribute.type !== 'features')
    .sort((a, b) => Number(b.attribute.onCard ?? false) - Number(a.attribute.onCard ?? false))
    .slice(0, MOST_KEY_FACTS);
  return {
    keyFacts: facts.filter((fact) => chosen.includes(fact)),
    otherFacts: facts.filter((fact) => !chosen.includes(fact)),
  };
}
