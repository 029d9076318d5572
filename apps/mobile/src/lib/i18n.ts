import { appTexts } from '@city-guide/contract/texts/en/app';
import type { sharedTexts } from '@city-guide/contract/texts/en/shared';
import { addTexts, speak, translator } from '@city-guide/contract/texts/translator';
import { initReactI18next } from 'react-i18next';

import { builtInTexts } from './built-in-texts';

addTexts('en', appTexts);
if (builtInTexts) speak(builtInTexts);
initReactI18next.init(translator);

export const i18n = translator;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof sharedTexts & typeof appTexts;
  }
}
