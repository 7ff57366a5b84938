import type { MediaEvent } from '@/platform/mediaSession'

import type { Player } from './types'

/** Applies a headset key, a lock-screen button or a change of audio focus to `player`. */
export function handleMediaEvent(player: Player, event: MediaEvent): void {
  switch (event.type) {
    case 'command':
      return player[event.command]()
    case 'focusLost':
      return event.isPermanent ? player.pause() : player.interrupt()
    case 'duckRequested':
      // Speech under a prompt is unintelligible, so a post is held. Waiting continues, because
      // the sound is often Telegram's own notification of the awaited post.
      return player.holdSpeech()
    case 'focusGained':
      return player.resumeAfterInterruption()
    case 'headphonesRemoved':
      return player.pause()
  }
}
