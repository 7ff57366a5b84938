import { createTestPlatform } from '../../test/createTestPlatform'
import { migrateStore, type Migration } from './migrateStore'

function setUp(formatVersion?: string) {
  const platform = createTestPlatform()
  platform.secureStore.secrets.set('sessionKey', 'secret')
  if (formatVersion) platform.keyValueStore.records.set('formatVersion', formatVersion)
  return platform
}

function createMigration(key: string): Migration {
  return () => Promise.resolve({ [key]: 'true' })
}

test('a new installation clears the keychain', async () => {
  const platform = setUp()
  await migrateStore(platform, [])
  expect(platform.secureStore.secrets.size).toBe(0)
})

test('an existing installation keeps the keychain', async () => {
  const platform = setUp('1')
  await migrateStore(platform, [])
  expect(platform.secureStore.secrets.size).toBe(1)
})

test('each outstanding migration is stored together with its version', async () => {
  const platform = setUp('2')
  await migrateStore(platform, ['to2', 'to3', 'to4'].map(createMigration))
  expect(platform.keyValueStore.transactions).toEqual([
    ['to3', 'formatVersion'],
    ['to4', 'formatVersion'],
  ])
  expect(platform.keyValueStore.records.get('formatVersion')).toBe('4')
})

test('a store written by a later release is refused', async () => {
  await expect(migrateStore(setUp('2'), [])).rejects.toThrow('newer than supported')
})
