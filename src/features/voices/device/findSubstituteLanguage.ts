import { findMainScript, HAN_AND_KANA, isWrittenIn } from '@/features/speech/language/scripts'
import { getBaseLanguage } from '@/i18n/locale'

import { hasVoiceFor, type Voice } from '../voice'

/** Returns a language that one of `voices` speaks and that uses the script of `text`, if any. */
export function findSubstituteLanguage(
  text: string,
  voices: readonly Voice[],
  profileLanguage: string
): string | undefined {
  const script = findMainScript(text)?.script
  // Chinese and Japanese read the same characters as different words.
  if (script === HAN_AND_KANA) return undefined
  return [profileLanguage, ...(script?.languages ?? []), 'en'].find(
    (language) =>
      (!script || isWrittenIn(getBaseLanguage(language), script)) && hasVoiceFor(voices, language)
  )
}
