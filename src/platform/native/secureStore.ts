import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'

import type { SecureStore } from '../secureStore'

/** On Android the keychain lists every keystore alias of the app, other libraries' included. */
const SERVICE_PREFIX = 'app.earshot.'

export function createSecureStore(): SecureStore {
  return {
    async get(name) {
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + name })
      return credentials ? credentials.password : null
    },
    async set(name, secret) {
      await setGenericPassword(name, secret, {
        service: SERVICE_PREFIX + name,
        // The defaults make an item unreadable while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
    },
    async remove(name) {
      await resetGenericPassword({ service: SERVICE_PREFIX + name })
    },
    async clear() {
      for (const service of await getAllGenericPasswordServices()) {
        if (service.startsWith(SERVICE_PREFIX)) await resetGenericPassword({ service })
      }
    },
  }
}
