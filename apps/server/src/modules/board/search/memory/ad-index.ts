import { spellingKey } from '@city-guide/contract/board/makes';
import type { Kind } from '@city-guide/contract/board/scope';
import { adCardSchema, type AdCard } from '@city-guide/contract/board/views';
import { keeperOf, readKept, type KeptJson } from '../../../../platform/http/kept-json';
import type { AdRow } from '../../../../schema/board';
import { cardView, type CardSource, type CardView } from '../../views/ad-views';
import { tagOf, type Criterion } from '../reader/criteria';
import type { Lexicon } from '../reader/lexicon';
import { emptySet, type AdSet } from './ad-set';
import { adsByTerm, type AdTexts } from './ads-by-term';
import { factsOf, type Choice } from './facts';
import { GroupColumn } from './group-column';
import { NumberColumn } from './number-column';
import { firstOf } from './ranking';
import { Slots } from './slots';
import { Tags } from './tags';
import { TextIndex, type Depth } from './text-index';

export type ListedAd = CardSource & Pick<AdRow, 'position' | 'firstPosition' | 'expiresAt'>;

const NAMED = ['make', 'model', 'district'];

const keepCard = keeperOf(adCardSchema);

/** What ads are counted by: their kind and make, or in an attribute's own column its values. Models go by all three. */
export type Group = Pick<Kind, 'category'> & { subcategory: string; make?: Choice; choices: Choice[] };

function columnOf<Column>(columns: Map<string, Column>, name: string, Kind: new () => Column): Column {
  let column = columns.get(name);
  if (!column) columns.set(name, (column = new Kind()));
  return column;
}

/** The listed ads. One that changes leaves its slot and takes a new one. */
export class AdIndex {
  /** They also count ads by kind and make. */
  readonly slots = new Slots<Group>();
  /** The ads that have not expired, from one moment until the next expiry or change. */
  private unexpired?: { ads: AdSet; from: number; until: number };
  private readonly offers = new WeakMap<AdSet, AdSet>();
  /** Empty sets with room for all slots. */
  private spares: AdSet[] = [];
  readonly text: TextIndex;
  private readonly cards: (KeptJson<CardView> | undefined)[] = [];
  private readonly tags = new Tags();
  /** Makes, models and districts, by their spelling keys. */
  private readonly names = new Tags();
  private readonly numberColumns = new Map<string, NumberColumn>();
  private readonly groupColumns = new Map<string, GroupColumn<Group>>();

  constructor(readonly lexicon: Lexicon) {
    this.text = new TextIndex(lexicon);
  }

  numbers(name: string) {
    return columnOf(this.numberColumns, name, NumberColumn);
  }

  groups(name: string) {
    return columnOf(this.groupColumns, name, GroupColumn<Group>);
  }

  unexpiredAt(now: Date): AdSet {
    const time = now.getTime();
    if (!this.unexpired || time < this.unexpired.from || time >= this.unexpired.until) {
      const expiries = this.numbers('expiresAt');
      const ads = expiries.narrow(this.slots.taken.clone(), { min: time + 1 });
      const [next] = firstOf(this, ads, 1, { keyOf: (slot) => -expiries.at(slot) });
      this.unexpired = { ads, from: time, until: next ? -next.key : Infinity };
    }
    return this.unexpired.ads;
  }

  /** The set without its wanted ads. Nearly every search asks this of the same set, so the answer is kept. */
  offersIn(set: AdSet): AdSet {
    const offers =
      this.offers.get(set) ?? (this.hasTag(set, WANTED) ? this.filter(set, { not: { tag: WANTED } }) : set);
    this.offers.set(set, offers);
    return offers;
  }

  cardAt(slot: number): AdCard {
    return readKept(this.keptCardAt(slot));
  }

  keptCardAt(slot: number): KeptJson<CardView> {
    const card = this.cards[slot];
    if (!card) throw new Error(`Slot ${slot} holds no ad`);
    return card;
  }

  remove(adId: string) {
    this.unexpired = undefined;
    const slot = this.slots.leave(adId);
    if (slot !== undefined) this.cards[slot] = undefined;
  }

  add(ads: ListedAd[]) {
    this.text.add(adsByTerm(this.lexicon.language, this.addFacts(ads)));
    return this.settle();
  }

  /** The first step of `add`. It leaves the ads' texts to the caller, and the index unsettled. */
  addFacts(ads: ListedAd[]): AdTexts[] {
    return ads.map((ad) => this.addFactsOf(ad));
  }

