import { startTransition, useEffect, useState } from 'react'

import { useAccountServices } from '@/services/ServicesContext'

/** Returns the chat of the post with which the queue last ended, even if that was off screen. */
export function useLastChatId(): number | null {
  const { player } = useAccountServices()
  const [lastChatId, setLastChatId] = useState<number | null>(null)

  useEffect(
    () =>
      player.state.subscribe(({ post }, { post: previousPost }) => {
        if (previousPost && !post) startTransition(() => setLastChatId(previousPost.chatId))
      }),
    [player]
  )

  return lastChatId
}
