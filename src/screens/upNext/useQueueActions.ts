import ListX from 'lucide-react-native/icons/list-x'
import Play from 'lucide-react-native/icons/play'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useTranslation } from 'react-i18next'

import type { Post } from '@/api/generated'
import { useSnackbar, type MenuItem } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

interface QueueActions {
  skipBacklog(chatId: number): void
  listPostActions(post: Post): MenuItem[]
}

export function useQueueActions(): QueueActions {
  const { t } = useTranslation()
  const { player, sync } = useAccountServices()
  const showSnackbar = useSnackbar()

  function skipBacklog(chatId: number): void {
    const { skippedCount, undo } = sync.skipBacklog(chatId)
    // The sync leaves the post that is being spoken, so it can be the only one.
    if (skippedCount === 0) return player.next()
    showSnackbar({ message: t('upNext.skipped', { count: skippedCount }), onUndo: undo })
  }

  return {
    skipBacklog,
    listPostActions: (post) => [
      { label: t('upNext.playFromHere'), icon: Play, onPress: () => player.playPost(post) },
      { label: t('upNext.skipPost'), icon: SkipForward, onPress: () => player.skipPost(post) },
      { label: t('upNext.skipChat'), icon: ListX, onPress: () => skipBacklog(post.chatId) },
    ],
  }
}
