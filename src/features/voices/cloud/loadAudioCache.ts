import type { Platform } from '@/platform/platform'

/** Two to three hours of speech. */
const MAX_CACHE_BYTES = 50 * 1024 * 1024

/** Synthesised audio on disk. The least recently used files are evicted first. */
export interface AudioCache {
  has(key: string): boolean
  /** Resolves to null if the file is gone or unreadable. */
  read(key: string): Promise<Uint8Array | null>
  /** Never rejects: a failed write only means that the audio is requested again. */
  write(key: string, bytes: Uint8Array): Promise<void>
  remove(key: string): void
}

export async function loadAudioCache(
  { fileStore, crashReporter }: Pick<Platform, 'fileStore' | 'crashReporter'>,
  maxBytes = MAX_CACHE_BYTES
): Promise<AudioCache> {
  /** In order of use, least recent first. */
  const sizesByKey = new Map<string, number>()
  let totalBytes = 0

  function markUsed(key: string, sizeBytes: number): void {
    totalBytes += sizeBytes - (sizesByKey.get(key) ?? 0)
    sizesByKey.delete(key)
    sizesByKey.set(key, sizeBytes)
  }

  function remove(key: string): void {
    totalBytes -= sizesByKey.get(key) ?? 0
    sizesByKey.delete(key)
    fileStore.remove('audio', key).catch(crashReporter.reportError)
  }

  const files = await fileStore.list('audio').catch(() => [])
  files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
  for (const { name, sizeBytes } of files) markUsed(name, sizeBytes)

  return {
    has: (key) => sizesByKey.has(key),
    async read(key) {
      const bytes = await fileStore.read('audio', key).catch(() => null)
      if (bytes && sizesByKey.has(key)) markUsed(key, bytes.length)
      return bytes
    },
    async write(key, bytes) {
      try {
        await fileStore.write('audio', key, bytes)
      } catch {
        return
      }
      markUsed(key, bytes.length)
      for (const oldestKey of sizesByKey.keys()) {
        if (totalBytes <= maxBytes) break
        remove(oldestKey)
      }
    },
    remove,
  }
}
