import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { toCloudError, type CloudFailure } from '@/features/voices/cloud/CloudError'
import type { EngineId } from '@/features/voices/types'
import type { Voice } from '@/features/voices/voice'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { HOUR_MS } from '@/utils/duration'

interface VoiceList {
  /** The last known list, also while it is being refreshed or after that failed. */
  voices: readonly Voice[]
  isLoading: boolean
  failure: CloudFailure | 'playbackFailed' | null
  retry(): void
}

export function useVoiceList(engine: EngineId): VoiceList {
  const { voiceCatalog, providerKeys } = useServices()
  const { cloudClient } = useAccountServices()
  const voices = useStore(voiceCatalog.state, (state) => state[engine])
  const canList = useStore(
    providerKeys.state,
    (keys) => engine === 'device' || keys[engine]?.valid === true
  )

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['voices', engine],
    async queryFn() {
      if (engine === 'device') await voiceCatalog.refreshDeviceVoices()
      else await cloudClient.refreshVoices(engine)
      return null
    },
    enabled: canList,
    staleTime: engine === 'device' ? 0 : HOUR_MS,
  })
  const failure = engine === 'device' ? 'playbackFailed' : toCloudError(error).failure

  return {
    voices,
    isLoading: isFetching && voices.length === 0,
    failure: error && canList && !isFetching ? failure : null,
    retry: () => void refetch(),
  }
}
