import { fromByteArray, toByteArray } from 'base64-js'
import { Dirs, FileSystem } from 'react-native-file-access'

import { createTaskQueue } from '@/utils/taskQueue'

import type { FileDirectory, FileStore } from '../fileStore'

/** A file is written under this name and then renamed, so a kill never leaves it truncated. */
const TEMPORARY_NAME = '.partial'

/** The files are in the cache directory, which neither system backs up. */
export function createFileStore(): FileStore {
  // The library runs its calls on concurrent threads, so a write could outlive a later `clear`.
  const runTask = createTaskQueue()

  return {
    async list(directory) {
      const path = getDirectoryPath(directory)
      if (!(await FileSystem.exists(path))) return []
      return (await FileSystem.statDir(path))
        .filter(({ filename }) => filename !== TEMPORARY_NAME)
        .map((file) => ({
          name: file.filename,
          sizeBytes: file.size,
          modifiedAtMs: file.lastModified,
        }))
    },
    read: (directory, name) => runTask(() => readFile(getFilePath(directory, name))),
    async getUri(directory, name) {
      const path = getFilePath(directory, name)
      return (await FileSystem.exists(path)) ? `file://${path}` : null
    },
    write: (directory, name, bytes) => runTask(() => writeFile(directory, name, bytes)),
    remove: (directory, name) => runTask(() => removePath(getFilePath(directory, name))),
    clear: (directory) => runTask(() => removePath(getDirectoryPath(directory))),
  }
}

function getDirectoryPath(directory: FileDirectory): string {
  return `${Dirs.CacheDir}/${directory}`
}

function getFilePath(directory: FileDirectory, name: string): string {
  return `${getDirectoryPath(directory)}/${name}`
}

async function readFile(path: string): Promise<Uint8Array | null> {
  if (!(await FileSystem.exists(path))) return null
  return toByteArray(await FileSystem.readFile(path, 'base64'))
}

async function writeFile(directory: FileDirectory, name: string, bytes: Uint8Array): Promise<void> {
  const directoryPath = getDirectoryPath(directory)
  if (!(await FileSystem.exists(directoryPath))) await FileSystem.mkdir(directoryPath)
  const temporaryPath = getFilePath(directory, TEMPORARY_NAME)
  await FileSystem.writeFile(temporaryPath, fromByteArray(bytes), 'base64')
  await FileSystem.mv(temporaryPath, getFilePath(directory, name))
}

async function removePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path)
}
