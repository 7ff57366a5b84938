import { createStore, type StoreApi } from 'zustand/vanilla'

import type { MediaEvent, MediaSession, NowPlaying } from '@/platform/mediaSession'
import { createEmitter } from '@/utils/emitter'

export interface FakeMediaSession extends MediaSession {
  /** `nowPlaying` is what the lock screen shows; null while the session is inactive. */
  state: StoreApi<{ nowPlaying: NowPlaying | null; isOutputRunning: boolean; isInCall: boolean }>
  emit(event: MediaEvent): void
  startCall(): void
  endCall(): void
}

export function createFakeMediaSession(): FakeMediaSession {
  const events = createEmitter<MediaEvent>()
  const state: FakeMediaSession['state'] = createStore(() => ({
    nowPlaying: null as NowPlaying | null,
    isOutputRunning: false,
    isInCall: false,
  }))

  /** The system reports focus changes only to an app that has requested the focus. */
  function setCall(isInCall: boolean, event: MediaEvent): void {
    state.setState({ isInCall })
    if (state.getState().nowPlaying) events.emit(event)
  }

  return {
    ...events,
    state,
    activate(nowPlaying) {
      const isGranted = !state.getState().isInCall
      if (isGranted) state.setState({ nowPlaying, isOutputRunning: true })
      return Promise.resolve(isGranted)
    },
    update(nowPlaying) {
      if (state.getState().nowPlaying) state.setState({ nowPlaying })
    },
    suspend: () => state.setState({ isOutputRunning: false }),
    deactivate: () => state.setState({ nowPlaying: null, isOutputRunning: false }),
    startCall: () => setCall(true, { type: 'focusLost', isPermanent: false }),
    endCall: () => setCall(false, { type: 'focusGained' }),
  }
}
