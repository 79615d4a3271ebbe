// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { DEFAULT_LANGUAGE } from './languages';
import en from './locales/en';
import ja from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
