import './pluralRules'

import { createInstance, type i18n as I18n } from 'i18next'

import type { Locale } from './locale'
import { resources } from './resources'

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt chat titles.
    interpolation: { escapeValue: false },
  })
  return i18n
}
