import type { Post } from '@/api/generated'

import {
  detectLanguage,
  PARAGRAPH_SCORE_MARGIN,
  POST_SCORE_MARGIN,
} from '../language/detectLanguage'
import { getSpokenWords } from '../language/spokenWords'
import { joinLines, parseLines } from '../text/lines'
import { getFullSourceRange, type MappedText } from '../text/mappedText'
import { countWords } from '../text/words'
import type { Segment, SpeechScript, TextRange } from '../types'
import { splitLineSpeech } from './lineSpeech'
import type { Pronouncer } from './pronunciations'

export interface ScriptOptions {
  includesSender: boolean
  /** Decides a text that is too short for detection. */
  expectedLanguage: string
  /** Turns detection off. */
  isLanguageFixed: boolean
  pronounce: Pronouncer
}

/** An opening such as `Breaking`, `The mayor:` or a hashtag is a label; the headline follows. */
const MIN_HEADLINE_WORD_COUNT = 2
const LABEL_END = /[:：]$/
const TAG_LINE = /^#\S+(?:\s+#\S+)*$/

const segmentTexts = new WeakMap<Segment, MappedText>()

/** A photo or a video without a caption has nothing to say; a voice message or a file does. */
export function hasSpeech(post: Post, lines: readonly MappedText[]): boolean {
  return lines.length > 0 || post.media === 'voice' || post.fileName !== null
}

function getFileTitle(fileName: string): string {
  return fileName.replace(/\.\w{1,5}$/, '')
}

/** Returns what is said between the sender and the text, such as `Photo`. */
function listAnnouncements(post: Post, languageTag: string): { text: string; language: string }[] {
  const { words, language } = getSpokenWords(languageTag)
  const [origin] = parseLines({ text: post.forwardedFrom ?? '', entities: [] })
  const texts: string[] = []
  if (origin) texts.push(words.forwardedFrom.replace('{{name}}', () => origin.text))
  if (post.media && post.media !== 'other') {
    const isNamed = post.fileName !== null && (post.media === 'file' || post.media === 'audio')
    texts.push(words[post.media] + (isNamed ? `: ${getFileTitle(post.fileName ?? '')}` : ''))
  }
  return texts.map((text) => ({ text, language }))
}

function countHeadlineSegments(post: Post, segments: readonly Segment[]): number {
  const headlineIndex = segments.findIndex(
    ({ text, range }) =>
      range !== null &&
      countWords(text) >= MIN_HEADLINE_WORD_COUNT &&
      !LABEL_END.test(text) &&
      !TAG_LINE.test(post.text.slice(Math.max(0, range.start - 1), range.end).trim())
  )
  return headlineIndex === -1 ? segments.length : headlineIndex + 1
}

/** `lines` are the lines of `post` that are to be spoken. */
export function buildScript(
  post: Post,
  lines: readonly MappedText[],
  { includesSender, expectedLanguage, isLanguageFixed, pronounce }: ScriptOptions
): SpeechScript {
  if (!hasSpeech(post, lines)) return { segments: [], headlineSegmentCount: 0 }

  function selectLanguage(text: string, expectedTag: string, scoreMargin: number): string {
    return isLanguageFixed ? expectedTag : detectLanguage(text, expectedTag, scoreMargin)
  }

  function buildSpokenOnlySegments(text: string, language: string): Segment[] {
    return parseLines({ text, entities: [] })
      .flatMap((line) => splitLineSpeech(line, language, pronounce))
      .map((sentence) => ({ text: sentence.text, language, range: null }))
  }

  function buildLineSegments(line: MappedText, language: string): Segment[] {
    return splitLineSpeech(line, language, pronounce).map((sentence) => {
      const segment = { text: sentence.text, language, range: getFullSourceRange(sentence) }
      segmentTexts.set(segment, sentence)
      return segment
    })
  }

  const postLanguage = selectLanguage(joinLines(lines), expectedLanguage, POST_SCORE_MARGIN)
  const selectLineLanguage = (text: string): string =>
    selectLanguage(text, postLanguage, PARAGRAPH_SCORE_MARGIN)

  const segments = [
    ...(includesSender
      ? buildSpokenOnlySegments(post.sender, selectLineLanguage(post.sender))
      : []),
    ...listAnnouncements(post, postLanguage).flatMap(({ text, language }) =>
      buildSpokenOnlySegments(text, language)
    ),
    ...lines.flatMap((line) =>
      buildLineSegments(line, lines.length > 1 ? selectLineLanguage(line.text) : postLanguage)
    ),
  ]
  return { segments, headlineSegmentCount: countHeadlineSegments(post, segments) }
}

/** Maps `wordRange` in the text of a segment from `buildScript` to its range in the post's text. */
export function findDisplayedRange(segment: Segment, wordRange: TextRange): TextRange | null {
  const start = Math.max(0, wordRange.start)
  const end = Math.min(segment.text.length, wordRange.end)
  const sentence = segmentTexts.get(segment)
  return sentence && start < end ? sentence.getSourceRange({ start, end }) : null
}
