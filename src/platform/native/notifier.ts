import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

import { createTaskQueue } from '@/utils/taskQueue'

import type { CrashReporter } from '../crashReporter'
import type { BatchNotification, Notifier } from '../notifier'

const CHANNEL_ID = 'batch'
const NOTIFICATION_ID = 'batch'

/** Also registers Notifee's background handler, so create it at start-up. */
export function createNotifier(crashReporter: CrashReporter): Notifier {
  // `show` makes several native calls, which a later `cancel` must not overtake.
  const runTask = createTaskQueue()
  return {
    hasPermission: async () => isAllowed(await notifee.getNotificationSettings()),
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: (notification, deliveryTimeMs) => runTask(() => show(notification, deliveryTimeMs)),
    cancel: () => runTask(() => notifee.cancelNotification(NOTIFICATION_ID)),
    onPress: observePresses(crashReporter),
  }
}

async function isAllowed({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false
  return !(await notifee.isChannelBlocked(CHANNEL_ID))
}

async function show(
  { title, body, channelName }: BatchNotification,
  deliveryTimeMs?: number
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  })
  await notifee.cancelTriggerNotification(NOTIFICATION_ID)

  const notification = {
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  }
  // Notifee throws on a trigger time that has passed.
  if (deliveryTimeMs === undefined || deliveryTimeMs <= Date.now()) {
    await notifee.displayNotification(notification)
    return
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: deliveryTimeMs,
    // This alarm type fires in Doze and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  })
}

/** A press that arrives before the first listener, as on a cold start, is kept for it. */
function observePresses(crashReporter: CrashReporter): Notifier['onPress'] {
  const listeners = new Set<() => void>()
  let hasPendingPress = false
  let hasReadLaunchPress = false

  function reportPress(): void {
    hasPendingPress = listeners.size === 0
    listeners.forEach((listener) => listener())
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) reportPress()
  }

  /** iOS reports the launching press as an event. Android repeats it for an activity's lifetime. */
  async function readLaunchPress(): Promise<void> {
    if (Platform.OS !== 'android' || hasReadLaunchPress) return
    hasReadLaunchPress = true
    if (await notifee.getInitialNotification()) reportPress()
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)))

  return (listener) => {
    listeners.add(listener)
    if (hasPendingPress) {
      hasReadLaunchPress = true
      reportPress()
    }
    readLaunchPress().catch(crashReporter.reportError)
    return () => listeners.delete(listener)
  }
}
