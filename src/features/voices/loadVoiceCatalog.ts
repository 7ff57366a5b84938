import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import type { AppContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { DEFAULT_CLOUD_VOICES } from './cloud/defaultVoices'
import { listDeviceVoices } from './device/listDeviceVoices'
import { CLOUD_ENGINE_IDS, type CloudEngineId, type EngineId } from './types'
import { voiceSchema, type Voice } from './voice'

/** Each engine's voices as last listed, so that playback never waits for a list. */
export interface VoiceCatalog {
  state: ReadonlyStore<Record<EngineId, readonly Voice[]>>
  refreshDeviceVoices(): Promise<void>
  saveCloudVoices(engine: CloudEngineId, voices: readonly Voice[]): void
  reset(): void
}

function getStorageKey(engine: CloudEngineId): string {
  return `voices:${engine}`
}

export async function loadVoiceCatalog({ platform, storage }: AppContext): Promise<VoiceCatalog> {
  const state = createStore<Record<EngineId, readonly Voice[]>>(() => ({
    device: [],
    ...DEFAULT_CLOUD_VOICES,
  }))

  async function refreshDeviceVoices(): Promise<void> {
    state.setState({ device: await listDeviceVoices(platform.deviceSpeech) })
  }

  function refreshInBackground(): void {
    refreshDeviceVoices().catch(platform.crashReporter.reportError)
  }

  // Android's engine can take seconds to start, so the app does not wait for its list.
  refreshInBackground()
  // The user can install voices while the app is in the background.
  platform.system.appState.subscribe(({ isForeground }) => isForeground && refreshInBackground())

  for (const engine of CLOUD_ENGINE_IDS) {
    const voices = await storage.get(getStorageKey(engine), z.array(voiceSchema))
    if (voices) state.setState({ [engine]: voices })
  }

  return {
    state,
    refreshDeviceVoices,
    saveCloudVoices(engine, voices) {
      storage.set(getStorageKey(engine), voices)
      state.setState({ [engine]: voices })
    },
    reset() {
      for (const engine of CLOUD_ENGINE_IDS) storage.remove(getStorageKey(engine))
      state.setState(DEFAULT_CLOUD_VOICES)
    },
  }
}
