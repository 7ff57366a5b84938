import { createStore, type StoreApi } from 'zustand/vanilla'

import type { System } from '@/platform/system'

export interface FakeSystem extends System {
  appState: StoreApi<{ isForeground: boolean }>
  openedUrls: string[]
  hasBatteryRestriction: boolean
  isSplashScreenVisible: boolean
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    os: 'android',
    appState: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    openedUrls: [],
    hasBatteryRestriction: false,
    isSplashScreenVisible: true,
    hideSplashScreen() {
      system.isSplashScreenVisible = false
    },
    openUrl(url) {
      system.openedUrls.push(url)
      return Promise.resolve()
    },
    isBatteryRestricted: () => Promise.resolve(system.hasBatteryRestriction),
    openBatterySettings() {
      system.hasBatteryRestriction = false
      return Promise.resolve()
    },
  }
  return system
}
