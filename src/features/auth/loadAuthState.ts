import { gcm } from '@noble/ciphers/aes.js'
import { bytesToUtf8, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js'
import { fromByteArray, toByteArray } from 'base64-js'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SecureStore } from '@/platform/secureStore'
import type { AppContext } from '@/services/context'

import { authStateSchema, SIGNED_OUT_STATE, type AuthState } from './types'

const STORAGE_KEY = 'session'
const ENCRYPTION_KEY_NAME = 'sessionKey'
const ENCRYPTION_KEY_BYTES = 32

const recordSchema = z.object({ encryptedBlob: z.string() })

/** Loads a store that saves each change, AES-GCM-encrypted under a key in the device keystore. */
export async function loadAuthState({
  platform,
  storage,
}: Pick<AppContext, 'platform' | 'storage'>): Promise<StoreApi<AuthState>> {
  const [key, record] = await Promise.all([
    loadEncryptionKey(platform.secureStore),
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

/** Rejects if the keystore is unreadable: replacing the key then would destroy the session. */
async function loadEncryptionKey(secureStore: SecureStore): Promise<Uint8Array> {
  const storedKey = await secureStore.get(ENCRYPTION_KEY_NAME)
  if (storedKey !== null) return toByteArray(storedKey)
  const key = randomBytes(ENCRYPTION_KEY_BYTES)
  await secureStore.set(ENCRYPTION_KEY_NAME, fromByteArray(key))
  return key
}
