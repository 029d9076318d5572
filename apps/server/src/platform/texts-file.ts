// The file in which an operator translates or rewords the texts.
import { english, shippedTexts } from '@city-guide/contract/texts/languages';
import type { Texts } from '@city-guide/contract/texts/translator';
import { readFileSync } from 'node:fs';

/** Texts by their dotted keys. */
type Flat = Map<string, unknown>;

const flatEntries = (texts: unknown, path: string[]): [string, unknown][] =>
  texts?.constructor === Object
    ? Object.entries(texts).flatMap(([key, value]) => flatEntries(value, [...path, key]))
    : [[path.join('.'), texts]];

export const flatten = (...layers: unknown[]): Flat =>
  new Map(layers.flatMap((texts) => flatEntries(texts, [])));

function nested(flat: Flat): Texts {
  const texts: Texts = {};
  for (const [key, text] of flat) {
    const path = key.split('.');
    const name = path.pop() ?? '';
    path.reduce((group, step) => (group[step] ??= {}), Object(texts))[name] = text;
  }
  return texts;
}

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\s*\w+|<\/?\w+>/g;

const ENGLISH = flatten(english);

/** Every key that a language can have, with its English. Each count has all of that language's plural forms. */
export function keysOf(locale: string): Map<string, string> {
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
  const keys = new Map<string, string>();
  for (const [key, text] of ENGLISH) {
    const base = key.replace(PLURAL_FORM, '');
    const inForm = (form: string) =>
      String(ENGLISH.get(`${base}_${form}`) ?? ENGLISH.get(`${base}_other`) ?? text);
    if (base !== key || (forms.length > 2 && /\{\{count/.test(String(text))))
      for (const form of forms) keys.set(`${base}_${form}`, inForm(form));
    else keys.set(key, String(text));
    // Any label may have everyday words, also where English needs none.
    const words = key.replace(/^catalogue(?=\.(category|subcategory|value)\.)/, 'words');
    if (!ENGLISH.has(words)) keys.set(words, '');
  }
  return keys;
}

const placeholdersOf = (text: string) =>
  new Set(
    text.match(PLACEHOLDER)?.map((mark) => (mark.startsWith('<') ? mark : `${mark.replace(/\s/g, '')}}}`)),
  );

/** What is wrong with a translation, each fault under its key. */
export function faultsOf(texts: unknown, locale: string): string[] {
  const known = keysOf(locale);
  return [...flatten(texts)].flatMap(([key, text]) => {
    const original = known.get(key) ?? ENGLISH.get(key);
    if (typeof original !== 'string') return `${key || 'the whole file'} is not a known text`;
    if (typeof text !== 'string') return `${key} must be text`;
    if (text.trim() === '' && !key.startsWith('words.'))
      return `${key} is empty; leave it out to keep the usual text`;
    const [needed, given] = [placeholdersOf(original), placeholdersOf(text)];
    return [
      ...[...needed].filter((mark) => !given.has(mark)).map((mark) => `${key} has lost ${mark}`),
      ...[...given]
        .filter((mark) => !needed.has(mark) && !(mark === '{{count}}' && PLURAL_FORM.test(key)))
        .map((mark) => `${key} cannot use ${mark}`),
    ];
  });
}

/** The shipped translation with the operator's file over it, or what is wrong with that file. */
export function readTexts(locale: string, file: string | undefined): { texts: Texts; faults: string[] } {
  const shipped = shippedTexts(locale);
  if (!file) return { texts: shipped, faults: [] };
  try {
    const own: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
    const faults = faultsOf(own, locale);
    return { texts: faults.length > 0 ? shipped : nested(flatten(shipped, own)), faults };
  } catch (error) {
    return { texts: shipped, faults: [`cannot be read as JSON in UTF-8 (${(error as Error).message})`] };
  }
}

/** The file to translate: every text as it reads now. */
export function writeTexts(locale: string, texts: Texts): string {
  const present = flatten(texts);
  return JSON.stringify(
    nested(new Map([...keysOf(locale)].map(([key, text]) => [key, present.get(key) ?? text]))),
    null,
    2,
  );
}
