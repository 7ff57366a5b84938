import fc from 'fast-check'

import { buildSpeechRequest } from '../../../../test/createVoiceHarness'
import { DEFAULT_CLOUD_VOICES } from './defaultVoices'
import { MAX_PHRASE_BYTES, planChunks, type CloudOptions } from './planChunks'

const OPTIONS: CloudOptions = {
  engine: 'cloudA',
  language: 'en-US',
  voiceName: '',
  gender: 'female',
  rate: 1,
  pitch: 0,
}

function listChunks(texts: string[], changes: Partial<CloudOptions> = {}) {
  const options = { ...OPTIONS, ...changes }
  const phrases = planChunks(buildSpeechRequest(texts), options, DEFAULT_CLOUD_VOICES.cloudA)
  return [...new Set(phrases.map(({ chunk }) => chunk))]
}

test('a short post is one request, with a sentence end after the sender', () => {
  expect(listChunks(['Maya', 'Agreed']).map(({ text }) => text)).toEqual(['Maya.\nAgreed'])
})

test('a longer post starts with a short chunk and packs its short sentences', () => {
  const chunks = listChunks([
    'Maya.',
    ...Array<string>(4).fill('A sentence of fifty characters takes three seconds.'),
  ])
  expect(chunks.map(({ phraseTexts }) => phraseTexts.length)).toEqual([1, 2, 2])
})

test('a long sentence is split at a clause', () => {
  const clause = 'word '.repeat(40).trim()
  expect(listChunks([`${clause}, ${clause}.`]).map(({ text }) => text)).toEqual([
    `${clause},`,
    `${clause}.`,
  ])
})

test.each([{ rate: 1.5 }, { pitch: 1 }, { gender: 'male' }] as const)(
  'the cache key changes with %j',
  (changes) => {
    expect(listChunks(['Hello.'], changes)[0]?.key).not.toBe(listChunks(['Hello.'])[0]?.key)
  }
)

test('phrases keep every letter, whole, within the byte limit', () => {
  const unit = fc.constantFrom('a', 'я', '한', '𠮷', 'e\u0301', ' ', ', ', '，')
  const text = fc
    .string({ unit, minLength: 1, maxLength: 1500, size: 'max' })
    .map((rest) => `a${rest}`)
  const keepLetters = (texts: readonly string[]) => texts.join('').replace(/[ ,，]/g, '')

  fc.assert(
    fc.property(fc.array(text, { maxLength: 3 }), (texts) => {
      const phrases = listChunks(texts).flatMap(({ phraseTexts }) => phraseTexts)
      expect(keepLetters(phrases)).toBe(keepLetters(texts))
      for (const phrase of phrases) {
        expect(Buffer.byteLength(phrase)).toBeLessThanOrEqual(MAX_PHRASE_BYTES)
        expect(phrase).not.toMatch(/^\p{M}|\p{Surrogate}/u)
      }
    }),
    { seed: 5, numRuns: 40 }
  )
})
