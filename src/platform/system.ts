import type { ReadonlyStore } from '@/utils/store'

export interface System {
  os: 'android' | 'ios'
  appState: ReadonlyStore<{ isForeground: boolean }>
  hideSplashScreen(): void
  openUrl(url: string): Promise<void>
  /** Whether Android's battery optimisation can stop playback in the background. */
  isBatteryRestricted(): Promise<boolean>
  openBatterySettings(): Promise<void>
}
