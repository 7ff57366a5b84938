import { createTimerModule } from '../../../test/native/nativeModules'
import { setUpPhone, type PhoneSystem } from '../../../test/native/phone'
import type * as Adapter from './clock'

function setUp(os: PhoneSystem) {
  const native = createTimerModule()
  const phone = setUpPhone(os, { RNBackgroundTimer: native })
  const clock = jest.requireActual<typeof Adapter>('./clock').createClock()

  /** Android's JavaScript timers stay stopped, as they do in the background. */
  function expireTimers() {
    if (os === 'ios') jest.runAllTimers()
    for (const [timerId] of native.setTimeout.mock.calls) {
      phone.emit('backgroundTimer.timeout', timerId)
    }
  }

  return { native, clock, expireTimers }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each(['android', 'ios'] as const)('on %s a timer fires unless it is cancelled', (os) => {
  const { clock, expireTimers } = setUp(os)
  const firedTimers: string[] = []
  clock.setTimer(() => firedTimers.push('kept'), 5000)
  clock.setTimer(() => firedTimers.push('cancelled'), 5000)()

  expireTimers()

  expect(firedTimers).toEqual(['kept'])
})

test('on Android a pending timer holds no wake lock', () => {
  const { native, clock } = setUp('android')

  clock.setTimer(jest.fn(), 3_600_000)

  expect(native.start).not.toHaveBeenCalled()
})

test('on iOS a timer opens no background task', () => {
  const { native, clock } = setUp('ios')

  clock.setTimer(jest.fn(), 3_600_000)

  expect(native.setTimeout).not.toHaveBeenCalled()
})
