import { MAX_SECTION_RECORDS } from '@city-guide/contract/guide/feed';
import { Parser } from 'htmlparser2';
import { Problem } from '../../../../platform/problem';
import { say } from '../../../../platform/texts';

export const MAX_FEED_MEGABYTES = 32;
export const MAX_FEED_BYTES = MAX_FEED_MEGABYTES * 1024 * 1024;

const MAX_NESTING = 256;
const MAX_STORY_TAGS = 50_000;

const FEED_LIMITS = {
  tooDeep: MAX_NESTING,
  tooManyItems: MAX_SECTION_RECORDS,
  tooManyParts: 1_000_000,
  tooManyValues: 4_000_000,
};

/** Skips the record in hand. */
export class RecordFault extends Error {}

export function orFault<Value>(read: () => Value): Value | RecordFault {
  try {
    return read();
  } catch (error) {
    if (error instanceof RecordFault) return error;
    throw error;
  }
}

export const feedTooLarge = () =>
  new Problem(413, 'too-large', say('feed:file.tooLarge', { megabytes: MAX_FEED_MEGABYTES }));

export const unreadable = (message: string) => new Problem(400, 'unreadable-feed', message);

function within(limit: keyof typeof FEED_LIMITS, count: number) {
  const max = FEED_LIMITS[limit];
  if (count > max) throw unreadable(say(`feed:file.${limit}`, { max }));
}

// Each check below only counts, and stops at the first excess, before a parser spends time and memory on it.

/** With `isOneList`, the objects in the document's lists count as the items of one news feed. */
export function checkJsonShape(text: string, isOneList: boolean) {
  let [depth, items, parts, values] = [0, 0, 0, 0];
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += Number(character === '\\');
    else if (character === ',') within('tooManyValues', ++values);
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      within('tooDeep', ++depth);
      within('tooManyParts', ++parts);
      if (isOneList && depth === 3) within('tooManyItems', ++items);
    }
  }
}

/** Also refuses XML that is cut short, which the feed's parser would read as far as it goes. */
export function checkXmlShape(text: string) {
  let [depth, items, parts, values] = [0, 0, 0, 0];
  let isWhole = false;
  new Parser(
    {
      onopentagname(name) {
        within('tooDeep', ++depth);
        within('tooManyParts', ++parts);
        if (/(^|:)(item|entry)$/i.test(name)) within('tooManyItems', ++items);
      },
      onattribute: () => within('tooManyValues', ++values),
      onclosetag(name, isImplied) {
        depth--;
        if (/(^|:)(rss|feed|rdf)$/i.test(name)) isWhole = !isImplied;
      },
    },
    { xmlMode: true, decodeEntities: false },
  ).end(text);
  if (!isWhole) throw new Error(say('feed:file.cutShort'));
}

export function checkHtmlShape(html: string) {
  let [depth, tags] = [0, 0];
  new Parser(
    {
      onopentagname() {
        if (++depth > MAX_NESTING) throw new RecordFault(say('feed:record.tooDeep', { max: MAX_NESTING }));
        if (++tags > MAX_STORY_TAGS)
          throw new RecordFault(say('feed:record.tooManyTags', { max: MAX_STORY_TAGS }));
      },
      onclosetag: () => depth--,
    },
    { decodeEntities: false },
  ).end(html);
}
