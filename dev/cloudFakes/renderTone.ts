import { CHARACTERS_PER_SECOND } from '../platform/pacedSpeech'
import type { Synthesis } from './types'

const HEADER_BYTES = 44
const AMPLITUDE = 3000
const SAMPLES_PER_CYCLE = 32
/** Real voices surround their speech with silence, and pause between sentences. */
const LEADING_SILENCE_SEC = 0.15
const SENTENCE_SILENCE_SEC = 0.5
const TRAILING_SILENCE_SEC = 0.8

function createWav(sampleCount: number, sampleRate: number): Buffer {
  const wav = Buffer.alloc(HEADER_BYTES + sampleCount * 2)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // Format chunk size
  wav.writeUInt16LE(1, 20) // PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(sampleRate, 24)
  wav.writeUInt32LE(sampleRate * 2, 28) // Bytes a second
  wav.writeUInt16LE(2, 32) // Bytes a frame
  wav.writeUInt16LE(16, 34) // Bits a sample
  wav.write('data', 36)
  wav.writeUInt32LE(sampleCount * 2, 40)
  return wav
}

/** Returns 16-bit mono WAV with a tone for each line of the text, as long as speaking it takes. */
export function renderTone({ text, rate }: Synthesis, sampleRate: number): Uint8Array {
  const toSampleCount = (durationSec: number): number =>
    Math.round((durationSec / rate) * sampleRate)
  let offset = toSampleCount(LEADING_SILENCE_SEC - SENTENCE_SILENCE_SEC)
  const tones = text.split('\n').map((line) => {
    const start = offset + toSampleCount(SENTENCE_SILENCE_SEC)
    offset = start + toSampleCount(line.length / CHARACTERS_PER_SECOND)
    return { start, end: offset }
  })

  const wav = createWav(offset + toSampleCount(TRAILING_SILENCE_SEC), sampleRate)
  for (const { start, end } of tones) {
    for (let index = start; index < end; index++) {
      const phase = (2 * Math.PI * (index + 0.5)) / SAMPLES_PER_CYCLE
      wav.writeInt16LE(Math.round(AMPLITUDE * Math.sin(phase)), HEADER_BYTES + index * 2)
    }
  }
  return wav
}
