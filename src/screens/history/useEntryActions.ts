import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useSnackbar } from '@/components'
import { isExpired, type HistoryEntry } from '@/features/history/historyEntry'
import { getPostKey } from '@/features/posts/types'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { getPostUrl } from './getPostUrl'

interface EntryActions {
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
  const postUrl = getPostUrl(entry)

  async function replayPost(): Promise<void> {
    if (isExpired(entry, clock.getTimeMs())) return showSnackbar({ message: t('history.expired') })
    const post = posts.get(getPostKey(entry)) ?? (await sync.fetchPost(entry))
    if (!post) return showSnackbar({ message: t('history.replayDeleted') })
    player.playPost(post)
    navigation.navigate('Tabs', { screen: 'Player' })
  }

  return {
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
