import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Post } from '@/api/generated'
import { AppText } from '@/components'
import { getChatTitle } from '@/features/playback/chatTitle'
import { findPostOutsideChat } from '@/features/playback/playOrder'
import { SourceAvatar } from '@/screens/shared/SourceAvatar'
import { useAccountServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

import { MAX_CONTROL_FONT_SCALE } from './layout'
import { QueueButton } from './QueueButton'
import { usePlayerState } from './usePlayerState'
import { useChatPosition, useQueue } from './useQueue'

type ChatHeaderProps = { post: Post }

export function ChatHeader({ post }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { sources } = useAccountServices()
  const isLargeText = useIsLargeText()
  const isReplay = usePlayerState((state) => state.isReplay)
  const { postIndex, postCount } = useChatPosition()
  const nextChatPost = findPostOutsideChat(useQueue(), post.chatId)
  const title = getChatTitle(sources, post)

  function getSubtitle(): string {
    if (isReplay) return t('player.replay')
    const position = { number: postIndex + 1, total: postCount }
    return nextChatPost
      ? t('player.positionAndNext', { ...position, chat: getChatTitle(sources, nextChatPost) })
      : t('player.position', position)
  }

  return (
    <View style={styles.header}>
      {!isLargeText && <SourceAvatar chatId={post.chatId} title={title} size={48} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {getSubtitle()}
        </AppText>
      </View>
      <QueueButton />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  titles: { flex: 1 },
})
