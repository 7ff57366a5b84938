import { useNavigation } from '@react-navigation/native'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EmptyState, Screen } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'
import { ChatTheme, SPACING } from '@/theme'

import { CaughtUp } from './player/CaughtUp'
import { usePlayerLayout } from './player/layout'
import { LoadedPost } from './player/LoadedPost'
import { PlayerFrame } from './player/PlayerFrame'
import { PlayerSkeleton } from './player/PlayerSkeleton'
import { QueueButton } from './player/QueueButton'
import { TintBackdrop } from './player/TintBackdrop'
import { useLastChatId } from './player/useLastChatId'
import { usePlayerState } from './player/usePlayerState'
import { useScreenStore } from './shared/useScreenStore'

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sources, sync } = useAccountServices()
  const post = usePlayerState((state) => state.post)
  // The status changes twice a post, and matters here only while there is none.
  const emptyStatus = usePlayerState((state) => (state.post ? null : state.status))
  const hasSources = useScreenStore(sources.state, ({ selected }) => selected.length > 0)
  const isFetching = useScreenStore(sync.state, (state) => !post && state.isFetching)
  const lastChatId = useLastChatId()
  const { isSideBySide } = usePlayerLayout()
  const title = t('common.tabs.Player')

  if (emptyStatus === 'idle' && !hasSources) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={RadioTower}
          title={t('player.noSources.title')}
          message={t('player.noSources.message')}
          action={{
            label: t('player.noSources.action'),
            variant: 'primary',
            onPress: () => navigation.navigate('Tabs', { screen: 'Sources' }),
          }}
        />
      </Screen>
    )
  }

  // The controls keep their position in the tree, so that focus survives the end of the queue.
  const isLoading = isFetching && (emptyStatus === 'idle' || emptyStatus === 'preparing')
  const isCaughtUp = !post && !isLoading
  return (
    <ChatTheme chatId={post?.chatId ?? null}>
      <Screen
        isScrollable={false}
        isWide={isSideBySide}
        title={isCaughtUp ? title : undefined}
        action={<QueueButton style={styles.queueButton} />}
        backdrop={<TintBackdrop isTinted={post !== null} />}
      >
        <PlayerFrame post={post}>
          {post && <LoadedPost post={post} />}
          {isLoading && <PlayerSkeleton />}
          {isCaughtUp && <CaughtUp lastChatId={lastChatId} />}
        </PlayerFrame>
      </Screen>
    </ChatTheme>
  )
}

const styles = StyleSheet.create({
  queueButton: { marginRight: SPACING.sm },
})
