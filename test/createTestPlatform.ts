import axios, { AxiosError } from 'axios'
import { createStore } from 'zustand/vanilla'

import type { HapticIntent } from '@/platform/haptics'
import type { Network } from '@/platform/network'
import type { Platform } from '@/platform/platform'

import { createFakeBackgroundFetch } from '../dev/platform/fakeBackgroundFetch'
import { createFakeMediaSession } from '../dev/platform/fakeMediaSession'
import { createFakeNotifier } from '../dev/platform/fakeNotifier'
import { createFakeSystem } from '../dev/platform/fakeSystem'
import { createPacedSpeech } from '../dev/platform/pacedSpeech'
import { createTimedAudioPlayback } from '../dev/platform/timedAudioPlayback'
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from './fakes/memoryStores'
import { createVirtualClock, type VirtualClock } from './fakes/virtualClock'

export type TestPlatform = ReturnType<typeof createTestPlatform>

interface Options {
  clock?: VirtualClock
  network?: Network
}

/** A network that is online, but on which every request fails. */
function createUnreachableNetwork(clock: VirtualClock): Network {
  return {
    status: createStore(() => ({ isOnline: true })),
    http: axios.create({
      adapter: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    }),
    openSocket: (_url, listener) => ({ send() {}, close: clock.setTimer(listener.onClose, 0) }),
  }
}

/** A platform of fakes on one virtual clock. Each fake exposes what a test inspects or changes. */
export function createTestPlatform({
  clock = createVirtualClock(),
  network = createUnreachableNetwork(clock),
}: Options = {}) {
  const errors: unknown[] = []
  const intents: HapticIntent[] = []
  const crashReporter = { errors, reportError: (error: unknown) => void errors.push(error) }
  const haptics = { intents, trigger: (intent: HapticIntent) => void intents.push(intent) }
  const basics: Pick<Platform, 'config' | 'deviceLocale' | 'TimePicker'> = {
    config: { version: '1.0.0', defaultServerUrl: 'https://earshot.test', requiresTls: true },
    deviceLocale: {
      getLanguageTags: () => ['en-US'],
      getCountryCode: () => 'US',
      uses24HourClock: () => true,
    },
    TimePicker: () => null,
  }

  return {
    ...basics,
    audioPlayback: createTimedAudioPlayback(clock),
    backgroundFetch: createFakeBackgroundFetch(),
    clock,
    crashReporter,
    deviceSpeech: createPacedSpeech(clock),
    fileStore: createMemoryFileStore(clock),
    haptics,
    keyValueStore: createMemoryKeyValueStore(),
    mediaSession: createFakeMediaSession(),
    network,
    notifier: createFakeNotifier(clock),
    secureStore: createMemorySecureStore(),
    system: createFakeSystem(),
  } satisfies Platform
}
