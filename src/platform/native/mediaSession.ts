import { AudioManager } from 'react-native-audio-api'

import { createEmitter } from '@/utils/emitter'
import { createTaskQueue } from '@/utils/taskQueue'

import type { CrashReporter } from '../crashReporter'
import type { MediaEvent, MediaSession, NowPlaying } from '../mediaSession'
import type { AudioOutput } from './audioOutput'
import { createMediaControls } from './mediaControls'
import { observeMediaEvents } from './mediaEvents'
import { setWakeLockHeld } from './wakeLock'

export function createMediaSession(
  output: AudioOutput,
  crashReporter: CrashReporter
): MediaSession {
  const events = createEmitter<MediaEvent>()
  const controls = createMediaControls()
  // The library runs its calls on concurrent threads, so they could overtake each other.
  const runTask = createTaskQueue()
  let isConfigured = false

  /** Deferred to the first playback, so that a background fetch never loads the audio engine. */
  function configure(): void {
    // react-native-tts sets no category, so iOS's synthesizer speaks through this session too.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' })
    observeMediaEvents(events.emit)
    isConfigured = true
  }

  async function activate(nowPlaying: NowPlaying): Promise<boolean> {
    if (!isConfigured) configure()
    try {
      await AudioManager.setAudioSessionActivity(true)
    } catch {
      // Both systems refuse during a call.
      return false
    }
    try {
      await output.start()
    } catch (error) {
      crashReporter.reportError(error)
      return false
    }
    setWakeLockHeld(true)
    await controls.show(nowPlaying).catch(crashReporter.reportError)
    return true
  }

  async function suspend(): Promise<void> {
    setWakeLockHeld(false)
    await output.suspend()
  }

  async function deactivate(): Promise<void> {
    if (!isConfigured) return
    setWakeLockHeld(false)
    await output.close()
    await controls.hide()
    // iOS deactivates the session but reports an error while the synthesizer's output drains.
    await AudioManager.setAudioSessionActivity(false).catch(() => undefined)
  }

  function enqueueTask(task: () => Promise<void>): void {
    runTask(task).catch(crashReporter.reportError)
  }

  return {
    subscribe: events.subscribe,
    activate: (nowPlaying) => runTask(() => activate(nowPlaying)),
    update(nowPlaying) {
      enqueueTask(async () => {
        if (controls.isShown()) await controls.show(nowPlaying)
      })
    },
    suspend: () => enqueueTask(suspend),
    deactivate: () => enqueueTask(deactivate),
  }
}
