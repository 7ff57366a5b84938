import type { CancelTimer, Clock } from '@/platform/clock'
import type { FileStore } from '@/platform/fileStore'
import type { Storage } from '@/storage/openStorage'

import type { AccountDataContext, AppContext } from './context'

export interface OpenAccountContext {
  context: AccountDataContext
  close(): void
}

export function openAccountContext(appContext: AppContext, storage: Storage): OpenAccountContext {
  const { platform } = appContext
  const scope = storage.openScope('account')
  const cleanUps: (() => void)[] = []
  const timers = new Set<CancelTimer>()
  let isClosed = false

  const clock: Clock = {
    ...platform.clock,
    setTimer(callback, delayMs) {
      if (isClosed) return () => {}
      const cancelTimer = platform.clock.setTimer(() => {
        timers.delete(cancelTimer)
        callback()
      }, delayMs)
      timers.add(cancelTimer)
      return () => {
        timers.delete(cancelTimer)
        cancelTimer()
      }
    },
  }

  const fileStore: FileStore = {
    ...platform.fileStore,
    async write(directory, name, bytes) {
      if (isClosed) return
      await platform.fileStore.write(directory, name, bytes)
      // A sign-out during the write has already cleared the directory.
      if (isClosed) await platform.fileStore.remove(directory, name)
    },
  }

  return {
    context: {
      ...appContext,
      platform: { ...platform, clock, fileStore },
      storage: scope,
      onClose(cleanUp) {
        // After one service fails to load, those that load in parallel still register theirs.
        if (isClosed) cleanUp()
        else cleanUps.push(cleanUp)
      },
    },
    close() {
      for (const cleanUp of cleanUps.splice(0).reverse()) cleanUp()
      isClosed = true
      for (const cancelTimer of timers) cancelTimer()
      scope.close()
    },
  }
}
