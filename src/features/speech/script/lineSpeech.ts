import { getSpokenWords } from '../language/spokenWords'
import { lowerEmphaticCapitals } from '../text/capitals'
import { splitLongSentence } from '../text/clauses'
import { replaceMatches, type MappedText } from '../text/mappedText'
import { isSpeakable, PLACEHOLDER, PLACEHOLDERS } from '../text/placeholders'
import { splitSentences } from '../text/sentences'
import type { Pronouncer } from './pronunciations'

/** The sign of a hashtag or a mention; not the one in `C#`, `#1` or an e-mail address. */
const TAG_SIGN = new RegExp(String.raw`(?<![\w&.+-])(?:#(?=\d*[\p{L}_])|@(?=[A-Za-z]))`, 'gu')
const UNDERSCORES = /_+/g
const BULLET = /^(?:[•‣⁃·∙] ?|[*>] )/g

export function expandPlaceholders(sentence: MappedText, language: string): MappedText {
  const { words } = getSpokenWords(language)
  const expansions: Record<string, string> = {
    [PLACEHOLDERS.link]: words.link,
    [PLACEHOLDERS.codeBlock]: words.codeBlock,
    [PLACEHOLDERS.spoiler]: words.spoiler,
  }
  return replaceMatches(sentence, PLACEHOLDER, ({ 0: placeholder, index, input }) => {
    const getPadding = (offset: number): string => (isSpeakable(input.charAt(offset)) ? ' ' : '')
    return `${getPadding(index - 1)}${expansions[placeholder]}${getPadding(index + 1)}`
  })
}

/** Turns one cleaned line into the texts that an engine receives, one a sentence. */
export function splitLineSpeech(
  line: MappedText,
  language: string,
  pronounce: Pronouncer
): MappedText[] {
  const text = replaceMatches(replaceMatches(pronounce(line), TAG_SIGN, ''), UNDERSCORES, ' ')
  return splitSentences(text, language)
    .map((sentence) => lowerEmphaticCapitals(replaceMatches(sentence, BULLET, '')))
    .flatMap((sentence) => splitLongSentence(expandPlaceholders(sentence, language)))
    .filter((sentence) => isSpeakable(sentence.text))
}
