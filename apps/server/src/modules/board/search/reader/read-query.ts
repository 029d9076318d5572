import { SUBCATEGORIES } from '@city-guide/contract/board/catalogue';
import { wordingOf } from '../../../../platform/language/terms';
import { isBoundTo, normalText, type Token } from '../../../../platform/language/tokens';
import { A_VEHICLE, tagOf, type Criterion } from './criteria';
import { withFieldNamesJoined } from './field-names';
import type { Lexicon } from './lexicon';
import { quantitiesAt } from './quantities';
import { metByAll, type Need, type Reading } from './reading';
import { readSpans } from './spans';

/** What the reader needs to know of the world. */
export type Surroundings = {
  currentYear: number;
  stemOf(word: string): string;
  /** Whether the board has a model or a district of this name. */
  isName(word: string): boolean;
  /** Whether any ad holds this very word. */
  isInUse(word: string): boolean;
  /** The makes, models and districts that sellers mean by this word. */
  namesMisspeltAs(word: string): string[];
};

const SHORTEST_PART = 4;
const SHORTEST_START_OF_MEANING = 4;

const anyOf = (criteria: Criterion[]) => (criteria.length === 1 && criteria[0]) || { anyOf: criteria };
const allOf = (criteria: Criterion[]) => (criteria.length === 1 && criteria[0]) || { allOf: criteria };

const isMake = (meaning: Criterion) => 'tag' in meaning && meaning.tag.startsWith('make:');

const OF_VEHICLES = new RegExp(
  `^(?:make|body|fuel|gearbox):|^subcategory:(?:${SUBCATEGORIES.transport.join('|')})$`,
);
const isOfVehicles = (meaning: Criterion) => 'tag' in meaning && OF_VEHICLES.test(meaning.tag);

