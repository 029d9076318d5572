import { createInstance, type ResourceLanguage } from 'i18next';
import { sharedTexts } from './en/shared';

/** The program's one translator. The app and the server each add their own part of the texts to it. */
export const translator = createInstance();

void translator.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...sharedTexts } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function addTexts(language: string, texts: ResourceLanguage) {
  for (const [namespace, entries] of Object.entries(texts))
    translator.addResourceBundle(language, namespace, entries, true, true);
}

/** Values are inserted as plain text, so whatever prints the result must escape it. */
export const say = translator.t;
