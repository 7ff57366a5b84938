import type { AudioClip, ClipPlayback } from '@/platform/audioPlayback'
import type { Clock } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'

import type { SoundListener } from '../sound'
import type { TimeSpan } from './findPhraseSpans'

const END_TIMEOUT_MS = 3 * SECOND_MS

/** Plays part of a clip, and reports an error if the audio output never reaches its end. */
export function playSpan(
  clock: Clock,
  clip: AudioClip,
  span: TimeSpan,
  volume: number,
  listener: Pick<SoundListener, 'onFinish' | 'onError'>
): ClipPlayback {
  const durationMs = (span.endSec - span.startSec) * SECOND_MS
  const cancelWatchdog = clock.setTimer(() => {
    playback.stop()
    listener.onError()
  }, durationMs + END_TIMEOUT_MS)
  const playback = clip.play({
    ...span,
    volume,
    onEnded() {
      cancelWatchdog()
      listener.onFinish()
    },
  })

  return {
    setVolume: playback.setVolume,
    stop() {
      cancelWatchdog()
      playback.stop()
    },
  }
}
