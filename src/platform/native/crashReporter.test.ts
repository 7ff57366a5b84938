import type * as Sentry from '@sentry/react-native'
import { AxiosError, AxiosHeaders } from 'axios'
import { toByteArray } from 'base64-js'

import { EMITTER_METHODS, mockResolving } from '../../../test/native/nativeModules'
import { PHONE_SYSTEMS, setUpPhone, type PhoneSystem } from '../../../test/native/phone'
import type * as Adapter from './crashReporter'

// With an empty cache, the first test transforms the whole SDK.
jest.setTimeout(180_000)

const DSN = 'https://public@sentry.test/1'
const POST_TEXT = 'MeetMeAtTheHarbour'
const PHONE_NUMBER = '12025550100'
const API_KEY = 'AIzaPlantedKey'
const SECRETS = `${POST_TEXT} +${PHONE_NUMBER} ${API_KEY}`

const BUNDLE_PATHS = {
  android: 'index.android.bundle',
  ios: '/private/var/containers/Bundle/Application/5F2C/Earshot.app/main.jsbundle',
}

function setUp(os: PhoneSystem, dsn: string | null = DSN) {
  const native = {
    ...EMITTER_METHODS,
    initNativeSdk: mockResolving(true),
    captureEnvelope: jest.fn<Promise<boolean>, [string]>(() => Promise.resolve(true)),
    fetchModules: mockResolving(null),
    fetchNativeSdkInfo: mockResolving(null),
    fetchNativeRelease: mockResolving({ id: 'app.earshot', version: '1.0.0', build: '7' }),
    fetchNativeDeviceContexts: mockResolving({
      contexts: { os: { name: os, version: '16' }, device: { model: 'P9', name: SECRETS } },
      user: { id: SECRETS },
      breadcrumbs: [{ category: 'http', data: { url: SECRETS } }],
    }),
    addBreadcrumb() {},
    disableNativeFramesTracking() {},
    setContext() {},
    setExtra() {},
    setTag() {},
  }
  setUpPhone(os, { RNSentry: native })
  const reporter = jest.requireActual<typeof Adapter>('./crashReporter').createCrashReporter(dsn)
  const sentry = jest.requireActual<typeof Sentry>('@sentry/react-native')

  /** Returns everything that the native SDK would upload. */
  async function report(error: unknown) {
    reporter.reportError(error)
    await sentry.flush()
    const envelopes = native.captureEnvelope.mock.calls.map(([base64]) => toByteArray(base64))
    return Buffer.concat(envelopes).toString()
  }

  /** An error with a stack in the format of a Hermes release build. */
  function buildError(message: string, properties = {}) {
    const stack = `TypeError: ${message}\n    at speakPost (address at ${BUNDLE_PATHS[os]}:1:4242)`
    return Object.assign(new TypeError(message), { stack }, properties)
  }

  return { native, sentry, report, buildError }
}

beforeEach(() => {
  // The SDK keeps its client in a global, and symbolicates through Metro in debug builds.
  Object.assign(globalThis, { __SENTRY__: undefined, __DEV__: false })
})

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test("a report holds the error's type and stack, the release and the system", async () => {
    const { report, buildError } = setUp(os)

    const event: unknown = JSON.parse((await report(buildError('failed'))).split('\n')[2]!)

    expect(event).toMatchObject({
      release: 'app.earshot@1.0.0+7',
      contexts: { os: { name: os, version: '16' }, device: { model: 'P9' } },
      exception: {
        values: [
          { type: 'TypeError', stacktrace: { frames: [{ function: 'speakPost', lineno: 1 }] } },
        ],
      },
    })
  })

  type BuildError = ReturnType<typeof setUp>['buildError']
  test.each<[string, (buildError: BuildError) => unknown]>([
    ['the message', (buildError) => buildError(SECRETS)],
    [
      'message lines that resemble stack frames',
      (buildError) =>
        buildError(
          `\n${POST_TEXT}@https://t.me/+${PHONE_NUMBER}\n    at ${API_KEY} (${SECRETS}:1:2)`
        ),
    ],
    ['the name', (buildError) => buildError('failed', { name: POST_TEXT })],
    ['a property', (buildError) => buildError('failed', { post: SECRETS })],
    ['the cause', (buildError) => buildError('failed', { cause: buildError(SECRETS) })],
    ['a thrown object', () => ({ text: SECRETS, [API_KEY]: 1 })],
    ['a thrown string', () => SECRETS],
    [
      'a failed request',
      () =>
        new AxiosError('failed', 'ERR_NETWORK', {
          url: `https://speech.test/?key=${API_KEY}`,
          headers: new AxiosHeaders({ 'X-Goog-Api-Key': API_KEY }),
          data: SECRETS,
        }),
    ],
  ])('post text, a phone number and an API key in %s are not sent', async (_name, createError) => {
    const { sentry, report, buildError } = setUp(os)
    sentry.addBreadcrumb({ category: 'console', message: SECRETS })
    sentry.setExtra('post', SECRETS)

    const upload = await report(createError(buildError))

    expect(upload).toContain('"exception"')
    expect(upload).not.toMatch(new RegExp([POST_TEXT, PHONE_NUMBER, API_KEY].join('|')))
  })

  test('the native SDK records no crash or breadcrumb of its own', async () => {
    const { native, report } = setUp(os)

    await report(new Error('failed'))

    expect(native.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        enableNativeCrashHandling: false,
        enableNdk: false,
        maxBreadcrumbs: 0,
      })
    )
  })

  test('without a DSN nothing starts and nothing is sent', async () => {
    const { native, report } = setUp(os, null)

    expect(await report(new Error('failed'))).toBe('')
    expect(native.initNativeSdk).not.toHaveBeenCalled()
  })
})
