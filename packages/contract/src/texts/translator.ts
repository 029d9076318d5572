import { createInstance } from 'i18next';
import { sharedTexts } from './en/shared';

/** Texts by namespace, and within it by key or group. */
export type Texts = Record<string, Record<string, unknown>>;

/** A city's language, and its texts where they differ from the English. */
export type Wording = { locale: string; texts: Texts };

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

export function addTexts(language: string, texts: Texts) {
  for (const [namespace, entries] of Object.entries(texts))
    translator.addResourceBundle(language, namespace, entries, true, true);
}

/** Sets the program's language. English stands in for each text that it lacks. */
export function speak({ locale, texts }: Wording) {
  addTexts(locale, texts);
  void translator.changeLanguage(locale);
}

/** Values are inserted as plain text, so whatever prints the result must escape it. */
export const say = translator.t;
