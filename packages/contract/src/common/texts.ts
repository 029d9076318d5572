import { createInstance } from 'i18next';

const translator = createInstance();
void translator.init({ lng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

/**
 * Registers texts that both the server and the app show, such as validation messages, and returns their
 * reader. Values are inserted as plain text, so whatever prints the result must escape it.
 */
export function defineTexts<Key extends string>(namespace: string, english: Record<Key, string>) {
  translator.addResourceBundle('en', namespace, english);
  return (key: Key, values?: Record<string, string | number>): string =>
    translator.t(`${namespace}:${key}`, String(key), {
      replace: values,
      keySeparator: false,
    });
}
