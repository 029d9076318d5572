import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { boardTexts } from '@/locales/board';
import { guideTexts } from '@/locales/guide';
import { membersTexts } from '@/locales/members';

const en = { ...boardTexts, ...guideTexts, ...membersTexts };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
