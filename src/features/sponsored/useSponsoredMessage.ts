import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import type { SponsoredMessage } from '@/api/generated'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { MINUTE_MS } from '@/utils/duration'

import { fetchSponsoredMessage, reportView } from './sponsoredMessages'

/** Telegram asks clients to cache the result for this long. */
const CACHE_DURATION_MS = 5 * MINUTE_MS
/** A card that only scrolls past, or has not been measured with its text yet, was not viewed. */
const MIN_VIEW_DURATION_MS = 500

/** Returns the channel's sponsored message, and reports its view while `isOnScreen` holds. */
export function useSponsoredMessage(chatId: number, isOnScreen: boolean): SponsoredMessage | null {
  const { clock, system } = useServices().platform
  const { connection, sources } = useAccountServices()
  const isConnected = useStore(connection.state, ({ status }) => status === 'connected')
  const isForeground = useStore(system.appState, (state) => state.isForeground)
  const isActive = isConnected && isForeground

  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The services last as long as the cache.
  const { data: message = null } = useQuery({
    queryKey: ['sponsoredMessage', chatId],
    queryFn: async () => fetchSponsoredMessage(connection, await sources.resolveRef(chatId)),
    enabled: isActive && sources.get(chatId)?.kind === 'channel',
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
  })

  useEffect(() => {
    if (!message || !isOnScreen || !isActive) return
    return clock.setTimer(() => void reportView(connection, message), MIN_VIEW_DURATION_MS)
  }, [clock, connection, isActive, isOnScreen, message])

  return message
}
