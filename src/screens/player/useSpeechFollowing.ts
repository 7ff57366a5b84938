import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useContext, useEffect, useRef, useState, type RefObject } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { ScreenFocusContext } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

import { findDisplayedSegmentIndex, type TextBlock } from './textBlocks'

/** Shares of the viewport's height: where the speech is placed, and how low it may sink. */
const FOLLOW_LINE_SHARE = 0.3
const LOWEST_WORD_SHARE = 0.7
const SCROLL_TOLERANCE = 8

type List = FlashListRef<TextBlock>

export interface SpeechFollowing {
  isFollowing: boolean
  /** The start of the text is out of view. */
  isScrolled: boolean
  resume(): void
  listProps: {
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
    onScrollBeginDrag(): void
    onContentSizeChange(): void
    onLayout(): void
  }
}

/** Nested `Text` reports no layout, so the position is interpolated within the block. */
function estimateTextY(list: List, blocks: readonly TextBlock[], textOffset: number): number {
  const blockIndex = blocks.findIndex(({ end }) => textOffset < end)
  const block = blocks[blockIndex]
  const layout = block && list.getLayout(blockIndex)
  if (!block || !layout) return 0
  const share = Math.max(0, textOffset - block.start) / (block.end - block.start)
  return list.getFirstItemOffset() + layout.y + share * layout.height
}

/** Keeps the speech in view until the user scrolls. */
export function useSpeechFollowing(
  listRef: RefObject<List | null>,
  blocks: readonly TextBlock[]
): SpeechFollowing {
  const { player } = useAccountServices()
  const isFocused = useContext(ScreenFocusContext)
  const isMotionReduced = useReducedMotion()
  const [isFollowing, setIsFollowing] = useState(true)
  const [isScrolled, setIsScrolled] = useState(false)
  const scrollRef = useRef({ offset: 0, targetOffset: 0 })

  const followSpeech = useCallback(() => {
    const list = listRef.current
    if (!list || !isFocused || !isFollowing || blocks.length === 0) return
    const { segments, segmentIndex } = player.state.getState()
    const sentence = segments[findDisplayedSegmentIndex(segments, segmentIndex)]?.range
    const word = player.word.getState().range
    const viewportHeight = list.getWindowSize().height
    const textY = estimateTextY(list, blocks, (word ?? sentence)?.start ?? 0)
    const viewportY = textY - scrollRef.current.targetOffset
    if (word && viewportY >= 0 && viewportY <= viewportHeight * LOWEST_WORD_SHARE) return

    const offset = Math.max(0, textY - viewportHeight * FOLLOW_LINE_SHARE)
    scrollRef.current.targetOffset = offset
    list.scrollToOffset({ offset, animated: !isMotionReduced })
  }, [blocks, isFocused, isFollowing, isMotionReduced, listRef, player])

  useEffect(() => {
    followSpeech()
    const unsubscribeWord = player.word.subscribe(({ range }) => range && followSpeech())
    const unsubscribeState = player.state.subscribe((current, previous) => {
      if (current.segmentIndex !== previous.segmentIndex) followSpeech()
    })
    return () => {
      unsubscribeWord()
      unsubscribeState()
    }
  }, [followSpeech, player])

  /** A screen reader or a mouse scrolls with no drag; it shows as movement away from the target. */
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const maxOffset = Math.max(0, contentSize.height - layoutMeasurement.height)
    const targetOffset = Math.min(maxOffset, scrollRef.current.targetOffset)
    const previousDistance = Math.abs(scrollRef.current.offset - targetOffset)
    scrollRef.current.offset = contentOffset.y
    setIsScrolled(contentOffset.y > SCROLL_TOLERANCE)
    if (Math.abs(contentOffset.y - targetOffset) > previousDistance + SCROLL_TOLERANCE) {
      setIsFollowing(false)
    }
  }

  const resume = useCallback(() => {
    scrollRef.current.targetOffset = scrollRef.current.offset
    setIsFollowing(true)
  }, [])

  return {
    isFollowing,
    isScrolled,
    resume,
    listProps: {
      onScroll: handleScroll,
      onScrollBeginDrag: () => setIsFollowing(false),
      onContentSizeChange: followSpeech,
      onLayout: followSpeech,
    },
  }
}
