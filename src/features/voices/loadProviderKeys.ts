import { createStore } from 'zustand/vanilla'

import type { AppContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { providerKeySchema, type ProviderKey } from './providerKey'
import type { CloudEngineId } from './types'

export type ProviderKeysState = Record<CloudEngineId, ProviderKey | null>

/** The user's API keys. They are stored in the keystore only. */
export interface ProviderKeys {
  state: ReadonlyStore<ProviderKeysState>
  save(engine: CloudEngineId, key: ProviderKey): Promise<void>
  /** Sets `valid` to false, unless `refusedKey` has been replaced since it was sent. */
  markRefused(engine: CloudEngineId, refusedKey: ProviderKey): void
  remove(engine: CloudEngineId): Promise<void>
}

function getSecretName(engine: CloudEngineId): string {
  return `providerKey.${engine}`
}

export async function loadProviderKeys({ platform }: AppContext): Promise<ProviderKeys> {
  const { secureStore, crashReporter } = platform

  async function readKey(engine: CloudEngineId): Promise<ProviderKey | null> {
    try {
      const secret = await secureStore.get(getSecretName(engine))
      return secret === null ? null : providerKeySchema.parse(JSON.parse(secret))
    } catch (error) {
      // The device voice still works, so an unreadable key must not stop the app from starting.
      crashReporter.reportError(error)
      return null
    }
  }

  function writeKey(engine: CloudEngineId, key: ProviderKey): Promise<void> {
    return secureStore.set(getSecretName(engine), JSON.stringify(key))
  }

  const [cloudA, cloudB] = await Promise.all([readKey('cloudA'), readKey('cloudB')])
  const state = createStore<ProviderKeysState>(() => ({ cloudA, cloudB }))

  return {
    state,
    async save(engine, key) {
      await writeKey(engine, key)
      state.setState({ [engine]: key })
    },
    markRefused(engine, refusedKey) {
      if (state.getState()[engine] !== refusedKey) return
      const key = { ...refusedKey, valid: false }
      state.setState({ [engine]: key })
      writeKey(engine, key).catch(crashReporter.reportError)
    },
    async remove(engine) {
      await secureStore.remove(getSecretName(engine))
      state.setState({ [engine]: null })
    },
  }
}
