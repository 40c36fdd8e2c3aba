import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Text goes into native views, never into HTML.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
