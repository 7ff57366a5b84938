import { QueryClient } from '@tanstack/react-query'

import { createAuth, type Auth } from '@/features/auth/createAuth'
import { loadVoiceSettings, type VoiceSettings } from '@/features/voices/loadVoiceSettings'
import type { Platform } from '@/platform/platform'
import { openStorage, type Storage } from '@/storage/openStorage'

import { createAccountLifecycle, type AccountLifecycle } from './accountLifecycle'
import { scheduleBackgroundFetch } from './backgroundFetch'
import type { AppContext } from './context'
import { createAccountServices } from './createAccountServices'
import { loadAppContext, resetPreferences } from './loadAppContext'

export interface Services extends AppContext, VoiceSettings {
  auth: Auth
  account: AccountLifecycle
  queryClient: QueryClient
  storageStatus: Storage['status']
  /** Revokes the session and wipes the account's data; settings, profiles and keys stay. */
  signOut(): Promise<void>
  deleteAllData(): Promise<void>
  runBackgroundFetch(): Promise<void>
}

/** The composition root. It needs no screen, so the headless background task uses it too. */
export async function createServices(platform: Platform): Promise<Services> {
  const storage = await openStorage(platform)
  const context = await loadAppContext(platform, storage.openScope('app'))
  const voiceSettings = await loadVoiceSettings(context)
  // This is the last step that can fail, because it starts work that a retry would duplicate.
  const auth = await createAuth(context)

  // The connection has its own reconnection and offline handling, and query retry timers would
  // stop in Android's background.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  })

  const account = await createAccountLifecycle({
    context,
    storage,
    auth,
    createAccountServices(accountContext) {
      accountContext.onClose(() => queryClient.clear())
      return createAccountServices({ ...accountContext, ...voiceSettings, auth })
    },
  })

  async function deleteAllData(): Promise<void> {
    try {
      await account.signOut()
    } finally {
      // The user is signed out even after a failed wipe, and then has no screen to retry from.
      resetPreferences(context)
      await voiceSettings.resetVoiceSettings()
      await storage.removeInvalidRecords('app')
    }
  }

  return {
    ...context,
    ...voiceSettings,
    auth,
    account,
    queryClient,
    storageStatus: storage.status,
    signOut: account.signOut,
    deleteAllData,
    runBackgroundFetch: scheduleBackgroundFetch(context, account),
  }
}
