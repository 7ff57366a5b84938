import type { Utterance } from '@/platform/deviceSpeech'
import type { Platform } from '@/platform/platform'
import { SECOND_MS } from '@/utils/duration'

import type { Sound, SoundListener } from '../sound'
import { estimateSpeechMs } from '../speechTiming'

/** Android's engine can take several seconds to load a voice. */
const START_TIMEOUT_MS = 10 * SECOND_MS
/** Digits and abbreviations take several times longer to speak than their length suggests. */
const DURATION_SAFETY_FACTOR = 4

/** Speaks on the device, and reports an error if the engine stops calling back. */
export function speakUtterance(
  { clock, deviceSpeech }: Pick<Platform, 'clock' | 'deviceSpeech'>,
  utterance: Utterance,
  listener: SoundListener
): Sound {
  const finishTimeoutMs =
    START_TIMEOUT_MS + DURATION_SAFETY_FACTOR * estimateSpeechMs(utterance.text, utterance.rate)
  let cancelWatchdog = clock.setTimer(handleTimeout, START_TIMEOUT_MS)
  let hasStarted = false
  let hasEnded = false

  function markEnded(): void {
    hasEnded = true
    cancelWatchdog()
  }

  function stop(): void {
    if (hasEnded) return
    markEnded()
    deviceSpeech.stop()
  }

  function handleTimeout(): void {
    stop()
    listener.onError()
  }

  /** Any callback shows that the engine is speaking, even if it omitted the start event. */
  function handleProgress(): void {
    if (hasEnded) return
    cancelWatchdog()
    cancelWatchdog = clock.setTimer(handleTimeout, finishTimeoutMs)
    if (hasStarted) return
    hasStarted = true
    listener.onStart()
  }

  deviceSpeech.speak(utterance, {
    onStart: handleProgress,
    onWord(startOffset, endOffset) {
      handleProgress()
      if (!hasEnded) listener.onWord(startOffset, endOffset)
    },
    onFinish() {
      handleProgress()
      if (hasEnded) return
      markEnded()
      listener.onFinish()
    },
    onError() {
      if (hasEnded) return
      markEnded()
      listener.onError()
    },
  })

  return { stop }
}
