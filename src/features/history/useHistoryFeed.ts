import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { startTransition, useCallback, useEffect, useRef, useState } from 'react'

import { useAccountServices } from '@/services/ServicesContext'

import type { HistoryFeed, HistoryFeedState, HistoryFilter } from './historyFeed'

export interface HistoryFeedResult extends HistoryFeedState {
  loadMore(): void
}

/**
 * Reads the history under `filter`. A new filter cancels the search in progress, and the previous
 * entries stay until its first read. Changes are not rendered while the screen has no focus.
 */
export function useHistoryFeed({ query, chatId }: HistoryFilter): HistoryFeedResult {
  const { history } = useAccountServices()
  const navigation = useNavigation()
  const feedRef = useRef<HistoryFeed>(null)
  const [state, setState] = useState<HistoryFeedState>({
    filter: { query, chatId },
    entries: [],
    status: 'loading',
  })

  useFocusEffect(
    useCallback(() => {
      if (feedRef.current) setState(feedRef.current.state.getState())
    }, [])
  )

  useEffect(() => {
    const feed = history.openFeed({ query, chatId })
    feedRef.current = feed
    void feed.loadMore()
    feed.state.subscribe((feedState) => {
      // A screen of new rows is rendered in slices, so that typing is not blocked.
      if (navigation.isFocused()) startTransition(() => setState(feedState))
    })
    return feed.close
  }, [history, navigation, query, chatId])

  return { ...state, loadMore: () => void feedRef.current?.loadMore() }
}
