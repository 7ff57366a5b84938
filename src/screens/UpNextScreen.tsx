import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Funnel from 'lucide-react-native/icons/funnel'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Post } from '@/api/generated'
import {
  AppText,
  Banner,
  Card,
  CardItem,
  IconButton,
  LIST_CONTENT_STYLE,
  MenuSheet,
  Row,
  Screen,
} from '@/components'
import { listPlayOrder } from '@/features/playback/playOrder'
import { getPostPreview } from '@/features/speech/script/postPreview'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

import { useQueue } from './player/useQueue'
import { useScreenStore } from './shared/useScreenStore'
import { ChatHeader } from './upNext/ChatHeader'
import { EmptyQueue } from './upNext/EmptyQueue'
import { listQueueItems, type QueueItem } from './upNext/listItems'
import { QueuedPostRow } from './upNext/QueuedPostRow'
import { useQueueActions } from './upNext/useQueueActions'
import { useQueueSummary } from './upNext/useQueueSummary'

export function UpNextScreen(): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const { formatNumber } = useFormatter()
  const { connection, posts, sync } = useAccountServices()
  const { listPostActions } = useQueueActions()
  const queue = useQueue()
  const excludedCount = useScreenStore(posts.state, (state) => state.excludedCount)
  const waitingCounts = useScreenStore(sync.state, (state) => state.waitingCounts)
  const isOffline = useScreenStore(connection.state, (state) => state.status === 'offline')
  const [expandedChatIds, setExpandedChatIds] = useState<readonly number[]>([])
  const [menuPost, setMenuPost] = useState<Post | null>(null)

  const playOrder = useMemo(() => listPlayOrder(queue), [queue])
  const items = useMemo(
    () => listQueueItems(playOrder, expandedChatIds, waitingCounts),
    [expandedChatIds, playOrder, waitingCounts]
  )
  const queuedPosts = useMemo(() => playOrder.flatMap((chatQueue) => chatQueue.posts), [playOrder])
  const summary = useQueueSummary(queuedPosts)
  const isEmpty = items.length === 0

  function openExcludedPosts(): void {
    navigation.navigate('ExcludedPosts')
  }

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.type === 'chat') {
      return <ChatHeader chatQueue={item.chatQueue} waitingCount={item.waitingCount} />
    }
    if (item.type === 'post') {
      const { post, isFirst, isLast } = item
      return (
        <QueuedPostRow post={post} isFirst={isFirst} isLast={isLast} onOpenMenu={setMenuPost} />
      )
    }
    return (
      <CardItem isFirst={false} isLast>
        <Row
          title={t('upNext.showMore', { count: item.hiddenCount })}
          icon={ChevronDown}
          onPress={() => setExpandedChatIds([...expandedChatIds, item.chatId])}
        />
      </CardItem>
    )
  }

  const offlineBanner = isOffline && (
    <Banner tone="warning" icon={WifiOff} message={t('upNext.offline')} style={styles.banner} />
  )
  const excludedPostsCard = excludedCount > 0 && (
    <Card style={styles.excludedPosts}>
      <Row
        title={t('upNext.excluded.title')}
        icon={Funnel}
        value={formatNumber(excludedCount)}
        hasChevron
        onPress={openExcludedPosts}
      />
    </Card>
  )

  return (
    <Screen
      title={t('upNext.title')}
      subtitle={isEmpty || isLargeText ? undefined : summary.text}
      onBack={navigation.goBack}
      action={
        <IconButton label={t('upNext.excluded.open')} icon={Funnel} onPress={openExcludedPosts} />
      }
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <>
          {offlineBanner}
          <EmptyQueue />
          {excludedPostsCard}
        </>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          contentContainerStyle={LIST_CONTENT_STYLE}
          // Posts that return to the top, as after an undo, must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {/* In the fixed top bar, large text would leave the list no room. */}
              {isLargeText && (
                <AppText variant="caption" color="textSecondary">
                  {summary.text}
                </AppText>
              )}
              {offlineBanner}
            </>
          }
          ListFooterComponent={excludedPostsCard || null}
        />
      )}
      <MenuSheet
        isVisible={menuPost !== null}
        title={menuPost ? getPostPreview(menuPost, i18n.language) : ''}
        items={menuPost ? listPostActions(menuPost) : []}
        onClose={() => setMenuPost(null)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
  excludedPosts: { marginTop: SPACING.lg },
})
