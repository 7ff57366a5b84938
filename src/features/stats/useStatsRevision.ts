import { useIsFocused } from '@react-navigation/native'
import { useStore } from 'zustand'

import { useAccountServices, useServices } from '@/services/ServicesContext'

/** Returns a number that changes with the stats, or null while the screen is not visible. */
export function useStatsRevision(): number | null {
  const { appState } = useServices().platform.system
  const { stats } = useAccountServices()
  const isForeground = useStore(appState, (state) => state.isForeground)
  const isVisible = useIsFocused() && isForeground
  return useStore(stats.state, (state) => (isVisible ? state.revision : null))
}
