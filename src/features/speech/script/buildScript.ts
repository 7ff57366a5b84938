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
  /** Decides a text that is too short for detection. */
  expectedLanguage: string
  /** Turns detection off. */
  isLanguageFixed: boolean
  pronounce: Pronouncer
}

/** Builds a post's script, and keeps the work done for its lines. */
export interface ScriptDraft {
  /** Converts further lines of about `maxTextLength` characters. Returns true if none remains. */
  prepareLines(maxTextLength: number): boolean
  buildScript(includesSender: boolean): SpeechScript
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
export function createScriptDraft(
  post: Post,
  lines: readonly MappedText[],
  { expectedLanguage, isLanguageFixed, pronounce }: ScriptOptions
): ScriptDraft {
  const postLanguage = selectLanguage(joinLines(lines), expectedLanguage, POST_SCORE_MARGIN)
  const lineSegments: Segment[][] = []

  function selectLanguage(text: string, expectedTag: string, scoreMargin: number): string {
    return isLanguageFixed ? expectedTag : detectLanguage(text, expectedTag, scoreMargin)
  }

  function selectLineLanguage(text: string): string {
    return selectLanguage(text, postLanguage, PARAGRAPH_SCORE_MARGIN)
  }

  function buildSpokenOnlySegments(text: string, language: string): Segment[] {
    return parseLines({ text, entities: [] })
      .flatMap((line) => splitLineSpeech(line, language, pronounce))
      .map((sentence) => ({ text: sentence.text, language, range: null }))
  }

  function buildLineSegments(line: MappedText): Segment[] {
    const language = lines.length > 1 ? selectLineLanguage(line.text) : postLanguage
    return splitLineSpeech(line, language, pronounce).map((sentence) => {
      const segment = { text: sentence.text, language, range: getFullSourceRange(sentence) }
      segmentTexts.set(segment, sentence)
      return segment
    })
  }

  function prepareLines(maxTextLength: number): boolean {
    let textLength = 0
    for (const line of lines.slice(lineSegments.length)) {
      if (textLength >= maxTextLength) return false
      lineSegments.push(buildLineSegments(line))
      textLength += line.text.length
    }
    return true
  }

  function buildScript(includesSender: boolean): SpeechScript {
    if (!hasSpeech(post, lines)) return { segments: [], headlineSegmentCount: 0 }
    prepareLines(Infinity)
    const segments = [
      ...(includesSender
        ? buildSpokenOnlySegments(post.sender, selectLineLanguage(post.sender))
        : []),
      ...listAnnouncements(post, postLanguage).flatMap(({ text, language }) =>
        buildSpokenOnlySegments(text, language)
      ),
      ...lineSegments.flat(),
    ]
    return { segments, headlineSegmentCount: countHeadlineSegments(post, segments) }
  }

  return { prepareLines, buildScript }
}

/** Maps `wordRange` in the text of a segment from `buildScript` to its range in the post's text. */
export function findDisplayedRange(segment: Segment, wordRange: TextRange): TextRange | null {
  const start = Math.max(0, wordRange.start)
  const end = Math.min(segment.text.length, wordRange.end)
  const sentence = segmentTexts.get(segment)
  return sentence && start < end ? sentence.getSourceRange({ start, end }) : null
}
