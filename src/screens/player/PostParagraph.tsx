import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'

import { AppText } from '@/components'
import { shortenLinks } from '@/features/speech/text/links'
import type { TextRange } from '@/features/speech/types'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { useAccountServices } from '@/services/ServicesContext'
import { createThemedStyles, SPACING } from '@/theme'

import { findDisplayedSegmentIndex, type TextBlock } from './textBlocks'
import { usePlayerState } from './usePlayerState'

/** The post size is large already; past this scale a long word would not fit a narrow phone. */
const MAX_FONT_SCALE = 1.5

function sliceText(text: string, start: number, end: number): string {
  return shortenLinks(text.slice(start, end))
}

type SpokenSentenceProps = { text: string; span: TextRange }

/** The only subscriber to the spoken word, so that a word renders nothing else again. */
function SpokenSentence({ text, span }: SpokenSentenceProps): ReactElement {
  const styles = useStyles()
  const word = useScreenStore(useAccountServices().player.word, (state) => state.range)
  const clampToSpan = (offset = 0): number => Math.min(span.end, Math.max(span.start, offset))
  const wordStart = clampToSpan(word?.start)
  const wordEnd = clampToSpan(word?.end)

  return (
    <Text testID="spoken-sentence" style={styles.spokenSentence}>
      {sliceText(text, span.start, wordStart)}
      {wordStart < wordEnd && (
        <Text testID="spoken-word" style={styles.spokenWord}>
          {sliceText(text, wordStart, wordEnd)}
        </Text>
      )}
      {sliceText(text, wordEnd, span.end)}
    </Text>
  )
}

type PostParagraphProps = {
  /** The text of the whole post. */
  text: string
  block: TextBlock
  onSelectSegment(segmentIndex: number): void
}

export const PostParagraph = memo(function PostParagraph({
  text,
  block,
  onSelectSegment,
}: PostParagraphProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const spokenSpan = usePlayerState(({ segments, segmentIndex }) => {
    const displayedIndex = findDisplayedSegmentIndex(segments, segmentIndex)
    return block.spans.find((span) => span.segmentIndex === displayedIndex)
  })
  const firstSegmentIndex =
    block.spans.find((span) => span.segmentIndex !== null)?.segmentIndex ?? null
  const playLabel = t('player.playFromHere')

  return (
    <AppText
      accessible
      variant="post"
      color="textDimmed"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityActions={
        firstSegmentIndex === null ? [] : [{ name: playLabel, label: playLabel }]
      }
      onAccessibilityAction={() => firstSegmentIndex !== null && onSelectSegment(firstSegmentIndex)}
      style={styles.paragraph}
    >
      {block.spans.map((span) => {
        const { start, end, segmentIndex } = span
        if (segmentIndex === null) return sliceText(text, start, end)
        return (
          // Without a role, React Native presents each pressable sentence as a link.
          <Text key={start} role="none" onPress={() => onSelectSegment(segmentIndex)}>
            {span === spokenSpan ? (
              <SpokenSentence text={text} span={span} />
            ) : (
              sliceText(text, start, end)
            )}
          </Text>
        )
      })}
    </AppText>
  )
})

const useStyles = createThemedStyles((colors) => ({
  paragraph: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.xl },
  spokenSentence: { color: colors.text },
  spokenWord: { backgroundColor: colors.highlight, borderRadius: 6 },
}))
