import { useEffect, useRef, useState } from 'react'

import { useAccountServices } from '@/services/ServicesContext'

import type { HistoryFeed, HistoryFeedState, HistoryFilter } from './historyFeed'

export interface HistoryFeedResult extends HistoryFeedState {
  loadMore(): void
}

/** Reads the history under `filter`; a new filter cancels the search in progress. */
export function useHistoryFeed({ query, chatId }: HistoryFilter): HistoryFeedResult {
  const { history } = useAccountServices()
  const feedRef = useRef<HistoryFeed>(null)
  const [state, setState] = useState<HistoryFeedState>({ entries: [], status: 'loading' })

  useEffect(() => {
    const feed = history.openFeed({ query, chatId })
    feedRef.current = feed
    feed.state.subscribe(setState)
    void feed.loadMore()
    return feed.close
  }, [history, query, chatId])

  return { ...state, loadMore: () => void feedRef.current?.loadMore() }
}
