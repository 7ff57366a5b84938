import type { PlayerState } from '@/features/playback/types'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { useAccountServices } from '@/services/ServicesContext'

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useScreenStore(useAccountServices().player.state, select)
}
