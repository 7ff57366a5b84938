import { FlashList, type FlashListRef } from '@shopify/flash-list'
import Eye from 'lucide-react-native/icons/eye'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import TextAlignStart from 'lucide-react-native/icons/text-align-start'
import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Post } from '@/api/generated'
import { Chip } from '@/components'
import { isSamePost } from '@/features/playback/position'
import { isHeadline } from '@/features/playback/types'
import type { Segment } from '@/features/speech/types'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { useAccountServices } from '@/services/ServicesContext'
import { FLOATING_SHADOW, SPACING, useIsLargeText } from '@/theme'

import { CollapsibleChip } from './CollapsibleChip'
import { PostAttachments } from './PostAttachments'
import { PostParagraph } from './PostParagraph'
import { SponsoredSlot } from './SponsoredSlot'
import { buildTextBlocks, maskSpoilers, type TextBlock } from './textBlocks'
import { TextFades } from './TextFades'
import { usePlayerState } from './usePlayerState'
import { useSpeechFollowing } from './useSpeechFollowing'

/** Lets the end of the text scroll clear of the floating button. */
const END_PADDING = 64
/** The text scrolls at the pace of speech, so little of it needs to be ready off screen. */
const DRAW_DISTANCE = 120
const FIXED_CONTENT_POSITION = { disabled: true }

type PostTextProps = { post: Post; segments: readonly Segment[] }

/** Give it the post's key, so that the next post starts at the top and follows the speech. */
export const PostText = memo(function PostText({ post, segments }: PostTextProps): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const { player, posts } = useAccountServices()
  const isHeadlineOnly = usePlayerState(isHeadline)
  const isLastOfChat = useScreenStore(posts.state, ({ queues }) =>
    isSamePost(queues.get(post.chatId)?.at(-1) ?? null, post)
  )
  const [showsSpoilers, setShowsSpoilers] = useState(false)
  const [viewportY, setViewportY] = useState(0)
  const text = useMemo(
    () => (showsSpoilers ? post.text : maskSpoilers(post)),
    [post, showsSpoilers]
  )
  const blocks = useMemo(() => buildTextBlocks(post.text, segments), [post.text, segments])
  const viewportRef = useRef<View>(null)
  const listRef = useRef<FlashListRef<TextBlock>>(null)
  const { isFollowing, isScrolled, resume, listProps } = useSpeechFollowing(listRef, blocks)

  const playFromSegment = useCallback(
    (segmentIndex: number) => {
      resume()
      player.playFromSegment(segmentIndex)
    },
    [player, resume]
  )

  const footer = (
    <View style={styles.footer}>
      {text !== post.text && (
        <Chip
          label={t('player.showSpoilers')}
          icon={Eye}
          onPress={() => setShowsSpoilers(true)}
          style={styles.spoilerButton}
        />
      )}
      {isLastOfChat && <SponsoredSlot chatId={post.chatId} viewportRef={viewportRef} />}
    </View>
  )

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => setViewportY(nativeEvent.layout.y)}
      style={styles.viewport}
    >
      <FlashList
        {...listProps}
        ref={listRef}
        testID="post-text"
        tabIndex={0}
        data={blocks}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(block) => String(block.start)}
        renderItem={({ item }) => (
          <PostParagraph text={text} block={item} onSelectSegment={playFromSegment} />
        )}
        ListHeaderComponent={<PostAttachments post={post} />}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
        showsVerticalScrollIndicator={false}
      />
      <TextFades viewportY={viewportY} isScrolled={isScrolled} />
      <View style={[styles.overlay, isLargeText && styles.cornerOverlay]}>
        {!isFollowing && (
          <CollapsibleChip
            isCollapsed={isLargeText || isHeadlineOnly}
            label={t('player.follow')}
            icon={LocateFixed}
            onPress={resume}
            style={styles.floatingButton}
          />
        )}
        {isHeadlineOnly && (
          <CollapsibleChip
            isCollapsed={isLargeText}
            label={t('player.playFullPost')}
            icon={TextAlignStart}
            onPress={player.playFullPost}
            style={styles.floatingButton}
          />
        )}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  footer: { gap: SPACING.md, paddingBottom: END_PADDING, paddingHorizontal: SPACING.xl },
  spoilerButton: { alignSelf: 'flex-start' },
  overlay: {
    bottom: SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    left: SPACING.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.lg,
  },
  cornerOverlay: { justifyContent: 'flex-end' },
  floatingButton: { boxShadow: FLOATING_SHADOW, flexShrink: 1 },
})
