import ListX from 'lucide-react-native/icons/list-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, IconButton } from '@/components'
import type { ChatQueue } from '@/features/playback/playOrder'
import { SPACING, useIsLargeText } from '@/theme'

import { SourceAvatar } from '../shared/SourceAvatar'
import { useQueueActions } from './useQueueActions'
import { useQueueSummary } from './useQueueSummary'

type ChatHeaderProps = { chatQueue: ChatQueue; waitingCount: number }

export function ChatHeader({ chatQueue, waitingCount }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const { skipBacklog } = useQueueActions()
  const { chatId, title } = chatQueue.source
  const summary = useQueueSummary(chatQueue.posts)
  const waitingText = waitingCount > 0 ? t('upNext.waiting', { count: waitingCount }) : null

  return (
    <View style={styles.header}>
      {!isLargeText && <SourceAvatar chatId={chatId} title={title} size={32} />}
      <View
        accessible
        role="heading"
        aria-label={[title, summary.spokenText, waitingText].filter(Boolean).join(', ')}
        style={styles.texts}
      >
        <AppText weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[summary.text, waitingText].filter(Boolean).join('\n')}
        </AppText>
      </View>
      <IconButton
        label={t('upNext.skipNamedChat', { name: title })}
        icon={ListX}
        iconSize={20}
        color="textSecondary"
        onPress={() => skipBacklog(chatId)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingTop: SPACING.md,
  },
  texts: { flex: 1 },
})
