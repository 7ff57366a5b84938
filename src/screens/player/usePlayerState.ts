import { useStore } from 'zustand'

import type { PlayerState } from '@/features/playback/types'
import { useAccountServices } from '@/services/ServicesContext'

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useStore(useAccountServices().player.state, select)
}
