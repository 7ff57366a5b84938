import { randomBytes } from '@noble/ciphers/utils.js'
import { fromByteArray, toByteArray } from 'base64-js'

import type { SecureStore } from '@/platform/secureStore'

const SECRET_NAME = 'sessionKey'
const KEY_LENGTH_BYTES = 32

export class UnreadableSessionKeyError extends Error {
  override name = 'UnreadableSessionKeyError'
}

/**
 * Loads the key that encrypts the session, and creates it on the first run. It never replaces an
 * unreadable key: the failure can be temporary, and a new key would destroy the session.
 */
export async function loadSessionKey(secureStore: SecureStore): Promise<Uint8Array> {
  const storedKey = await secureStore.get(SECRET_NAME).catch((cause: unknown) => {
    throw new UnreadableSessionKeyError(`The keystore failed to read ${SECRET_NAME}`, { cause })
  })
  if (storedKey !== null) return toByteArray(storedKey)
  const key = randomBytes(KEY_LENGTH_BYTES)
  await secureStore.set(SECRET_NAME, fromByteArray(key))
  return key
}

/** Makes the next start end in Sign-in, unless the key has become readable again. */
export async function removeSessionKeyIfUnreadable(secureStore: SecureStore): Promise<void> {
  await secureStore.get(SECRET_NAME).catch(() => secureStore.remove(SECRET_NAME))
}
