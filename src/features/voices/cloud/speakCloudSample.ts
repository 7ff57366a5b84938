import type { ClipPlayback } from '@/platform/audioPlayback'
import type { Platform } from '@/platform/platform'

import type { Sound, SoundListener } from '../sound'
import type { CloudEngineId } from '../types'
import { toCloudError, type CloudSoundFailure } from './CloudError'
import type { CloudClient } from './createCloudClient'
import { decodeSpeech } from './decodeSpeech'
import { playSpan } from './playSpan'
import type { SynthesisInput } from './speechEngine'

/** Bypasses the cache and the circuit breaker, so that a sample shows the provider's state now. */
export function speakCloudSample(
  { platform, cloudClient }: { platform: Platform; cloudClient: CloudClient },
  engine: CloudEngineId,
  input: SynthesisInput,
  listener: SoundListener<CloudSoundFailure>
): Sound {
  const controller = new AbortController()
  let playback: ClipPlayback | null = null

  async function synthesizeAndPlay(): Promise<void> {
    const bytes = await cloudClient.synthesize(engine, input, controller.signal)
    const { clip, spans } = await decodeSpeech(platform.audioPlayback, bytes, [input.text])
    if (controller.signal.aborted) return
    playback = playSpan(platform.clock, clip, spans[0]!, 1, {
      onFinish: listener.onFinish,
      onError: () => listener.onError('playbackFailed'),
    })
    if (playback) listener.onStart()
    else listener.onError('playbackFailed')
  }

  synthesizeAndPlay().catch((error) => {
    if (!controller.signal.aborted) listener.onError(toCloudError(error).failure)
  })

  return {
    stop() {
      controller.abort()
      playback?.stop()
    },
  }
}
