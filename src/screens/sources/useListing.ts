import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'

import { getErrorCode, type ApiErrorCode } from '@/api/ApiError'
import type { Source } from '@/features/sources/types'
import { useAccountServices } from '@/services/ServicesContext'
import { MINUTE_MS } from '@/utils/duration'

import { useScreenStore } from '../shared/useScreenStore'

/** Telegram limits how often an account may list its chats. */
const LISTING_STALE_TIME_MS = 2 * MINUTE_MS

export interface Listing {
  /** The stored listing, which is shown while a newer one loads or cannot be loaded. */
  sources: readonly Source[]
  isLoading: boolean
  isOffline: boolean
  errorCode: ApiErrorCode | null
  refresh(): Promise<void>
}

/** Refreshes a stale listing whenever the screen gains focus or the connection returns. */
export function useListing(): Listing {
  const { connection, sources } = useAccountServices()
  const isFocused = useIsFocused()
  const isOffline = useScreenStore(connection.state, ({ status }) => status === 'offline')
  const { isPending, isFetching, error, refetch } = useQuery({
    queryKey: ['sources'],
    queryFn: () => sources.refresh().then(() => null),
    enabled: isFocused && !isOffline,
    staleTime: LISTING_STALE_TIME_MS,
  })

  return {
    sources: useScreenStore(sources.listing, (listing) => listing.sources),
    isLoading: !isOffline && (isPending || isFetching),
    isOffline,
    errorCode: error && !isFetching ? getErrorCode(error) : null,
    async refresh() {
      if (await connection.reconnect()) await refetch()
    },
  }
}
