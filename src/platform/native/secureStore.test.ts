import { createKeychainModule } from '../../../test/native/nativeModules'
import { setUpPhone } from '../../../test/native/phone'
import type * as Adapter from './secureStore'

function setUp() {
  const passwords = new Map<string, string>()
  const native = createKeychainModule(passwords)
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
