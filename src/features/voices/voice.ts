import { z } from 'zod'

import { getBaseLanguage, getCanonicalLanguage } from '@/i18n/locale'

import { GENDERS, type VoiceOptions } from './voiceProfile'

export const voiceSchema = z.object({
  /** The engine's own identifier. */
  id: z.string(),
  /** Null if the engine has only a technical identifier for the voice. */
  displayName: z.string().nullable(),
  /** BCP-47 tag. */
  language: z.string(),
  gender: z.enum(GENDERS).nullable(),
  /** Voices of one family have the same quality and price. */
  family: z.string().nullable(),
})

export type Voice = z.infer<typeof voiceSchema>

/** The region to prefer when a tag names none. Otherwise it is the language's own code: `fr-FR`. */
const MAIN_REGIONS: Record<string, string> = { en: 'US', pt: 'BR', zh: 'CN', ar: 'SA', sv: 'SE' }

export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getCanonicalLanguage(firstTag) === getCanonicalLanguage(secondTag)
}

export function hasVoiceFor(voices: readonly Voice[], languageTag: string): boolean {
  return voices.some((voice) => isSameLanguage(voice.language, languageTag))
}

function getRegion(languageTag: string): string | undefined {
  return /-([A-Z]{2}|\d{3})(?:-|$)/.exec(languageTag)?.[1]
}

function getPreferredRegion(languageTag: string): string {
  const language = getBaseLanguage(languageTag)
  if (languageTag.startsWith('zh-Hant')) return 'TW'
  return getRegion(languageTag) ?? MAIN_REGIONS[language] ?? language.toUpperCase()
}

/**
 * Returns the voice for text in `language`: the profile's own if it speaks that language, and
 * otherwise the closest by gender, then region, then family. Ties go to the earlier of `voices`.
 */
export function selectVoice(
  voices: readonly Voice[],
  options: Pick<VoiceOptions, 'language' | 'voiceName' | 'gender'>,
  language: string
): Voice | null {
  const profileVoice = voices.find((voice) => voice.id === options.voiceName)
  if (profileVoice && isSameLanguage(profileVoice.language, language)) return profileVoice

  const gender = options.gender === 'neutral' ? profileVoice?.gender : options.gender
  const regionalTag = isSameLanguage(options.language, language) ? options.language : language
  const preferences = [
    (voice: Voice) => voice.gender === gender,
    (voice: Voice) => getRegion(voice.language) === getPreferredRegion(regionalTag),
    (voice: Voice) => getRegion(voice.language) === getPreferredRegion(getBaseLanguage(language)),
    (voice: Voice) => voice.family === profileVoice?.family,
  ]

  let candidates = voices.filter((voice) => isSameLanguage(voice.language, language))
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred)
  }
  return candidates[0] ?? null
}

/** Reads a provider's gender, which is in upper or mixed case and can be unspecified. */
export function parseGender(providerGender: string): Voice['gender'] {
  return GENDERS.find((gender) => gender === providerGender.toLowerCase()) ?? null
}
