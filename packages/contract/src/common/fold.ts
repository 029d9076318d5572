// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// The breve of Cyrillic й makes another letter, which plural rules depend on, so it stays.
const ACCENTS = /(и\u0306)|[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u00ad]/g;

/** Text without letter case or accents, for comparing what people type. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '$1')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** The folded words of a text. Letters and digits part, so `FH500` and `FH 500` give the same words. */
export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}
