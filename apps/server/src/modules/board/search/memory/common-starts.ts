import { addNewest, type AdSet } from './ad-set';

const LONGEST = 4;
const LEAST_WORDS = 50;
/** Bounds their number, and so their memory. */
const LEAST_SHARE = 1 / 200;

/**
 * The first letters of a word may be the start of thousands. For such a start, the ads with any of its words are
 * gathered into a set when it is first searched for, and that set then takes each new ad as a word's own does.
 */
export class CommonStarts extends Map<string, AdSet> {
  static isCommon(start: string, words: number, ofAll: number) {
    return start !== '' && start.length <= LONGEST && words >= Math.max(LEAST_WORDS, ofAll * LEAST_SHARE);
  }

  add(word: string, slots: number[]) {
    if (this.size === 0) return;
    for (let length = Math.min(LONGEST, word.length - 1); length > 0; length--) {
      const ads = this.get(word.slice(0, length));
      if (ads) for (const slot of slots) addNewest(ads, slot);
    }
  }
}
