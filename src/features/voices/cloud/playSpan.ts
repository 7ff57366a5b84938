import type { AudioClip, ClipPlayback } from '@/platform/audioPlayback'
import type { Clock } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'

import type { SoundListener } from '../sound'
import type { TimeSpan } from './findPhraseSpans'

const END_TIMEOUT_MS = 3 * SECOND_MS

/**
 * Plays part of a clip, and reports an error if the audio output never reaches its end.
 * Returns null if the output cannot start.
 */
export function playSpan(
  clock: Clock,
  clip: AudioClip,
  span: TimeSpan,
  volume: number,
  listener: Pick<SoundListener, 'onFinish' | 'onError'>
): ClipPlayback | null {
  let playback: ClipPlayback
  try {
    playback = clip.play({ ...span, volume, onEnded: handleEnd })
  } catch {
    return null
  }
  const durationMs = (span.endSec - span.startSec) * SECOND_MS
  const cancelWatchdog = clock.setTimer(handleTimeout, durationMs + END_TIMEOUT_MS)

  function handleEnd(): void {
    cancelWatchdog()
    listener.onFinish()
  }

  function handleTimeout(): void {
    playback.stop()
    listener.onError()
  }

  return {
    setVolume: playback.setVolume,
    stop() {
      cancelWatchdog()
      playback.stop()
    },
  }
}
