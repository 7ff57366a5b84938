import type { AudioPlayback } from './audioPlayback'
import type { BackgroundFetch } from './backgroundFetch'
import type { Clock } from './clock'
import type { CrashReporter } from './crashReporter'
import type { DeviceLocale } from './deviceLocale'
import type { DeviceSpeech } from './deviceSpeech'
import type { FileStore } from './fileStore'
import type { Haptics } from './haptics'
import type { KeyValueStore } from './keyValueStore'
import type { MediaSession } from './mediaSession'
import type { Network } from './network'
import type { Notifier } from './notifier'
import type { SecureStore } from './secureStore'
import type { System } from './system'
import type { TimePicker } from './timePicker'

export interface BuildConfig {
  version: string
  /** Null if the build names no server; the user then enters one before signing in. */
  defaultServerUrl: string | null
  /** True in release builds, which refuse an `http://` server. */
  requiresTls: boolean
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Platform {
  config: BuildConfig
  audioPlayback: AudioPlayback
  backgroundFetch: BackgroundFetch
  clock: Clock
  crashReporter: CrashReporter
  deviceLocale: DeviceLocale
  deviceSpeech: DeviceSpeech
  fileStore: FileStore
  haptics: Haptics
  keyValueStore: KeyValueStore
  mediaSession: MediaSession
  network: Network
  notifier: Notifier
  secureStore: SecureStore
  system: System
  TimePicker: TimePicker
}
