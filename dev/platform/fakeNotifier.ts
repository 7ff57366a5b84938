import { createStore, type StoreApi } from 'zustand/vanilla'

import type { CancelTimer, Clock } from '@/platform/clock'
import type { BatchNotification, Notifier } from '@/platform/notifier'
import { createEmitter } from '@/utils/emitter'

export interface FakeNotifier extends Notifier {
  /** The notification that the shade shows now. */
  state: StoreApi<{ visibleNotification: BatchNotification | null }>
  /** Every notification that reached the user. */
  deliveredNotifications: BatchNotification[]
  isPermissionGranted: boolean
  /** The user's answer to the next permission request. */
  grantsPermission: boolean
  settingsOpenCount: number
  press(): void
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const presses = createEmitter<void>()
  let cancelDelivery: CancelTimer | undefined

  function deliver(notification: BatchNotification): void {
    if (!notifier.isPermissionGranted) return
    notifier.deliveredNotifications.push(notification)
    notifier.state.setState({ visibleNotification: notification })
  }

  const notifier: FakeNotifier = {
    state: createStore(() => ({ visibleNotification: null as BatchNotification | null })),
    deliveredNotifications: [],
    isPermissionGranted: true,
    grantsPermission: true,
    settingsOpenCount: 0,
    hasPermission: () => Promise.resolve(notifier.isPermissionGranted),
    requestPermission() {
      notifier.isPermissionGranted ||= notifier.grantsPermission
      return Promise.resolve(notifier.isPermissionGranted)
    },
    openSettings() {
      notifier.settingsOpenCount++
      return Promise.resolve()
    },
    show(notification, deliveryTimeMs) {
      cancelDelivery?.()
      if (deliveryTimeMs === undefined) deliver(notification)
      else {
        const delayMs = deliveryTimeMs - clock.getTimeMs()
        cancelDelivery = clock.setTimer(() => deliver(notification), delayMs)
      }
      return Promise.resolve()
    },
    cancel() {
      cancelDelivery?.()
      notifier.state.setState({ visibleNotification: null })
      return Promise.resolve()
    },
    onPress: presses.subscribe,
    press() {
      notifier.state.setState({ visibleNotification: null })
      presses.emit()
    },
  }
  return notifier
}
