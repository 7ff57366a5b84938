import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import { SECOND_MS } from '@/utils/duration'

import { estimateSpeechMs } from '../speechTiming'
import type { CloudEngineId, SpeechRequest } from '../types'
import { selectVoice, type Voice } from '../voice'
import type { VoiceOptions } from '../voiceProfile'
import type { SynthesisInput } from './speechEngine'
import { joinSentences, splitToByteLimit } from './splitText'

/** Google has rejected a sentence of about 320 bytes. */
export const MAX_PHRASE_BYTES = 300
/** Azure's free tier needs over 3 s of speech a request, with room left for skipping. */
const MIN_CHUNK_MS = 6 * SECOND_MS
/** At rate 1. A longer chunk takes longer to synthesise, and a skip wastes more of it. */
const MAX_CHUNK_MS = 16 * SECOND_MS

/** One synthesis request. */
export interface Chunk extends SynthesisInput {
  /** A digest of everything that determines the audio. */
  key: string
  engine: CloudEngineId
  phraseTexts: readonly string[]
  isEphemeral: boolean
}

/** A segment, or one part of a segment that is too long for a request. */
export interface Phrase {
  segmentIndex: number
  text: string
  chunk: Chunk
  indexInChunk: number
}

export type CloudOptions = VoiceOptions & { engine: CloudEngineId }

interface VoicedText {
  segmentIndex: number
  text: string
  voice: Voice
}

function sumSpeechMs(texts: readonly VoicedText[], rate: number): number {
  return texts.reduce((totalMs, { text }) => totalMs + estimateSpeechMs(text, rate), 0)
}

function groupTexts(texts: readonly VoicedText[], rate: number): VoicedText[][] {
  // The first segment is short, so speech starts soon. It is usually the sender, whose audio
  // then comes from the cache for every later post.
  const isolatesFirstText = sumSpeechMs(texts, rate) > MIN_CHUNK_MS
  const groups: VoicedText[][] = []

  for (const [index, text] of texts.entries()) {
    const group = groups.at(-1) ?? []
    const previous = group.at(-1)
    const canJoin =
      previous?.voice === text.voice &&
      previous.segmentIndex !== text.segmentIndex &&
      !(index === 1 && isolatesFirstText) &&
      sumSpeechMs(group, rate) < MIN_CHUNK_MS &&
      sumSpeechMs([...group, text], 1) <= MAX_CHUNK_MS
    if (canJoin) group.push(text)
    else groups.push([text])
  }
  return groups
}

/**
 * Returns a post's phrases in order, each with its chunk. A segment in a language that the engine
 * lacks has none. The result ignores `startIndex`, so a resumed post finds its cached chunks.
 */
export function planChunks(
  request: SpeechRequest,
  options: CloudOptions,
  voices: readonly Voice[]
): Phrase[] {
  const { engine, rate, pitch } = options
  const languages = new Set(request.segments.map(({ language }) => language))
  const voicesByLanguage = new Map(
    [...languages].map((language) => [language, selectVoice(voices, options, language)])
  )
  const texts = request.segments.flatMap((segment, segmentIndex) => {
    const voice = voicesByLanguage.get(segment.language)
    const parts = splitToByteLimit(segment.text, MAX_PHRASE_BYTES)
    return voice ? parts.map((text) => ({ segmentIndex, text, voice })) : []
  })

  return groupTexts(texts, rate).flatMap((group) => {
    const phraseTexts = group.map(({ text }) => text)
    const { voice } = group[0]!
    const identity = JSON.stringify([engine, voice.id, rate, pitch, phraseTexts])
    const chunk: Chunk = {
      key: bytesToHex(sha256(new TextEncoder().encode(identity))),
      engine,
      text: joinSentences(phraseTexts),
      phraseTexts,
      voice,
      rate,
      pitch,
      isEphemeral: request.isEphemeral ?? false,
    }
    return group.map(({ segmentIndex, text }, indexInChunk) => ({
      segmentIndex,
      text,
      chunk,
      indexInChunk,
    }))
  })
}
