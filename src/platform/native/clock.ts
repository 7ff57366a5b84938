import { Platform } from 'react-native'
import BackgroundTimer from 'react-native-background-timer'

import type { Clock } from '../clock'

export function createClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    setTimer(callback, delayMs) {
      if (Platform.OS === 'android') {
        const timerId = BackgroundTimer.setTimeout(callback, delayMs)
        return () => BackgroundTimer.clearTimeout(timerId)
      }
      // On iOS the library would open a background task for each timer. JavaScript timers fire
      // there for as long as the app runs.
      const timerId = setTimeout(callback, delayMs)
      return () => clearTimeout(timerId)
    },
  }
}
