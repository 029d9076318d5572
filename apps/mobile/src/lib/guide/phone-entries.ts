// The provider writes a phone as free text. This reads it with no numbering plan, so it also works offline.

/** One number: as the provider wrote it, as it is dialled, and its whole entry if that says more, such as "fax". */
export type PhoneLine = { text: string; dial: string; remark?: string };

const OPENING_TIMES =
  /\d\d?:\d\d|\b24 ?[/x] ?(7|24)\b|\b\d\d?(\.\d\d)?( ?- ?\d\d?(\.\d\d)?)? ?(h|hrs|hours|uhr|am|pm)\b/gi;
const DIGITS = String.raw`(?:[+*#]*\d|\(\+?\d[\d ]*\)(?=[ -]*\d))(?:[ ./-]*(?:\d|\(\d+\)(?=[ -]*\d))|[*#])*`;
const EXTENSION = String.raw`[ ,;]*(\()?(?:extension|extn?|x|int|interno|poste|ramal|durchwahl|dw|app|wewn?|w|kl|доб|вн)[.:]* ?(\d+)`;
const NUMBER = new RegExp(`(${DIGITS})(?:${EXTENSION})?`, 'gi');
const AREA_CODE = /^(\+\d{1,7}|0\d{1,5}|[2-8]\d{1,2})$/;
const EMERGENCY = String.raw`(?:10\d|11[0-579]|911|99\d)`;
// `112 999` is two numbers, but `116 117` and `131 114` are one each.
const BETWEEN_SHORT_NUMBERS = new RegExp(
  String.raw`(?<=^${EMERGENCY})[ .-]+(?=${EMERGENCY}$)|(?<=^[19]\d\d) - (?=[19]\d\d$)`,
);

const dialOf = (text: string) => text.replace(/^(\(?\+.*?)\(0\)/, '$1').replace(/[^\d+*#]/g, '');

/** A slash parts two numbers in `112/999`, but follows the area code in `030/123456`. */
function partRun(run: string): string[] {
  const numbers: string[] = [];
  for (const piece of run.replace(BETWEEN_SHORT_NUMBERS, '/').split('/')) {
    const continues = AREA_CODE.test(dialOf(numbers.at(-1) ?? '')) && /^[1-9]\d{3}/.test(dialOf(piece));
    numbers.push(continues ? `${numbers.pop()}/${piece}` : piece);
  }
  return numbers.map((number) => number.trim());
}

function linesOfEntry(entry: string): PhoneLine[] {
  const plain = entry
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(OPENING_TIMES, ';');
  const lines = [...plain.matchAll(NUMBER)].flatMap(([whole, run = '', bracket, extension]) =>
    partRun(run).map((text, index, { length }) =>
      extension && index === length - 1
        ? // A dialler waits at a comma, and sends the rest once the call is answered.
          {
            text: text + whole.slice(run.length) + (bracket ? ')' : ''),
            dial: `${dialOf(text)},${extension}`,
          }
        : { text, dial: dialOf(text) },
    ),
  );
  // Some countries' emergency numbers have two digits. After a longer number, two digits are hours or a variant.
  const isShort = ({ text }: PhoneLine) => /^\d\d?( ?- ?\d\d?)?$/.test(text);
  const kept = lines.filter(
    (line, index) => line.dial.length > 1 && (!isShort(line) || lines.slice(0, index).every(isShort)),
  );
  const saysMore = /[^\s,;/|-]/.test(entry.replace(NUMBER, ';').replace(/; \S{1,4} (?=;)/g, ''));
  return saysMore ? kept.map((line) => ({ ...line, remark: entry })) : kept;
}

/** Each number in these entries, once. */
export const phoneLines = (entries: string[]): PhoneLine[] => [
  ...new Map(entries.flatMap(linesOfEntry).map((line) => [line.dial, line])).values(),
];
