import { useMemo } from 'react'

import { countPostsInFirstChat, type Queue } from '@/features/playback/playOrder'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { useAccountServices } from '@/services/ServicesContext'

import { usePlayerState } from './usePlayerState'

export function useQueue(): Queue {
  const { sources, posts } = useAccountServices()
  const selected = useScreenStore(sources.state, (state) => state.selected)
  const queues = useScreenStore(posts.state, (state) => state.queues)
  const anchor = usePlayerState((state) => state.anchor)
  return useMemo(() => ({ selected, queues, anchor }), [anchor, queues, selected])
}

/** The loaded post's index among its chat's posts, counted since playback entered the chat. */
export function useChatPosition(): { postIndex: number; postCount: number } {
  const queue = useQueue()
  const isReplay = usePlayerState((state) => state.isReplay)
  const finishedCount = usePlayerState((state) => state.finishedCount)
  if (isReplay) return { postIndex: 0, postCount: 1 }
  return { postIndex: finishedCount, postCount: finishedCount + countPostsInFirstChat(queue) }
}
