import type { Clock } from '@/platform/clock'
import type { Platform } from '@/platform/platform'

import { version } from '../../package.json'
import { createFakeBackgroundFetch } from '../platform/fakeBackgroundFetch'
import { createFakeMediaSession } from '../platform/fakeMediaSession'
import { createFakeNotifier } from '../platform/fakeNotifier'
import { createFakeSystem } from '../platform/fakeSystem'
import { createPacedSpeech } from '../platform/pacedSpeech'
import { createTimedAudioPlayback } from '../platform/timedAudioPlayback'
import { createAdjustableClock } from './adjustableClock'
import { createBrowserSpeech } from './browserSpeech'
import {
  createBrowserFileStore,
  createBrowserKeyValueStore,
  createBrowserSecureStore,
} from './browserStores'
import { BrowserTimePicker } from './BrowserTimePicker'
import type { PreviewOptions } from './options'
import { createSwitchableNetwork } from './switchableNetwork'

/** The stand-ins' own types, which add the controls that the dev panel and the tests use. */
export interface PreviewPlatform extends Platform {
  audioPlayback: ReturnType<typeof createTimedAudioPlayback>
  backgroundFetch: ReturnType<typeof createFakeBackgroundFetch>
  clock: ReturnType<typeof createAdjustableClock>
  deviceSpeech: ReturnType<typeof createPacedSpeech>
  mediaSession: ReturnType<typeof createFakeMediaSession>
  network: ReturnType<typeof createSwitchableNetwork>
  notifier: ReturnType<typeof createFakeNotifier>
  system: ReturnType<typeof createFakeSystem>
}

export function createPreviewPlatform(options: PreviewOptions): PreviewPlatform {
  const { serverUrl, cloudFakesUrl, speechSpeed } = options
  const clock = createAdjustableClock()
  const speechClock: Clock = {
    ...clock,
    setTimer: (callback, delayMs) => clock.setTimer(callback, delayMs / (speechSpeed ?? 1)),
  }
  const silentSpeech = createPacedSpeech(speechClock)
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()

  return {
    config: { version, defaultServerUrl: serverUrl, requiresTls: false },
    audioPlayback: createTimedAudioPlayback(speechClock),
    backgroundFetch: createFakeBackgroundFetch(),
    clock,
    crashReporter: { reportError: (error) => reportError(error) },
    deviceLocale: {
      getLanguageTags: () => [...navigator.languages],
      getCountryCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? 'US',
      uses24HourClock: () => !hour12,
    },
    deviceSpeech: speechSpeed ? silentSpeech : createBrowserSpeech(silentSpeech),
    fileStore: createBrowserFileStore(),
    haptics: { trigger() {} },
    keyValueStore: createBrowserKeyValueStore(),
    mediaSession: createFakeMediaSession(),
    network: createSwitchableNetwork(cloudFakesUrl),
    notifier: createFakeNotifier(clock),
    secureStore: createBrowserSecureStore(),
    system: createFakeSystem(),
    TimePicker: BrowserTimePicker,
  }
}
