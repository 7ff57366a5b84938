import type { Platform } from '../platform'
import { createAudioOutput } from './audioOutput'
import { createAudioPlayback } from './audioPlayback'
import { createBackgroundFetch } from './backgroundFetch'
import { createClock } from './clock'
import { createCrashReporter } from './crashReporter'
import { createDeviceLocale } from './deviceLocale'
import { createDeviceSpeech } from './deviceSpeech'
import { createFileStore } from './fileStore'
import { createHaptics } from './haptics'
import { createKeyValueStore } from './keyValueStore'
import { createMediaSession } from './mediaSession'
import { NativeTimePicker } from './NativeTimePicker'
import { createNetwork } from './network'
import { createNotifier } from './notifier'
import { createSecureStore } from './secureStore'
import { createSystem } from './system'

export function createNativePlatform(
  config: Platform['config'],
  sentryDsn: string | null
): Platform {
  const crashReporter = createCrashReporter(sentryDsn)
  const system = createSystem()
  const audioOutput = createAudioOutput()
  return {
    config,
    audioPlayback: createAudioPlayback(audioOutput),
    backgroundFetch: createBackgroundFetch(system.appState, crashReporter),
    clock: createClock(),
    crashReporter,
    deviceLocale: createDeviceLocale(),
    deviceSpeech: createDeviceSpeech(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(),
    mediaSession: createMediaSession(audioOutput, crashReporter),
    network: createNetwork(system.appState),
    notifier: createNotifier(crashReporter),
    secureStore: createSecureStore(),
    system,
    TimePicker: NativeTimePicker,
  }
}
