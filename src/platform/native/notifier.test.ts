import { HOUR_MS } from '@/utils/duration'

import { createNotifeeModule } from '../../../test/native/nativeModules'
import {
  flushPromises,
  PHONE_SYSTEMS,
  setUpPhone,
  type PhoneSystem,
} from '../../../test/native/phone'
import type * as Adapter from './notifier'

const NOTIFICATION = { title: '5 posts are ready', body: 'Tap to listen', channelName: 'Batches' }
const EVENT_NAME = 'app.notifee.notification-event'
const detail = { notification: { id: 'batch' }, pressAction: { id: 'default' } }
const DISMISSAL = { type: 0, detail }
const PRESS = { type: 1, detail }

function setUp(os: PhoneSystem) {
  const native = createNotifeeModule()
  const phone = setUpPhone(os, { NotifeeApiModule: native })
  const runHeadlessTask = phone.captureHeadlessTasks()
  const notifier = jest
    .requireActual<typeof Adapter>('./notifier')
    .createNotifier({ reportError: jest.fn() })

  async function emitInBackground(event: object) {
    if (os === 'android') await runHeadlessTask(EVENT_NAME, { ...event, headless: true })
    else phone.emit(`${EVENT_NAME}-background`, event)
  }

  return { ...phone, native, notifier, emitInBackground, listener: jest.fn() }
}

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test.each([
    ['no delivery time', undefined],
    ['a delivery time that has passed', Date.now() - 1],
  ])('a notification with %s is shown at once', async (_name, deliveryTimeMs) => {
    const { native, notifier } = setUp(os)

    await notifier.show(NOTIFICATION, deliveryTimeMs)

    expect(native.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'batch', title: '5 posts are ready', body: 'Tap to listen' })
    )
  })

  test('a later delivery is scheduled as an inexact alarm that fires in Doze', async () => {
    const { native, notifier } = setUp(os)
    const timestamp = Date.now() + HOUR_MS

    await notifier.show(NOTIFICATION, timestamp)

    expect(native.displayNotification).not.toHaveBeenCalled()
    expect(native.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'batch' }),
      expect.objectContaining({ timestamp, alarmManager: { type: 1 } })
    )
  })

  test('a cancellation does not overtake the notification before it', async () => {
    const { native, notifier } = setUp(os)
    const cancel = os === 'ios' ? native.cancelNotification : native.cancelAllNotificationsWithIds

    await Promise.all([notifier.show(NOTIFICATION), notifier.cancel()])

    expect(cancel.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      native.displayNotification.mock.invocationCallOrder[0]!
    )
  })

  test.each([
    ['undetermined', -1, false],
    ['denied', 0, false],
    ['authorized', 1, true],
    ['provisional', 2, true],
  ])('the %s status is read correctly', async (_name, authorizationStatus, isAllowed) => {
    const { native, notifier } = setUp(os)
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus })
    native.requestPermission.mockResolvedValue({ authorizationStatus })

    expect(await notifier.hasPermission()).toBe(isAllowed)
    expect(await notifier.requestPermission()).toBe(isAllowed)
  })

  test('a press is reported and a dismissal is not', () => {
    const { notifier, listener, emit } = setUp(os)
    notifier.onPress(listener)

    emit(EVENT_NAME, DISMISSAL)
    emit(EVENT_NAME, PRESS)

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('a press before the first listener reaches that listener only', async () => {
    const { native, notifier, listener, emitInBackground } = setUp(os)
    native.getInitialNotification.mockResolvedValue(detail)
    await emitInBackground(PRESS)

    notifier.onPress(listener)()
    notifier.onPress(listener)
    await flushPromises()

    expect(listener).toHaveBeenCalledTimes(1)
  })
})

describe('on Android only', () => {
  test('the press that launched the activity is reported once', async () => {
    const { native, notifier, listener } = setUp('android')
    native.getInitialNotification.mockResolvedValue(detail)

    notifier.onPress(listener)()
    notifier.onPress(listener)
    await flushPromises()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('the notification opens the app from a channel with the localised name', async () => {
    const { native, notifier } = setUp('android')

    await notifier.show(NOTIFICATION)

    expect(native.createChannel.mock.calls[0]?.[0]).toMatchObject({ id: 'batch', name: 'Batches' })
    expect(native.displayNotification.mock.calls[0]?.[0]).toMatchObject({
      android: { channelId: 'batch', pressAction: { launchActivity: 'default' } },
    })
  })

  test('a blocked channel counts as no permission', async () => {
    const { native, notifier } = setUp('android')
    native.isChannelBlocked.mockResolvedValue(true)

    expect(await notifier.hasPermission()).toBe(false)
  })
})

test("on iOS the settings are the app's page, which Notifee cannot open", async () => {
  const { notifier, reactNative } = setUp('ios')

  await notifier.openSettings()

  expect(reactNative.Linking.openSettings).toHaveBeenCalled()
})
