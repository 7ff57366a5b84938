import type { i18n as I18n } from 'i18next'
import type { StoreApi } from 'zustand/vanilla'

import type { ActiveSession } from '@/features/auth/types'
import type { ModeSettings } from '@/features/modes/modeSettings'
import type { AppSettings } from '@/features/settings/appSettings'
import type { ReadingRules } from '@/features/speech/readingRules'
import type { Platform } from '@/platform/platform'
import type { StorageScope } from '@/storage/types'

/** What every service can depend on. */
export interface AppContext {
  platform: Platform
  /** Survives a sign-out. */
  storage: StorageScope
  i18n: I18n
  appSettings: StoreApi<AppSettings>
  modeSettings: StoreApi<ModeSettings>
  readingRules: StoreApi<ReadingRules>
}

/**
 * Access to the account's stored data. When it closes, the timers of `platform.clock` are cancelled
 * and writes to `storage` and `platform.fileStore` are ignored.
 */
export interface AccountDataContext extends AppContext {
  /** Wiped on sign-out. */
  storage: StorageScope
  /** Registers a clean-up, such as ending a subscription to something that outlives the account. */
  onClose(cleanUp: () => void): void
}

/** The context of services that live from sign-in to sign-out. */
export interface AccountContext extends AccountDataContext {
  session: ActiveSession
}
