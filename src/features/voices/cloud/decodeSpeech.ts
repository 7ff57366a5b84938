import type { AudioClip, AudioPlayback } from '@/platform/audioPlayback'

import { CloudError } from './CloudError'
import { findPhraseSpans, type TimeSpan } from './findPhraseSpans'

export interface SpeechAudio {
  clip: AudioClip
  /** One for each phrase. */
  spans: readonly TimeSpan[]
}

/** Rejects unless `bytes` is audible: Azure answers text that it cannot speak with an empty 200. */
export async function decodeSpeech(
  audioPlayback: AudioPlayback,
  bytes: Uint8Array,
  phraseTexts: readonly string[]
): Promise<SpeechAudio> {
  const clip = await audioPlayback.decode(bytes).catch(() => null)
  const spans = clip ? findPhraseSpans(clip, phraseTexts) : []
  if (!clip || spans.length === 0) throw new CloudError('textRejected')
  return { clip, spans }
}
