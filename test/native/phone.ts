import type * as ReactNative from 'react-native'

export const PHONE_SYSTEMS = ['android', 'ios'] as const
export type PhoneSystem = (typeof PHONE_SYSTEMS)[number]

/**
 * Resets the module registry and installs `nativeModules`, so that a library required afterwards
 * runs its real JavaScript as it would on `os`.
 */
export function setUpPhone(os: PhoneSystem, nativeModules: object, apiLevel = 36) {
  jest.resetModules()
  const reactNative = jest.requireActual<typeof ReactNative>('react-native')
  Object.assign(reactNative.NativeModules, nativeModules)
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: os === 'android' ? apiLevel : '26.0' },
    select: {
      value: (choices: Record<string, unknown>) => choices[os] ?? choices.native ?? choices.default,
    },
  })

  return {
    reactNative,
    emit: (eventName: string, payload: unknown) =>
      reactNative.DeviceEventEmitter.emit(eventName, payload),
    /** Returns a function that runs a registered headless task, as Android's runtime does. */
    captureHeadlessTasks() {
      const register = jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
      return async (taskName: string, event: object) => {
        const getTask = register.mock.calls.find(([name]) => name === taskName)?.[1]
        if (!getTask) throw new Error(`No headless task is registered as ${taskName}`)
        await getTask()(event)
      }
    },
  }
}

/** Resolves after every promise chain that waits for no timer has finished. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}
