import { serverTexts } from '@city-guide/contract/texts/en/server';
import type { sharedTexts } from '@city-guide/contract/texts/en/shared';
import { addTexts } from '@city-guide/contract/texts/translator';

addTexts('en', serverTexts);

/** Call it when the text is needed: while modules load, the language is not known yet. */
export { say } from '@city-guide/contract/texts/translator';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'refusals';
    resources: typeof sharedTexts & typeof serverTexts;
  }
}
