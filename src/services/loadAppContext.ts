import { DEFAULT_MODE_SETTINGS, modeSettingsSchema } from '@/features/modes/modeSettings'
import { appSettingsSchema, getDefaultAppSettings } from '@/features/settings/appSettings'
import { DEFAULT_READING_RULES, readingRulesSchema } from '@/features/speech/readingRules'
import { createI18n } from '@/i18n/createI18n'
import { selectLocale } from '@/i18n/locale'
import type { Platform } from '@/platform/platform'
import { loadPersistedStore } from '@/storage/persistedStore'
import type { StorageScope } from '@/storage/types'

import type { AppContext } from './context'

export async function loadAppContext(
  platform: Platform,
  storage: StorageScope
): Promise<AppContext> {
  const deviceLocale = selectLocale(platform.deviceLocale.getLanguageTags())
  const [appSettings, modeSettings, readingRules] = await Promise.all([
    loadPersistedStore(storage, 'settings', appSettingsSchema, getDefaultAppSettings(deviceLocale)),
    loadPersistedStore(storage, 'modes', modeSettingsSchema, DEFAULT_MODE_SETTINGS),
    loadPersistedStore(storage, 'readingRules', readingRulesSchema, DEFAULT_READING_RULES),
  ])

  const i18n = createI18n(appSettings.getState().locale)
  appSettings.subscribe(({ locale }, previous) => {
    if (locale !== previous.locale) void i18n.changeLanguage(locale)
  })

  return { platform, storage, i18n, appSettings, modeSettings, readingRules }
}

export function resetPreferences({ appSettings, modeSettings, readingRules }: AppContext): void {
  appSettings.setState(appSettings.getInitialState(), true)
  modeSettings.setState(modeSettings.getInitialState(), true)
  readingRules.setState(readingRules.getInitialState(), true)
}
