import { toByteArray } from 'base64-js'

import { ApiError } from '@/api/ApiError'
import type { Connection } from '@/api/connection'
import type { Platform } from '@/platform/platform'

import type { AvatarCache, SourceCatalog } from './types'

const MAX_CONCURRENT_DOWNLOADS = 3
/** About three screens of rows. A fast scroll would otherwise download every avatar it passed. */
const MAX_WAITING_DOWNLOADS = 40

export function createAvatarCache({
  platform: { crashReporter, fileStore },
  connection,
  sources,
}: {
  platform: Platform
  connection: Pick<Connection, 'request'>
  sources: SourceCatalog
}): AvatarCache {
  const lookups = new Map<string, Promise<string | null>>()
  const waitingDownloads: ((isAdmitted: boolean) => void)[] = []
  let activeDownloadCount = 0

  /** Resolves to false if newer downloads displaced this one. */
  function acquireSlot(): Promise<boolean> {
    if (activeDownloadCount < MAX_CONCURRENT_DOWNLOADS) {
      activeDownloadCount += 1
      return Promise.resolve(true)
    }
    if (waitingDownloads.length >= MAX_WAITING_DOWNLOADS) waitingDownloads.shift()?.(false)
    return new Promise((resolve) => waitingDownloads.push(resolve))
  }

  function releaseSlot(): void {
    const admitNewest = waitingDownloads.pop()
    if (admitNewest) admitNewest(true)
    else activeDownloadCount -= 1
  }

  async function loadUri(chatId: number, photoId: string): Promise<string | null> {
    const fileName = getFileName(chatId, photoId)
    const cachedUri = await fileStore.getUri('avatars', fileName)
    if (cachedUri !== null || !(await acquireSlot())) return cachedUri
    try {
      const source = await sources.resolveRef(chatId)
      const { jpegBase64 } = await connection.request({ type: 'avatar.get', source, photoId })
      if (jpegBase64 === null) return null
      await fileStore.write('avatars', fileName, toByteArray(jpegBase64))
      return await fileStore.getUri('avatars', fileName)
    } finally {
      releaseSlot()
    }
  }

  sources.listing.subscribe((_, previous) => {
    for (const { chatId, photoId } of previous.sources) {
      if (photoId !== null && photoId !== sources.get(chatId)?.photoId) {
        fileStore.remove('avatars', getFileName(chatId, photoId)).catch(crashReporter.reportError)
      }
    }
  })

  return {
    async getUri({ chatId, photoId }) {
      if (photoId === null) return null
      const fileName = getFileName(chatId, photoId)
      const lookup =
        lookups.get(fileName) ??
        loadUri(chatId, photoId)
          .catch((error: unknown) => {
            if (!(error instanceof ApiError)) crashReporter.reportError(error)
            return null
          })
          .finally(() => lookups.delete(fileName))
      lookups.set(fileName, lookup)
      return lookup
    },
  }
}

function getFileName(chatId: number, photoId: string): string {
  return `chat${chatId}_${photoId}.jpg`
}
