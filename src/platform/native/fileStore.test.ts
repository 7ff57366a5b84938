import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { setUpPhone } from '../../../test/native/phone'
import type * as Adapter from './fileStore'

const BYTES = Uint8Array.of(0, 127, 128, 255)

let cacheDirectory: string
beforeEach(() => (cacheDirectory = mkdtempSync(join(tmpdir(), 'earshot-'))))
afterEach(() => rmSync(cacheDirectory, { recursive: true }))

/** Rejects wherever either system does: for a missing path, or for a directory that exists. */
function setUp() {
  const native = {
    getConstants: () => ({ CacheDir: cacheDirectory }),
    exists: (path: string) => Promise.resolve(existsSync(path)),
    mkdir: (path: string) => fs.mkdir(path),
    mv: fs.rename,
    readFile: (path: string, encoding: BufferEncoding) => fs.readFile(path, encoding),
    writeFile: jest.fn((path: string, data: string, encoding: BufferEncoding) =>
      fs.writeFile(path, data, encoding)
    ),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    statDir: async (path: string) =>
      Promise.all(
        (await fs.readdir(path)).map(async (filename) => {
          const { size } = await fs.stat(join(path, filename))
          return { filename, size, lastModified: 1000 }
        })
      ),
  }
  setUpPhone('android', { FileAccess: native })
  return { native, store: jest.requireActual<typeof Adapter>('./fileStore').createFileStore() }
}

test('a written file can be read, listed and loaded by URI', async () => {
  const { store } = setUp()

  await store.write('audio', 'a.mp3', BYTES)

  expect(await store.read('audio', 'a.mp3')).toEqual(BYTES)
  expect(await store.list('audio')).toEqual([{ name: 'a.mp3', sizeBytes: 4, modifiedAtMs: 1000 }])
  expect(await store.getUri('audio', 'a.mp3')).toBe(`file://${cacheDirectory}/audio/a.mp3`)
})

test('a directory that the system has purged is empty', async () => {
  const { store } = setUp()

  await store.remove('audio', 'a.mp3')
  await store.clear('audio')

  expect(await store.list('audio')).toEqual([])
  expect(await store.read('audio', 'a.mp3')).toBeNull()
  expect(await store.getUri('audio', 'a.mp3')).toBeNull()
})

test('concurrent writes to a new directory keep their own contents', async () => {
  const { store } = setUp()

  await Promise.all([store.write('audio', 'a', BYTES), store.write('audio', 'b', Uint8Array.of(1))])

  expect([await store.read('audio', 'a'), await store.read('audio', 'b')]).toEqual([
    BYTES,
    Uint8Array.of(1),
  ])
})

test('an interrupted write leaves no truncated file', async () => {
  const { native, store } = setUp()
  native.writeFile.mockImplementation(async (path) => {
    await fs.writeFile(path, 'x')
    throw new Error('disk full')
  })

  await expect(store.write('audio', 'a.mp3', BYTES)).rejects.toThrow('disk full')

  expect(await store.list('audio')).toEqual([])
})

test('clearing also removes a file that was still being written', async () => {
  const { store } = setUp()

  await Promise.all([store.write('avatars', 'a.jpg', BYTES), store.clear('avatars')])

  expect(await store.list('avatars')).toEqual([])
})
