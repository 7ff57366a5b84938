import { gcm } from '@noble/ciphers/aes.js'
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js'
import { fromByteArray, toByteArray } from 'base64-js'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { AppContext } from '@/services/context'

import { loadSessionKey } from './sessionKey'
import { authStateSchema, SIGNED_OUT_STATE, type AuthState } from './types'

const STORAGE_KEY = 'session'

const recordSchema = z.object({ encryptedBlob: z.string() })

/** Loads a store that saves each change, AES-GCM-encrypted under a key in the device keystore. */
export async function loadAuthState({
  platform,
  storage,
}: Pick<AppContext, 'platform' | 'storage'>): Promise<StoreApi<AuthState>> {
  const [key, record] = await Promise.all([
    loadSessionKey(platform.secureStore),
    storage.get(STORAGE_KEY, recordSchema),
  ])
  const cipher = managedNonce(gcm)(key)

  function decryptState(encryptedBlob: string): AuthState {
    try {
      const json = bytesToUtf8(cipher.decrypt(toByteArray(encryptedBlob)))
      return authStateSchema.parse(JSON.parse(json))
    } catch (error) {
      platform.crashReporter.reportError(error)
      return { ...SIGNED_OUT_STATE, endReason: 'tokenInvalid' }
    }
  }

  const store = createStore(() => (record ? decryptState(record.encryptedBlob) : SIGNED_OUT_STATE))
  store.subscribe((state) => {
    const encryptedBlob = fromByteArray(cipher.encrypt(utf8ToBytes(JSON.stringify(state))))
    storage.set(STORAGE_KEY, { encryptedBlob })
  })
  return store
}
