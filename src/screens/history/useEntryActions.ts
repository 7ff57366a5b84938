import { useNavigation } from '@react-navigation/native'
import { useRecyclingState } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import type { Post } from '@/api/generated'
import { useSnackbar } from '@/components'
import { isExpired, type HistoryEntry } from '@/features/history/historyEntry'
import { getPostKey } from '@/features/posts/types'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { getPostUrl } from './getPostUrl'

interface EntryActions {
  /** True while an evicted post is fetched again for its replay. */
  isFetching: boolean
  replayPost(): void
  /** Undefined if Telegram has no link to the post. */
  openInTelegram: (() => void) | undefined
}

export function useEntryActions(entry: HistoryEntry): EntryActions {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { clock, system } = useServices().platform
  const { posts, sync, player } = useAccountServices()
  const [isFetching, setIsFetching] = useRecyclingState(false, [entry.id])
  const postUrl = getPostUrl(entry)

  function fetchPost(): Promise<Post | null> {
    setIsFetching(true)
    return sync.fetchPost(entry).finally(() => setIsFetching(false))
  }

  async function replayPost(): Promise<void> {
    if (isExpired(entry, clock.getTimeMs())) return showSnackbar({ message: t('history.expired') })
    const post = posts.get(getPostKey(entry)) ?? (await fetchPost())
    if (!post) return showSnackbar({ message: t('history.replayDeleted') })
    player.playPost(post)
    navigation.navigate('Tabs', { screen: 'Player' })
  }

  return {
    isFetching,
    replayPost: () =>
      void replayPost().catch(() => showSnackbar({ message: t('history.replayFailed') })),
    openInTelegram: postUrl
      ? () =>
          void system
            .openUrl(postUrl)
            .catch(() => showSnackbar({ message: t('history.openFailed') }))
      : undefined,
  }
}
