import { createTestPlatform } from '../../../../test/createTestPlatform'
import { loadAudioCache } from './loadAudioCache'

const BYTES = new Uint8Array(10)

test('evicts the least recently used file at the limit', async () => {
  const platform = createTestPlatform()
  const cache = await loadAudioCache(platform, 25)
  await cache.write('a', BYTES)
  await cache.write('b', BYTES)
  await cache.read('a')
  await cache.write('c', BYTES)
  expect((await platform.fileStore.list('audio')).map(({ name }) => name)).toEqual(['a', 'c'])
})

test('counts the files of an earlier run towards the limit', async () => {
  const platform = createTestPlatform()
  await platform.fileStore.write('audio', 'old', BYTES)
  const cache = await loadAudioCache(platform, 15)
  await cache.write('new', BYTES)
  expect(['old', 'new'].map(cache.has)).toEqual([false, true])
})

test('a full disk only leaves the audio uncached', async () => {
  const platform = createTestPlatform()
  platform.fileStore.write = () => Promise.reject(new Error('ENOSPC'))
  const cache = await loadAudioCache(platform)
  await cache.write('a', BYTES)
  expect(cache.has('a')).toBe(false)
})
