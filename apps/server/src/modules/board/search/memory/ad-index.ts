import {
  attributesWithin,
  attributeValue,
  isRange,
  parameterOf,
  type Kind,
} from '@city-guide/contract/board/scope';
import { adCardSchema, type AdCard } from '@city-guide/contract/board/views';
import { keeperOf, type Json } from '../../../../platform/http/serializer';
import type { AdRow } from '../../../../schema/board';
import { cardView, type CardSource, type CardView } from '../../views/ad-views';
import { tagOf, type Criterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { GroupColumn } from './group-column';
import { NumberColumn } from './number-column';
import { addNewest, emptySet, Postings, type AdSet } from './postings';
import { firstOf } from './ranking';
import { TextIndex, type Depth } from './text-index';

export type ListedAd = CardSource & Pick<AdRow, 'position' | 'firstPosition' | 'expiresAt'>;

const writeCard = keeperOf(adCardSchema);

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
  private readonly listed = emptySet(0);
  /** Those of them that have not expired, from one moment until the next expiry or change. */
  private unexpired?: { ads: AdSet; from: number; until: number };
  readonly text: TextIndex;
  private readonly cards: (Json<CardView> | undefined)[] = [];
  private readonly slots = new Map<string, number>();
  /** By slot, the highest position of that slot and all below it. */
  readonly topPositions: number[] = [];
  private readonly tags = new Postings();
  private readonly numberColumns = new Map<string, NumberColumn>();
  private readonly groupColumns = new Map<string, GroupColumn<Group>>();

  constructor(readonly lexicon: Lexicon) {
    this.text = new TextIndex(lexicon);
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

  unexpiredAt(now: Date): AdSet {
    const time = now.getTime();
    if (!this.unexpired || time < this.unexpired.from || time >= this.unexpired.until) {
      const expiries = this.numbers('expiresAt');
      const ads = expiries.narrow(this.listed.clone(), { min: time + 1 });
      const [next] = firstOf(this, ads, 1, { keyOf: (slot) => -expiries.at(slot) });
      this.unexpired = { ads, from: time, until: next ? -next.key : Infinity };
    }
    return this.unexpired.ads;
  }

  cardAt(slot: number): AdCard {
    return JSON.parse(this.writtenCardAt(slot));
  }

  writtenCardAt(slot: number): Json<CardView> {
    const card = this.cards[slot];
    if (!card) throw new Error(`Slot ${slot} holds no ad`);
    return card;
  }

  remove(adId: string) {
    this.unexpired = undefined;
    const slot = this.slots.get(adId);
    if (slot === undefined) return;
    this.slots.delete(adId);
    this.listed.remove(slot);
    this.cards[slot] = undefined;
  }

  add(ad: ListedAd) {
    this.remove(ad.id);
    const card = cardView(ad, 'active');
    const slot = this.cards.push(writeCard(card)) - 1;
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
    this.text.add(slot, card.title, 'title');
    this.text.add(slot, ad.content.description, 'description');
  }

  private addFacts(slot: number, card: CardView) {
    const { category, subcategory } = card;
    const choicesByName = new Map<string, Choice[]>();
    for (const attribute of attributesWithin(card)) {
      const [name, value] = [parameterOf(attribute), attributeValue(card, attribute)];
      if (value === undefined) continue;
      if (isRange(attribute)) this.numbers(name).add(slot, Number(value));
      else choicesByName.set(name, [{ tag: tagOf(name, String(value)), value: String(value) }]);
      if (attribute.type === 'make' || attribute.type === 'text') this.text.add(slot, String(value), 'facts');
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

  /** Call it after adding ads, to keep ranges quick. */
  settle() {
    for (const column of this.numberColumns.values()) column.settle();
  }

  hasTag(set: AdSet, tag: string) {
    return this.tags.isInAny(set, tag);
  }

  /** The ads of a set that meet the criterion. The set stays as it is, and may itself be the answer. */
  filter(set: AdSet, criterion: Criterion, depth: Depth = 'description'): AdSet {
    if (set.isEmpty()) return set;
    if ('allOf' in criterion)
      return criterion.allOf.reduce((left, each) => this.filter(left, each, depth), set);
    if ('range' in criterion) return this.numbers(criterion.range).narrow(set.clone(), criterion);
    if ('not' in criterion) return set.new_difference(this.filter(set, criterion.not, depth));
    return this.meeting(criterion, depth).intersection(set);
  }

  /** Spent slots may be among them. */
  private meeting(criterion: Criterion, depth: Depth, found = emptySet(this.cards.length)): AdSet {
    if ('anyOf' in criterion) for (const each of criterion.anyOf) this.meeting(each, depth, found);
    else if ('tag' in criterion) this.tags.addTo(found, criterion.tag);
    else if ('term' in criterion || 'prefix' in criterion || 'part' in criterion)
      this.text.addTo(found, criterion, depth);
    else found.union(this.filter(this.listed, criterion, depth));
    return found;
  }
}

export const WITH_PHOTOS = 'photos';

/** An id has only one spelling. */
export const sellerTag = (memberId: string) => `seller:${memberId}`;
