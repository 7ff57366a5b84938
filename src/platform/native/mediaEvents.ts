import { Platform } from 'react-native'
import {
  AudioManager,
  PlaybackNotificationManager,
  type PlaybackNotificationEventName,
} from 'react-native-audio-api'

import type { MediaCommand, MediaEvent } from '../mediaSession'

/** Both systems resolve a headset's toggle key to play or pause from the state that they show. */
const COMMANDS: [PlaybackNotificationEventName, MediaCommand][] = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'stop'],
]

interface Interruption {
  type: 'began' | 'ended'
  shouldResume: boolean
}

export function observeMediaEvents(emit: (event: MediaEvent) => void): void {
  for (const [eventName, command] of COMMANDS) {
    PlaybackNotificationManager.addEventListener(eventName, () =>
      emit({ type: 'command', command })
    )
  }
  AudioManager.addSystemEventListener('interruption', (interruption) =>
    emit(convertInterruption(interruption))
  )
  AudioManager.addSystemEventListener('duck', () => emit({ type: 'duckRequested' }))
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') emit({ type: 'headphonesRemoved' })
  })
  // On Android this call would request the focus, which `setAudioSessionActivity` does.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true)
}

/** Android tells whether a loss is permanent when it begins, and iOS when it ends. */
function convertInterruption({ type, shouldResume }: Interruption): MediaEvent {
  if (Platform.OS === 'android') {
    return type === 'began'
      ? { type: 'focusLost', isPermanent: !shouldResume }
      : { type: 'focusGained' }
  }
  if (type === 'began') return { type: 'focusLost', isPermanent: false }
  return shouldResume ? { type: 'focusGained' } : { type: 'focusLost', isPermanent: true }
}
