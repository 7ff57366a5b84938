import { Platform } from 'react-native'
import BackgroundTimer from 'react-native-background-timer'

/**
 * Keeps Android's CPU running with the screen off; timers do not advance while it sleeps.
 * Only playback needs this, because the system holds its own lock during a background fetch.
 */
export function setWakeLockHeld(isHeld: boolean): void {
  if (Platform.OS !== 'android') return
  if (isHeld) BackgroundTimer.start()
  else BackgroundTimer.stop()
}
