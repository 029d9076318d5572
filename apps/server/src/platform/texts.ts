import { words } from '@city-guide/contract/texts/de/server/words';
import { catalogue } from '@city-guide/contract/texts/de/shared/catalogue';
import { serverTexts } from '@city-guide/contract/texts/en/server';
import type { sharedTexts } from '@city-guide/contract/texts/en/shared';
import { addTexts, translator } from '@city-guide/contract/texts/translator';
import type { ParseKeys } from 'i18next';

addTexts('en', serverTexts);
addTexts('de', { catalogue, words });

/** Reads a language's texts as they are written. English stands in only for a namespace that it lacks altogether. */
export const textsIn = (language: string) => (namespace: keyof Texts, key: string) => {
  const text: unknown = translator.getResource(
    translator.hasResourceBundle(language, namespace) ? language : 'en',
    namespace,
    key,
  );
  return typeof text === 'string' ? text : undefined;
};

/** Call it when the text is needed: while modules load, the language is not known yet. */
export { say } from '@city-guide/contract/texts/translator';

type Texts = typeof sharedTexts & typeof serverTexts;
export type TextKey = ParseKeys<['refusals', ...(keyof Texts)[]]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'refusals';
    resources: Texts;
  }
}
