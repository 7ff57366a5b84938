import type * as ServicesModule from '@/services/createServices'

import { createAudioApi } from './audioApi'
import {
  createAsyncStorageModule,
  createFetchModule,
  createKeychainModule,
  createNetInfoModule,
  createNotifeeModule,
  createTimerModule,
  EMITTER_METHODS,
} from './nativeModules'
import { setUpPhone } from './phone'

// A headless start renders nothing.
jest.mock('@/startup/Root', () => ({}))
// With an empty cache, the first test transforms every service and library.
jest.setTimeout(180_000)

function createDisk() {
  return { RNAsyncStorage: createAsyncStorageModule(), RNKeychainManager: createKeychainModule() }
}

/** Runs index.js as Android does for a background fetch, without the globals that Hermes lacks. */
async function startHeadless(disk = createDisk()) {
  const fetchModule = createFetchModule()
  const audioApi = createAudioApi()
  const phone = setUpPhone('android', {
    ...disk,
    AudioAPIModule: audioApi.module,
    FileAccess: { getConstants: () => ({}), exists: () => Promise.resolve(false) },
    NotifeeApiModule: createNotifeeModule(),
    RNBackgroundFetch: fetchModule,
    RNBackgroundTimer: createTimerModule(),
    RNBootSplash: {},
    RNCNetInfo: createNetInfoModule(),
    RNDatePicker: {},
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => Buffer.alloc(byteCount, 7).toString('base64'),
    },
    RNHapticFeedback: {},
    RNLocalize: { getLocales: () => [{ languageTag: 'fr-FR' }], getCountry: () => 'FR' },
    TextToSpeech: EMITTER_METHODS,
  })
  Object.assign(phone.reactNative.AppState, { currentState: 'background' })
  const runHeadlessTask = phone.captureHeadlessTasks()
  const createServices = jest.spyOn(
    jest.requireActual<typeof ServicesModule>('@/services/createServices'),
    'createServices'
  )
  // Without this hook, get-random-values assumes a remote debugger and uses Math.random.
  Object.assign(globalThis, { nativeCallSyncHook() {} })
  for (const name of ['TextDecoder', 'crypto']) Reflect.deleteProperty(globalThis, name)

  jest.requireActual('../../index.js')
  await runHeadlessTask('BackgroundFetch', { taskId: 'fetch', timeout: false })

  const services = (await createServices.mock.results[0]?.value) as ServicesModule.Services
  return { ...phone, fetchModule, audioApi, createServices, services }
}

test('a headless start creates the services once and finishes its task', async () => {
  const { createServices, fetchModule, services } = await startHeadless()

  expect(createServices).toHaveBeenCalledTimes(1)
  expect(services.i18n.language).toBe('fr')
  expect(fetchModule.finish).toHaveBeenCalledWith('fetch')
})

test('a headless start leaves the audio session alone', async () => {
  const { audioApi } = await startHeadless()

  expect(audioApi.contexts).toEqual([])
  expect(audioApi.module.setAudioSessionActivity).not.toHaveBeenCalled()
})

test('the app is registered under the name that both projects launch', async () => {
  const { reactNative } = await startHeadless()

  expect(reactNative.AppRegistry.getAppKeys()).toContain('Earshot')
})

test('the encrypted sign-in state survives a restart', async () => {
  const disk = createDisk()
  const { services } = await startHeadless(disk)
  await services.auth.signOut()

  const restarted = await startHeadless(disk)

  expect(restarted.services.auth.state.getState()).toEqual(services.auth.state.getState())
})
