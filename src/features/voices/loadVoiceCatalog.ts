import { createStore } from 'zustand/vanilla'

import type { AccountContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { listDeviceVoices } from './device/listDeviceVoices'
import type { Voice } from './voice'

export interface VoiceCatalog {
  state: ReadonlyStore<{ device: readonly Voice[] }>
}

export function loadVoiceCatalog({ platform }: AccountContext): Promise<VoiceCatalog> {
  const state = createStore<{ device: readonly Voice[] }>(() => ({ device: [] }))
  listDeviceVoices(platform.deviceSpeech).then(
    (device) => state.setState({ device }),
    platform.crashReporter.reportError
  )
  return Promise.resolve({ state })
}
