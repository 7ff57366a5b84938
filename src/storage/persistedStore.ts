import type { ZodType } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StorageScope } from './types'

/**
 * Loads a small record as a store that saves each change.
 * `getInitialState()` returns `defaultState`, not the loaded record.
 */
export async function loadPersistedStore<State extends object>(
  storage: StorageScope,
  key: string,
  schema: ZodType<State>,
  defaultState: State
): Promise<StoreApi<State>> {
  const store = createStore<State>(() => defaultState)
  store.setState((await storage.get(key, schema)) ?? defaultState, true)
  store.subscribe((state) => storage.set(key, state))
  return store
}
