import { serverTexts } from '@city-guide/contract/texts/en/server';
import type { sharedTexts } from '@city-guide/contract/texts/en/shared';
import { addTexts } from '@city-guide/contract/texts/translator';
import type { ParseKeys } from 'i18next';

addTexts('en', serverTexts);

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
