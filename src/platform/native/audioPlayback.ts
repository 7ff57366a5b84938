import { AudioBuffer, decodeAudioData } from 'react-native-audio-api'

import type { AudioPlayback, ClipPlayback, PlayOptions } from '../audioPlayback'
import { SAMPLE_RATE_HZ, type AudioOutput } from './audioOutput'

export function createAudioPlayback(output: AudioOutput): AudioPlayback {
  // The decoder reads its input on another thread and holds no reference to it.
  const buffersInUse = new Set<ArrayBuffer>()

  async function decodeSamples(bytes: Uint8Array): Promise<Float32Array> {
    // The decoder reads the whole ArrayBuffer, of which `bytes` can be a part.
    const { buffer } = bytes.slice()
    buffersInUse.add(buffer)
    try {
      return (await decodeAudioData(buffer, SAMPLE_RATE_HZ)).getChannelData(0)
    } finally {
      buffersInUse.delete(buffer)
    }
  }

  function play(samples: Float32Array, options: PlayOptions): ClipPlayback {
    const context = output.getContext()
    if (!context) throw new Error('AudioClip.play requires an active media session')

    const gainNode = context.createGain()
    gainNode.gain.value = options.volume
    gainNode.connect(context.destination)
    const sourceNode = context.createBufferSource()
    sourceNode.buffer = copyRange(samples, options)
    sourceNode.connect(gainNode)

    function release(): void {
      sourceNode.onEnded = null
      gainNode.disconnect()
    }

    sourceNode.onEnded = () => {
      release()
      options.onEnded()
    }
    sourceNode.start()

    return {
      setVolume(volume) {
        gainNode.gain.value = volume
      },
      stop() {
        sourceNode.stop()
        release()
      },
    }
  }

  return {
    async decode(bytes) {
      const samples = await decodeSamples(bytes)
      return { sampleRate: SAMPLE_RATE_HZ, samples, play: (options) => play(samples, options) }
    },
  }
}

/**
 * `start(when, offset, duration)` cannot play a range: the library stops the node at
 * `when + duration` on the context's clock, however late the node started.
 */
function copyRange(samples: Float32Array, { startSec, endSec }: PlayOptions): AudioBuffer {
  const range = samples.subarray(
    Math.round(startSec * SAMPLE_RATE_HZ),
    Math.round(endSec * SAMPLE_RATE_HZ)
  )
  const buffer = new AudioBuffer({ length: Math.max(1, range.length), sampleRate: SAMPLE_RATE_HZ })
  buffer.getChannelData(0).set(range)
  return buffer
}
