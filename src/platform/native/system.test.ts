import { createNotifeeModule, mockResolving } from '../../../test/native/nativeModules'
import { setUpPhone, type PhoneSystem } from '../../../test/native/phone'
import type * as Adapter from './system'

function setUp(os: PhoneSystem, initialState = 'active') {
  const splashModule = { hide: mockResolving(true) }
  const { AppState } = setUpPhone(os, {
    NotifeeApiModule: createNotifeeModule(),
    RNBootSplash: splashModule,
  }).reactNative
  Object.assign(AppState, { currentState: initialState })
  const system = jest.requireActual<typeof Adapter>('./system').createSystem()
  const emitState = jest.mocked(AppState.addEventListener).mock.calls[0]![1]
  return { splashModule, system, emitState }
}

test('a headless start is in the background until an activity resumes', () => {
  const { system, emitState } = setUp('android', 'background')
  expect(system.appState.getState().isForeground).toBe(false)

  emitState('active')

  expect(system.appState.getState().isForeground).toBe(true)
})

test('on iOS an app under a system dialog stays in the foreground', () => {
  const { system, emitState } = setUp('ios')
  const changes: boolean[] = []
  system.appState.subscribe(({ isForeground }) => changes.push(isForeground))

  for (const state of ['inactive', 'active', 'inactive', 'background'] as const) emitState(state)

  expect(changes).toEqual([false])
})

test('only Android can be battery restricted', async () => {
  expect(await setUp('android').system.isBatteryRestricted()).toBe(true)
  expect(await setUp('ios').system.isBatteryRestricted()).toBe(false)
})

test('the splash screen fades out', () => {
  const { splashModule, system } = setUp('android')

  system.hideSplashScreen()

  expect(splashModule.hide).toHaveBeenCalledWith(true)
})
