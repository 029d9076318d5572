import {
  attributesWithin,
  attributeValue,
  isRange,
  parameterOf,
  type Kind,
} from '@city-guide/contract/board/scope';
import { termsOf } from '../../../../platform/language/terms';
import type { AdRow } from '../../../../schema/board';
import { cardView, type CardSource, type CardView } from '../../views/ad-views';
import { tagOf, type Criterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { GroupColumn } from './group-column';
import { NumberColumn } from './number-column';
import { addNewest, emptySet, Postings, type AdSet } from './postings';
import { Vocabulary } from './vocabulary';

export type ListedAd = CardSource & Pick<AdRow, 'position' | 'firstPosition' | 'expiresAt'>;

/** Where words are looked for. `facts` are the make, model and district. Each depth includes those before it. */
const DEPTHS = ['facts', 'title', 'description'] as const;
export type Depth = (typeof DEPTHS)[number];

/** A value of an attribute, in the first spelling that the index met. */
export type Choice = { tag: string; value: string };

/** What ads are counted by: their kind and make, and in an attribute's own column also its values. */
export type Group = Pick<Kind, 'category'> & { subcategory: string; make?: Choice; choices: Choice[] };

function columnOf<Column>(columns: Map<string, Column>, name: string, Kind: new () => Column): Column {
  const column = columns.get(name) ?? new Kind();
  columns.set(name, column);
  return column;
}

/** The listed ads. Each takes the next slot, and one that changes leaves its slot and takes a new one. */
export class AdIndex {
  readonly listed = emptySet(0);
  readonly vocabulary: Vocabulary;
  private readonly cards: (CardView | undefined)[] = [];
  private readonly slots = new Map<string, number>();
  /** By slot, the highest position of that slot and all below it. */
  readonly topPositions: number[] = [];
  private readonly terms = { facts: new Postings(), title: new Postings(), description: new Postings() };
  private readonly tags = new Postings();
  private readonly numberColumns = new Map<string, NumberColumn>();
  private readonly groupColumns = new Map<string, GroupColumn<Group>>();

  constructor(readonly lexicon: Lexicon) {
    this.vocabulary = new Vocabulary(lexicon);
  }

  get size() {
    return this.slots.size;
  }

  get spentSlots() {
    return this.cards.length - this.slots.size;
  }

  numbers(name: string) {
    return columnOf(this.numberColumns, name, NumberColumn);
  }

  groups(name = 'kind') {
    return columnOf(this.groupColumns, name, GroupColumn<Group>);
  }

  slotOf(adId: string) {
    return this.slots.get(adId);
  }

  cardAt(slot: number): CardView {
    const card = this.cards[slot];
    if (!card) throw new Error(`Slot ${slot} holds no ad`);
    return card;
  }

  remove(adId: string) {
    const slot = this.slots.get(adId);
    if (slot === undefined) return;
    this.slots.delete(adId);
    this.listed.remove(slot);
    this.cards[slot] = undefined;
  }

  add(ad: ListedAd) {
    this.remove(ad.id);
    const card = cardView(ad, 'active');
    const slot = this.cards.push(card) - 1;
    this.slots.set(ad.id, slot);
    addNewest(this.listed, slot);
    this.topPositions.push(Math.max(ad.position ?? 0, this.topPositions.at(-1) ?? 0));

    this.numbers('position').add(slot, ad.position ?? 0);
    this.numbers('firstPosition').add(slot, ad.firstPosition ?? 0);
    this.numbers('expiresAt').add(slot, ad.expiresAt?.getTime() ?? 0);
    if (card.priceType !== 'on-request') this.numbers('price').add(slot, card.price);
    this.tags.add(tagOf('price', card.priceType), slot);
    this.tags.add(sellerTag(card.userId), slot);
    if (card.thumbUrl) this.tags.add(WITH_PHOTOS, slot);
    this.addFacts(slot, card);
    this.addText(slot, card.title, 'title');
    this.addText(slot, ad.content.description, 'description');
  }

  private addFacts(slot: number, card: CardView) {
    const { category, subcategory } = card;
    const choicesByName = new Map<string, Choice[]>();
    for (const attribute of attributesWithin(card)) {
      const [name, value] = [parameterOf(attribute), attributeValue(card, attribute)];
      if (value === undefined) continue;
      if (isRange(attribute)) this.numbers(name).add(slot, Number(value));
      else choicesByName.set(name, [{ tag: tagOf(name, String(value)), value: String(value) }]);
      if (attribute.type === 'make' || attribute.type === 'text') this.addText(slot, String(value), 'facts');
    }

    const make = choicesByName.get('make')?.[0];
    this.tags.add(tagOf('category', category), slot);
    this.tags.add(tagOf('subcategory', subcategory), slot);
    for (const [name, choices] of choicesByName.set('kind', [])) {
      const tags = choices.map(({ tag }) => tag);
      for (const tag of tags) this.tags.add(tag, slot);
      if (name !== 'make')
        this.groups(name).add(slot, `${category} ${subcategory} ${make?.tag} ${tags}`, {
          category,
          subcategory,
          make,
          choices,
        });
    }
  }

  private addText(slot: number, text: string, depth: Depth) {
    const { words, pairs } = termsOf(
      this.lexicon.language.tokensOf(text),
      depth === 'description' ? 'body' : 'heading',
    );
    for (const word of words) this.vocabulary.learn(word);
    for (const holder of DEPTHS.slice(DEPTHS.indexOf(depth)))
      for (const term of words.concat(pairs)) this.terms[holder].add(term, slot);
  }

  /** Call it after adding ads, to keep ranges quick. */
  settle() {
    for (const column of this.numberColumns.values()) column.settle();
  }

  hasTag(set: AdSet, tag: string) {
    return this.tags.isInAny(set, tag);
  }

  hasTerm(set: AdSet, term: string) {
    return this.terms.description.isInAny(set, term);
  }

  /** Removes from the set the ads that do not meet the criterion. */
  narrow(set: AdSet, criterion: Criterion, depth: Depth = 'description'): AdSet {
    if ('range' in criterion) return this.numbers(criterion.range).narrow(set, criterion);
    if ('not' in criterion) return set.difference(this.meeting(criterion.not, depth));
    if (!('allOf' in criterion)) return set.intersection(this.meeting(criterion, depth));
    for (const each of criterion.allOf) if (!set.isEmpty()) this.narrow(set, each, depth);
    return set;
  }

  /** Spent slots may be among them. */
  private meeting(criterion: Criterion, depth: Depth, found = emptySet(this.cards.length)): AdSet {
    const addTerms = (terms: Iterable<string>) => {
      for (const term of terms) this.terms[depth].addTo(found, term);
    };
    if ('anyOf' in criterion) for (const each of criterion.anyOf) this.meeting(each, depth, found);
    else if ('tag' in criterion) this.tags.addTo(found, criterion.tag);
    else if ('term' in criterion) addTerms(this.vocabulary.formsOf(criterion.term));
    else if ('prefix' in criterion) addTerms(this.vocabulary.startingWith(criterion.prefix));
    else if ('part' in criterion) addTerms(this.vocabulary.compoundsOf(criterion.part));
    else found.union(this.narrow(this.listed.clone(), criterion, depth));
    return found;
  }
}

export const WITH_PHOTOS = 'photos';

/** An id has only one spelling. */
export const sellerTag = (memberId: string) => `seller:${memberId}`;
