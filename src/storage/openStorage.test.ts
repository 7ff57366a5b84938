import { z } from 'zod'

import { createTestPlatform } from '../../test/createTestPlatform'
import { openStorage } from './openStorage'

async function setUp() {
  const platform = createTestPlatform()
  const storage = await openStorage(platform)
  const { keyValueStore } = platform
  keyValueStore.transactions.length = 0
  return { ...platform, storage, scope: storage.openScope('account') }
}

function throwDiskFull() {
  throw new Error('disk full')
}

test('changes of one synchronous run share a transaction, across scopes', async () => {
  const { storage, scope, keyValueStore } = await setUp()
  scope.set('a', 1)
  storage.openScope('app').set('b', 2)
  await scope.flush()
  expect(keyValueStore.transactions).toEqual([['account/a', 'app/b']])
})

test('a transaction lists its keys in the order of their last change', async () => {
  const { scope, keyValueStore } = await setUp()
  for (const key of ['cursor', 'post', 'cursor']) scope.set(key, 1)
  await scope.flush()
  expect(keyValueStore.transactions).toEqual([['account/post', 'account/cursor']])
})

test('a read sees a change that is not on disk yet', async () => {
  const { scope, keyValueStore } = await setUp()
  keyValueStore.beforeWrite = throwDiskFull
  scope.set('a', 1)
  expect(await scope.get('a', z.number())).toBe(1)
})

test('listKeys includes pending records and omits pending removals', async () => {
  const { scope, keyValueStore } = await setUp()
  keyValueStore.records.set('account/posts/1', '1')
  keyValueStore.beforeWrite = throwDiskFull
  scope.remove('posts/1')
  scope.set('posts/2', 2)
  scope.set('other', 3)
  expect(await scope.listKeys('posts/')).toEqual(['posts/2'])
})

test('a failed write is reported in the status', async () => {
  const { storage, scope, keyValueStore, clock } = await setUp()
  keyValueStore.beforeWrite = throwDiskFull
  scope.set('a', 1)
  await clock.advance(0)
  expect(storage.status.getState().hasWriteFailure).toBe(true)
})

test('a failed write is retried together with later changes', async () => {
  const { storage, scope, keyValueStore, clock } = await setUp()
  keyValueStore.beforeWrite = throwDiskFull
  scope.set('a', 1)
  await clock.advance(0)
  keyValueStore.beforeWrite = undefined
  scope.set('b', 2)
  await clock.waitFor(scope.flush())
  expect(keyValueStore.transactions).toEqual([['account/a', 'account/b']])
  expect(storage.status.getState().hasWriteFailure).toBe(false)
})

test('a change made during a write is stored after it', async () => {
  const { scope, keyValueStore } = await setUp()
  keyValueStore.beforeWrite = () => {
    keyValueStore.beforeWrite = undefined
    scope.set('a', 2)
  }
  scope.set('a', 1)
  await scope.flush()
  expect(keyValueStore.records.get('account/a')).toBe('2')
})

describe.each([
  ['malformed JSON', '{"unterminated'],
  ['a value of the wrong type', '"text"'],
])('a record with %s', (_description, json) => {
  async function readRecords() {
    const context = await setUp()
    context.keyValueStore.records.set('account/bad', json).set('account/good', '1')
    const values = await context.scope.getMany(['bad', 'good'], z.number())
    await context.scope.flush()
    return { ...context, values }
  }

  test('does not hide the valid records', async () => {
    expect((await readRecords()).values).toEqual(new Map([['good', 1]]))
  })

  test('is set aside and reported', async () => {
    const { keyValueStore, crashReporter } = await readRecords()
    expect(keyValueStore.records.get('account/invalid/bad')).toBe(json)
    expect(keyValueStore.records.has('account/bad')).toBe(false)
    expect(crashReporter.errors).toHaveLength(1)
  })
})

test('wiping a scope removes its stored and pending records only', async () => {
  const { storage, scope, keyValueStore } = await setUp()
  keyValueStore.records.set('account/stored', '1').set('app/settings', '1')
  scope.set('pending', 1)
  await storage.wipeScope('account')
  await scope.flush()
  expect([...keyValueStore.records.keys()]).toEqual(['formatVersion', 'app/settings'])
})

test('a closed scope ignores changes', async () => {
  const { scope, keyValueStore } = await setUp()
  scope.close()
  scope.set('late', 1)
  await scope.flush()
  expect(keyValueStore.transactions).toEqual([])
})

test('listKeys reads the disk again after a failure', async () => {
  const { scope, keyValueStore } = await setUp()
  keyValueStore.records.set('account/posts/1', '1')
  jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'))
  await expect(scope.listKeys('posts/')).rejects.toThrow('I/O')
  expect(await scope.listKeys('posts/')).toEqual(['posts/1'])
})

test('listKeys follows the writes since its first call', async () => {
  const { scope, keyValueStore } = await setUp()
  keyValueStore.records.set('account/posts/1', '1')
  await scope.listKeys('posts/')
  scope.set('posts/2', 2)
  scope.remove('posts/1')
  await scope.flush()
  expect(await scope.listKeys('posts/')).toEqual(['posts/2'])
})
