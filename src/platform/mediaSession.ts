import type { Subscribable } from '@/utils/emitter'

export interface NowPlaying {
  title: string
  subtitle: string
  artworkUri: string | null
  isPlaying: boolean
}

export type MediaCommand = 'play' | 'pause' | 'toggle' | 'next' | 'previous' | 'stop'

export type MediaEvent =
  | { type: 'command'; command: MediaCommand }
  /** A call or another player took the audio focus. */
  | { type: 'focusLost'; isPermanent: boolean }
  /** Android only: a notification sound, a navigation prompt or TalkBack, until `focusGained`. */
  | { type: 'duckRequested' }
  | { type: 'focusGained' }
  | { type: 'headphonesRemoved' }

/** Audio focus, lock-screen controls, headset keys, and the right to play in the background. */
export interface MediaSession extends Subscribable<MediaEvent> {
  /** Takes the audio focus and starts the audio output. Resolves to false if the system refuses. */
  activate(nowPlaying: NowPlaying): Promise<boolean>
  update(nowPlaying: NowPlaying): void
  /** Stops the audio output; the controls and the focus request stay. */
  suspend(): void
  /** Removes the controls and gives up the audio focus. */
  deactivate(): void
}
