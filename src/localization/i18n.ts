import { createInstance, type i18n } from 'i18next';

import en from './translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en } },
    lng: new Intl.DateTimeFormat().resolvedOptions().locale,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
