import { createAsyncStorageModule } from '../../../test/native/nativeModules'
import { setUpPhone, type PhoneSystem } from '../../../test/native/phone'
import type * as Adapter from './keyValueStore'

const ANDROID_11_API_LEVEL = 30
const ENTRIES = Object.fromEntries(
  Array.from({ length: 2500 }, (_, index) => [`post/${index}`, `${index}`])
)
const KEYS = Object.keys(ENTRIES)

function setUp(os: PhoneSystem, apiLevel?: number) {
  const native = createAsyncStorageModule(apiLevel === ANDROID_11_API_LEVEL ? 999 : Infinity)
  setUpPhone(os, { RNAsyncStorage: native }, apiLevel)
  const store = jest.requireActual<typeof Adapter>('./keyValueStore').createKeyValueStore()
  return { native, store }
}

test("on Android 11 calls above SQLite's variable limit succeed", async () => {
  const { store } = setUp('android', ANDROID_11_API_LEVEL)

  await store.setMany(ENTRIES)
  expect(await store.getMany([...KEYS, 'missing'])).toEqual({ ...ENTRIES, missing: null })

  await store.removeMany(KEYS)
  expect(await store.getAllKeys()).toEqual([])
})

test('on Android 11 a failed batch stops the batches after it', async () => {
  const { native, store } = setUp('android', ANDROID_11_API_LEVEL)
  native.setValues.mockRejectedValueOnce(new Error('disk full'))

  await expect(store.setMany(ENTRIES)).rejects.toThrow('disk full')

  expect(await store.getAllKeys()).toEqual([])
})

test.each(['android', 'ios'] as const)('on current %s a write is one transaction', async (os) => {
  const { native, store } = setUp(os)

  await store.setMany(ENTRIES)

  expect(native.setValues).toHaveBeenCalledTimes(1)
})
