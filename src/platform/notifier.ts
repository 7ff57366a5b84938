import type { Unsubscribe } from '@/utils/emitter'

/** Android renders `title` and `body` as HTML, so they must not contain a user's text. */
export interface BatchNotification {
  title: string
  body: string
  /** Names the notification channel in Android's settings. */
  channelName: string
}

export interface Notifier {
  hasPermission(): Promise<boolean>
  /** Resolves to whether notifications are allowed afterwards. */
  requestPermission(): Promise<boolean>
  openSettings(): Promise<void>
  /** Raises the batch notification, now or at `deliveryTimeMs`, even if the app is not running. */
  show(notification: BatchNotification, deliveryTimeMs?: number): Promise<void>
  /** Removes the batch notification, whether shown or scheduled. */
  cancel(): Promise<void>
  /** Also reports the press that launched the app. */
  onPress(listener: () => void): Unsubscribe
}