/** Turns what a buyer typed into what ads must meet. Each word can be met by an ad's text, or by what the ad is. */
export function readQuery(
  lexicon: Lexicon,
  surroundings: Surroundings,
  typed: string,
  isShorthand = false,
): Reading {
  const { language } = lexicon;
  const text = normalText(typed);
  const tokens = language.tokensOf(text);
  const forms = tokens.map(({ word }) => ({ word, stem: surroundings.stemOf(word) }));
  const needOf = (from: number, to: number, need: Omit<Need, 'start' | 'end'>): Need =>
    Object.assign(need, { start: tokens[from]?.start ?? 0, end: tokens[to - 1]?.end ?? 0 });

  function inText(among: Token[], index: number) {
    const token = among[index];
    const { groups = [], word } =
      token && token.type !== 'sign' ? wordingOf(language, token, among[index - 1], among[index + 1]) : {};
    return { word, criterion: allOf(groups.map((group) => anyOf(group.map((term) => ({ term }))))) };
  }

  const allInText = (among: Token[]) => allOf(among.map((_, index) => inText(among, index).criterion));

  function readQuantity(index: number): Need | undefined {
    const [before, token] = [tokens[index - 1], tokens[index]];
    // The 500 of "CB500K" counts nothing.
    if (before?.type === 'letters' && token?.type === 'number' && token.gap === '') return undefined;
    for (const quantity of quantitiesAt(lexicon, text, tokens, index)) {
      const { spans, isLimit, isAge } =
        readSpans(quantity, surroundings.currentYear, quantity.next === tokens.length) ?? {};
      if (!spans?.[0]) continue;
      const own = tokens.slice(index, quantity.next);
      // A digit is in most texts somewhere, so "2 rooms" must stand together.
      const isCount = own.length === 2 && token?.type === 'number' && token.word.length === 1;
      const said = isCount ? { term: own.map(({ word }) => word).join('') } : allInText(own);
      // Goods state in words what vehicles state in fields: "child seat up to 18 kg", "headlight 2010-2013".
      const isOfFieldsOnly =
        spans[0].range === 'price' ||
        (quantity.lead && !isAge && ['year', 'mileage', 'rooms', 'area'].includes(spans[0].range));
      const criterion = anyOf(isOfFieldsOnly ? spans : [...spans, said]);
      const limit = isLimit && spans.length === 1 ? spans[0] : undefined;
      return needOf(index, quantity.next, { criterion, meanings: spans, limit, isAge });
    }
    return undefined;
  }

  /** "Size M" or "size 2XL", in its field or in the text. */
  function readNamedText(index: number): Need | undefined {
    const { length = 0, values: [name] = [] } = lexicon.textNames.at(tokens, index) ?? {};
    let end = index + length + 1;
    while (name && tokens[end]?.gap === '') end++;
    const value = name ? text.slice(tokens[index + length]?.start ?? text.length, tokens[end - 1]?.end) : '';
    // "King size bed" names no size.
    if (!name || !/\d|^x*[sml]$/i.test(value)) return undefined;
    const meaning = { tag: tagOf(name, value) };
    return needOf(index, end, {
      criterion: anyOf([meaning, allInText(tokens.slice(index, end))]),
      meanings: [meaning],
    });
  }

  /** What the lists say of the phrase of this length. */
  function lookUp(index: number, length: number) {
    const valuesOf = <Value>(found: { length: number; values: Value[] } | undefined) =>
      found?.length === length ? found.values : [];
    const phrase = forms.slice(index, index + length);
    const meanings = valuesOf(lexicon.meanings.at(phrase, 0));
    const spelledOut = isShorthand ? [] : valuesOf(lexicon.shorthands.at(phrase, 0));
    const ways = [
      ...meanings,
      ...valuesOf(lexicon.synonyms.at(phrase, 0))
        .flat()
        .flatMap((synonym) => [
          allInText(synonym),
          ...(meanings.some(isMake) || synonym.length > 1 ? [] : inCompounds(synonym[0]?.word)),
        ]),
      ...spelledOut.map((long) => metByAll(readQuery(lexicon, surroundings, long, true).needs)),
    ];
    return { meanings, ways };
  }

  const inCompounds = (word = ''): Criterion[] =>
    language.hasCompounds && word.length >= SHORTEST_PART ? [{ part: word }] : [];

  function completions(start: string): Criterion[] {
    const mayMean = start.length >= SHORTEST_START_OF_MEANING && !surroundings.isInUse(start);
    const meant = mayMean ? lexicon.singleMeanings.filter(([word]) => word.startsWith(start)) : [];
    return [{ prefix: start }, ...meant.map(([, meaning]) => meaning)];
  }

  function readWord(index: number, mayBeUnfinished: boolean): Need {
    const { word, criterion } = inText(tokens, index);
    if (!word) return needOf(index, index + 1, { criterion, meanings: [] });
    const { meanings, ways } = lookUp(index, 1);
    const isName = meanings.some(isMake) || surroundings.isName(word);
    const isKnown = isName || ways.length > 0 || lexicon.things.at(forms, index) !== undefined;
    // The C of "Corsa C" is not the start of Corsa.
    const isSuffix = word.length === 1 && index > 0 && surroundings.isInUse(tokens[index - 1]?.word + word);
    return needOf(index, index + 1, {
      criterion: anyOf([
        criterion,
        ...ways,
        ...(isName ? [] : inCompounds(word)),
        ...(isKnown ? [] : surroundings.namesMisspeltAs(word).map((term) => ({ term }))),
        ...(mayBeUnfinished && !isKnown && !isSuffix ? completions(word) : []),
      ]),
      meanings,
      unknownWord: isKnown ? undefined : word,
    });
  }

  function readPhrase(index: number, length: number): Need {
    const { meanings, ways } = lookUp(index, length);
    const indexes = Array.from({ length }, (_, offset) => index + offset);
    const parts = indexes.filter((at) => fillersAt(at) !== 1).map((at) => readWord(at, false).criterion);
    return needOf(index, index + length, { criterion: anyOf([...ways, allOf(parts)]), meanings });
  }

  const namesVehicle = (index: number) =>
    lexicon.meanings.at(forms, index)?.values.some(isOfVehicles) ??
    surroundings.isName(tokens[index]?.word ?? '');

  /** No field tells which van is small, and few ads do. A "small gas heater" must still say so. */
  function readVague(index: number): Need | undefined {
    if (lexicon.vague.at(tokens, index)?.length !== 1 || !tokens[index + 1] || !namesVehicle(index + 1))
      return undefined;
    const criterion = anyOf([A_VEHICLE, readWord(index, false).criterion]);
    return needOf(index, index + 1, { criterion, meanings: [], isVague: true });
  }

  function fillersAt(index: number, mayBeArticle = index === 0): number {
    const [token, next] = [tokens[index], tokens[index + 1]];
    if (next?.type === 'number' && next.word.length === 1 && lexicon.generations.at(tokens, index)) return 1;
    // The "a" of "Mercedes A Class" and "A4" is no article.
    const isLetter =
      token?.word.length === 1 &&
      (!mayBeArticle || isBoundTo(token, next) || surroundings.isName(token.word + next?.word));
    return token?.type === 'sign' ? 1 : isLetter ? 0 : (lexicon.fillers.at(tokens, index)?.length ?? 0);
  }

  function needAt(index: number, skipped: number): Need | undefined {
    const lengths = [lexicon.meanings, lexicon.synonyms, lexicon.shorthands].map(
      (list) => list.at(forms, index)?.length ?? 1,
    );
    const length = Math.max(...lengths);
    if (length > Math.max(1, skipped)) {
      const isNameOfNumber = lexicon.names.at(tokens, index)?.length === length;
      return (isNameOfNumber ? readQuantity(index) : undefined) ?? readPhrase(index, length);
    }
    return (
      readQuantity(index) ??
      readNamedText(index) ??
      readVague(index) ??
      (skipped > 0 ? undefined : readWord(index, index === tokens.length - 1))
    );
  }

  const needs: Need[] = [];
  for (let index = 0; index < tokens.length;) {
    // "Golf under" is on its way to a limit.
    const isDangling =
      index > 0 &&
      index + (lexicon.leads.at(tokens, index)?.length ?? 0) === tokens.length &&
      !surroundings.isInUse(`${tokens[index - 1]?.word}${tokens[index]?.word}`);
    // An article follows "looking for", "not" or "rent", and neither "Mercedes" nor "vitamin".
    const last = needs.at(-1);
    const mayBeArticle =
      last?.end !== tokens[index - 1]?.end ||
      lexicon.negations.at(tokens, index - 1) !== undefined ||
      (last?.meanings.some((meaning) => !isMake(meaning)) ?? true);
    const skipped = isDangling ? tokens.length - index : fillersAt(index, mayBeArticle);
    const need = needAt(index, skipped);
    if (need) needs.push(need);
    index = need ? tokens.findLastIndex(({ end }) => end === need.end) + 1 : index + skipped;
  }
  if (needs.length > 0) return { text, tokens, forms, needs: withFieldNamesJoined(lexicon, tokens, needs) };
  // With nothing else to go by, even "in" is a word, or the start of one.
  return {
    text,
    tokens,
    forms,
    needs: tokens.flatMap(({ type }, index) =>
      type === 'sign' ? [] : readWord(index, index === tokens.length - 1),
    ),
  };
}
