import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { phoneLocale } from '@/device/appInfo';
import * as common from './common';
import * as account from './account';
import * as favorites from './favorites';
import * as fees from './fees';
import * as filters from './filters';
import * as home from './home';
import * as onboarding from './onboarding';
import * as region from './region';
import * as report from './report';
import * as settings from './settings';
import * as station from './station';
import * as vehicles from './vehicles';
import * as handOff from './handOff';
import * as more from './more';
import * as terms from './terms';
import * as alerts from './alerts';
import * as inbox from './inbox';
import * as recalls from './recalls';
import * as subsidy from './subsidy';
import * as widgets from './widgets';
import * as noStop from './noStop';
import * as places from './places';
import * as plan from './plan';
import * as result from './result';
import * as journey from './journey';
import * as whyStop from './whyStop';
import * as watch from './watch';

const FEATURES = {
  account,
  favorites,
  fees,
  filters,
  home,
  onboarding,
  region,
  report,
  settings,
  station,
  vehicles,
  common,
  handOff,
  more,
  noStop,
  places,
  plan,
  result,
  journey,
  whyStop,
  terms,
  watch,
  alerts,
  inbox,
  recalls,
  subsidy,
  widgets,
};

export const LANGUAGES = ['en', 'ko'];

export const phoneLanguage = () =>
  phoneLocale().startsWith('ko') ? 'ko' : 'en';

const stringsIn = language => ({
  translation: Object.fromEntries(
    Object.entries(FEATURES).map(([name, strings]) => [
      name,
      strings[language],
    ]),
  ),
});

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, stringsIn(language)]),
  ),
  // React Native draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
