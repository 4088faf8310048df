import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { formatTimestamp } from './format-dates';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18next = registerPlugin(initReactI18next);

void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('timestamp', (value: string) => formatTimestamp(value));