  private addFactsOf(ad: ListedAd): AdTexts {
    this.remove(ad.id);
    const card = cardView(ad, 'active');
    const { numbers, choices, texts } = factsOf(card);
    const { category, subcategory } = card;
    const make = choices.get('make')?.[0];
    const key = `${category} ${subcategory} ${make?.tag}`;
    const slot = this.slots.take(ad.id, ad.position ?? 0, key, { category, subcategory, make, choices: [] });
    this.cards[slot] = keepCard(card);

    for (const [name, values] of choices) {
      const tags = values.map(({ tag }) => tag);
      for (const tag of tags) this.tags.add(tag, slot);
      if (NAMED.includes(name)) for (const { value } of values) this.names.add(spellingKey(value), slot);
      if (name !== 'make')
        this.groups(name).add(slot, `${name === 'model' ? key : ''} ${tags}`, {
          category,
          subcategory,
          make,
          choices: values,
        });
    }
    for (const [name, value] of numbers) this.numbers(name).add(slot, value);
    this.numbers('position').add(slot, ad.position ?? 0);
    this.numbers('firstPosition').add(slot, ad.firstPosition ?? 0);
    this.numbers('expiresAt').add(slot, ad.expiresAt?.getTime() ?? 0);
    if (card.priceType !== 'on-request') this.numbers('price').add(slot, card.price);
    this.tags.add(tagOf('price', card.priceType), slot);
    this.tags.add(sellerTag(card.userId), slot);
    if (card.intent === 'wanted') this.tags.add(WANTED, slot);
    if (card.thumbUrl) this.tags.add(WITH_PHOTOS, slot);
    this.tags.add(tagOf('category', category), slot);
    this.tags.add(tagOf('subcategory', subcategory), slot);
    return { slot, facts: texts, title: card.title, description: ad.content.description };
  }

  /** Makes the index ready to search, after ads were added. */
  settle() {
    this.spares = [];
    this.slots.settle();
    this.text.vocabulary.settle();
    for (const column of this.numberColumns.values()) column.settle();
    return this;
  }

  hasName(set: AdSet, name: string) {
    return this.names.isAnyIn(set, spellingKey(name));
  }

  hasTag(set: AdSet, tag: string) {
    return this.tags.isAnyIn(set, tag);
  }

  hasAny(set: AdSet, criterion: Criterion) {
    return 'tag' in criterion ? this.hasTag(set, criterion.tag) : !this.filter(set, criterion).isEmpty();
  }

  /** The ads of a set that meet the criterion. The set stays as it is, and may itself be the answer. */
  filter(set: AdSet, criterion: Criterion, depth: Depth = 'description'): AdSet {
    if ('allOf' in criterion)
      return criterion.allOf.reduce(
        (left, each) => (left === set ? this.filter(set, each, depth) : this.narrow(left, each, depth)),
        set,
      );
    if (set.isEmpty()) return set;
    if ('range' in criterion) return this.numbers(criterion.range).narrow(set.clone(), criterion);
    if ('not' in criterion) return set.new_difference(this.filter(set, criterion.not, depth));
    return this.meeting(criterion, depth).intersection(set);
  }

  /** As `filter`, but it may change the set, and so needs no new one. */
  private narrow(set: AdSet, criterion: Criterion, depth: Depth): AdSet {
    if (set.isEmpty() || 'allOf' in criterion || 'not' in criterion)
      return this.filter(set, criterion, depth);
    if ('range' in criterion) return this.numbers(criterion.range).narrow(set, criterion);
    const spare = this.spares.pop() ?? emptySet(this.slots.length);
    set.intersection(this.meeting(criterion, depth, spare));
    spare.words.fill(0);
    this.spares.push(spare);
    return set;
  }

  /** Spent slots may be among them. */
  private meeting(criterion: Criterion, depth: Depth, found = emptySet(this.slots.length)): AdSet {
    if ('anyOf' in criterion) for (const each of criterion.anyOf) this.meeting(each, depth, found);
    else if ('tag' in criterion) this.tags.addTo(found, criterion.tag);
    else if ('term' in criterion || 'prefix' in criterion || 'part' in criterion)
      this.text.addTo(found, criterion, depth);
    else found.union(this.filter(this.slots.taken, criterion, depth));
    return found;
  }
}

export const WITH_PHOTOS = 'photos';
export const WANTED = 'wanted';

/** An id has only one spelling. */
export const sellerTag = (memberId: string) => `seller:${memberId}`;
