import type { ComponentChild, VNode } from 'preact';
import { say, type TextKey } from '../texts';

type Parts = Record<string, string | number | VNode | ((words: string) => VNode)>;

const SLOT = /(\{\{\w+\}\}|<\w+>.*?<\/\w+>)/;

/**
 * A text that holds elements. A `{{name}}` becomes its part, and `<name>words</name>` what its part makes of the words.
 * Only the catalogue's text is read for these marks, so a part may hold whatever a user wrote.
 */
export function richText(key: TextKey, parts: Parts): ComponentChild[] {
  const text: string = say(key, { skipInterpolation: true, defaultValue: key });
  return text.split(SLOT).map((piece, index) => {
    if (index % 2 === 0) return piece;
    const [, name = '', words = ''] = piece.split(/[{}<>]+/);
    const part = parts[name];
    return typeof part === 'function' ? part(words) : (part ?? words);
  });
}
