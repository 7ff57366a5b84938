import { setUpPhone } from '../../../test/native/phone'
import type * as Adapter from './haptics'

test.each([
  ['control', 'impactLight'],
  ['reorder', 'selection'],
] as const)("%s feedback is %s and obeys the system's setting", (intent, expectedType) => {
  const trigger = jest.fn()
  setUpPhone('android', { RNHapticFeedback: { trigger } })

  jest.requireActual<typeof Adapter>('./haptics').createHaptics().trigger(intent)

  expect(trigger).toHaveBeenCalledWith(expectedType, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  })
})
