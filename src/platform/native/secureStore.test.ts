import { setUpPhone } from '../../../test/native/phone'
import type * as Adapter from './secureStore'

type Options = { service: string }

// Both systems' modules have the same methods and results.
function setUp() {
  const passwords = new Map<string, string>()
  const native = {
    setGenericPasswordForOptions: jest.fn(({ service }: Options, _name: string, password: string) =>
      Promise.resolve(passwords.set(service, password) && { service })
    ),
    getGenericPasswordForOptions: ({ service }: Options) =>
      Promise.resolve(passwords.has(service) && { service, password: passwords.get(service) }),
    resetGenericPasswordForOptions: ({ service }: Options) =>
      Promise.resolve(passwords.delete(service)),
    getAllGenericPasswordServices: () => Promise.resolve([...passwords.keys()]),
  }
  setUpPhone('android', { RNKeychainManager: native })
  const store = jest.requireActual<typeof Adapter>('./secureStore').createSecureStore()
  return { native, passwords, store }
}

test('each name has its own secret, until it is removed', async () => {
  const { store } = setUp()
  await store.set('session', 'first')
  await store.set('cloudA', 'second')

  await store.remove('session')

  expect([await store.get('session'), await store.get('cloudA')]).toEqual([null, 'second'])
})

test('a secret is readable on a locked phone and never leaves it', async () => {
  const { native, store } = setUp()

  await store.set('session', 'secret')

  expect(native.setGenericPasswordForOptions.mock.calls[0]?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  })
})

test("clearing removes the app's secrets and no other keystore entry", async () => {
  const { passwords, store } = setUp()
  passwords.set('another.library', 'key')
  await store.set('session', 'secret')

  await store.clear()

  expect([...passwords.keys()]).toEqual(['another.library'])
})
