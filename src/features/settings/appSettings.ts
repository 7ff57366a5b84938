import { z } from 'zod'

import { LOCALES, type Locale } from '@/i18n/locale'

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const
export const FETCH_INTERVALS_MINUTES = [15, 30, 60] as const
export const CACHE_LIMIT_RANGE = { min: 100, max: 5000 }

export const appSettingsSchema = z.object({
  locale: z.enum(LOCALES),
  theme: z.enum(THEME_PREFERENCES),
  fetchMinutes: z.literal(FETCH_INTERVALS_MINUTES),
  cacheLimit: z.int().min(CACHE_LIMIT_RANGE.min).max(CACHE_LIMIT_RANGE.max),
  /** Null selects the build's default server. */
  serverUrl: z.string().nullable(),
  hasSeenBatteryNotice: z.boolean(),
})

export type AppSettings = z.infer<typeof appSettingsSchema>

export function getDefaultAppSettings(locale: Locale): AppSettings {
  return {
    locale,
    theme: 'system',
    fetchMinutes: 15,
    cacheLimit: 1000,
    serverUrl: null,
    hasSeenBatteryNotice: false,
  }
}
