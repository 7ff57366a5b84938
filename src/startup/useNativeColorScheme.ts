import { useEffect } from 'react'
import { Appearance } from 'react-native'
import { useStore } from 'zustand'

import type { Services } from '@/services/createServices'

/** Applies the theme setting to what the system draws: keyboard, dialogs and navigation bar. */
export function useNativeColorScheme({ appSettings, platform }: Services): void {
  const theme = useStore(appSettings, (settings) => settings.theme)
  const { isForeground } = useStore(platform.system.appState)

  // iOS applies the scheme to the windows that exist, and a background launch has none.
  useEffect(() => {
    if (isForeground) Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
  }, [isForeground, theme])
}
