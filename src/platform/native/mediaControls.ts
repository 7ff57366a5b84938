import { Platform } from 'react-native'
import { PlaybackNotificationManager, type PlaybackNotificationInfo } from 'react-native-audio-api'
import { shallow } from 'zustand/vanilla/shallow'

import type { NowPlaying } from '../mediaSession'

const UNUSED_IOS_CONTROLS = ['skipForward', 'skipBackward', 'seekTo'] as const

/** The lock-screen controls. On Android they also keep the foreground service running. */
export interface MediaControls {
  isShown(): boolean
  show(nowPlaying: NowPlaying): Promise<void>
  hide(): Promise<void>
}

export function createMediaControls(): MediaControls {
  let shown: NowPlaying | null = null

  async function show(nowPlaying: NowPlaying): Promise<void> {
    const previous = shown
    // Android drops a notification's updates beyond a few a second.
    if (shallow(previous, nowPlaying)) return

    await PlaybackNotificationManager.show({
      title: nowPlaying.title,
      artist: nowPlaying.subtitle,
      state: nowPlaying.isPlaying ? 'playing' : 'paused',
      speed: nowPlaying.isPlaying ? 1 : 0,
      // Android decodes the image again whenever the key is present.
      ...(previous?.artworkUri !== nowPlaying.artworkUri && {
        artwork: getArtwork(nowPlaying.artworkUri),
      }),
    })
    shown = nowPlaying

    if (!previous && Platform.OS === 'ios') {
      for (const control of UNUSED_IOS_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, false)
      }
    }
  }

  async function hide(): Promise<void> {
    if (!shown) return
    shown = null
    await PlaybackNotificationManager.hide()
  }

  return { isShown: () => shown !== null, show, hide }
}

/** The library cannot clear the artwork, so a chat with no photo gets the bundled app artwork. */
function getArtwork(fileUri: string | null): PlaybackNotificationInfo['artwork'] {
  if (Platform.OS === 'android') return fileUri ?? { uri: 'default_artwork' }
  return fileUri?.replace('file://', '') ?? 'DefaultArtwork.png'
}
