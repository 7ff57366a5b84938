import type { AudioClip, AudioPlayback } from '@/platform/audioPlayback'
import type { Clock } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'

const WAV_HEADER_BYTES = 44

export interface TimedAudioPlayback extends AudioPlayback {
  /** Every clip started so far. `volume` follows `setVolume`. */
  playbacks: { durationSec: number; volume: number; isPlaying: boolean }[]
  isPlaying(): boolean
}

/** Plays 16-bit mono WAV, as the cloud fakes return it, with no sound and on the given clock. */
export function createTimedAudioPlayback(clock: Clock): TimedAudioPlayback {
  const playbacks: TimedAudioPlayback['playbacks'] = []

  const play: AudioClip['play'] = ({ startSec, endSec, volume, onEnded }) => {
    const playback = { durationSec: endSec - startSec, volume, isPlaying: true }
    playbacks.push(playback)
    const cancelTimer = clock.setTimer(() => {
      playback.isPlaying = false
      onEnded()
    }, playback.durationSec * SECOND_MS)
    return {
      setVolume(newVolume) {
        playback.volume = newVolume
      },
      stop() {
        playback.isPlaying = false
        cancelTimer()
      },
    }
  }

  return {
    playbacks,
    isPlaying: () => playbacks.some(({ isPlaying }) => isPlaying),
    decode(bytes) {
      const signature = String.fromCharCode(...bytes.subarray(0, 4))
      if (signature !== 'RIFF' || bytes.length <= WAV_HEADER_BYTES) {
        return Promise.reject(new Error('bytes is not a WAV file with samples'))
      }
      const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
      const samples = new Float32Array((bytes.length - WAV_HEADER_BYTES) >> 1)
      for (let index = 0; index < samples.length; index++) {
        samples[index] = view.getInt16(WAV_HEADER_BYTES + index * 2, true) / 0x8000
      }
      return Promise.resolve({ sampleRate: view.getUint32(24, true), samples, play })
    },
  }
}
