import notifee from '@notifee/react-native'
import { AppState, Linking, Platform } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { createStore } from 'zustand/vanilla'

import type { System } from '../system'

export function createSystem(): System {
  // iOS is `inactive` while the app is visible under a system dialog or Control Center.
  const appState = createStore(() => ({ isForeground: AppState.currentState !== 'background' }))
  AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background'
    if (isForeground !== appState.getState().isForeground) appState.setState({ isForeground })
  })

  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    appState,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    async openUrl(url) {
      await Linking.openURL(url)
    },
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  }
}
