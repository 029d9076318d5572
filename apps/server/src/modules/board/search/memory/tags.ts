import type { AdSet } from './ad-set';
import { Numbering } from './numbering';
import { Postings } from './postings';

/** The ads that have each tag. */
export class Tags {
  private readonly numbers = new Numbering();
  private readonly postings = new Postings();

  add(tag: string, slot: number) {
    this.postings.add(this.numbers.numberOf(tag), slot);
  }

  addTo(found: AdSet, tag: string) {
    const number = this.numbers.get(tag);
    if (number !== undefined) this.postings.addTo(found, number);
  }

  isAnyIn(among: AdSet, tag: string): boolean {
    const number = this.numbers.get(tag);
    return number !== undefined && this.postings.isAnyIn(among, number);
  }
}
