// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Locale } from '../domain/models';
import { en } from './locales/en';
import { es } from './locales/es';
import { ptBR } from './locales/ptBR';

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR }, es: { translation: es } },
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
