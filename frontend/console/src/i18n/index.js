import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en.js';
import { ko } from './ko.js';

const KEY = 'evfuel.language';

i18next.on('languageChanged', () => {
  document.documentElement.lang = i18next.resolvedLanguage;
});

i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: localStorage.getItem(KEY) ?? navigator.language,
  fallbackLng: 'en',
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export function chooseLanguage(language) {
  localStorage.setItem(KEY, language);
  i18next.changeLanguage(language);
}

/** A Field's options for the values of an enumeration. */
export const termOptions = (group, values) =>
  values.map(value => [value, i18next.t(`${group}.${value}`)]);
