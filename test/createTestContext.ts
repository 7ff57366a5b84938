import type { ActiveSession } from '@/features/auth/types'
import { openAccountContext } from '@/services/accountContext'
import { loadAppContext } from '@/services/loadAppContext'
import { openStorage } from '@/storage/openStorage'

import { createTestPlatform } from './createTestPlatform'

const TEST_SESSION: ActiveSession = {
  id: 'session-1',
  account: { userId: 1, name: 'Test User', maskedPhone: '+1 ••• ••• 0100' },
  serverUrl: 'https://earshot.test',
}

/** The contexts that services are created from, with real storage over the platform's fakes. */
export async function createTestContext(platform = createTestPlatform(), session = TEST_SESSION) {
  const storage = await openStorage(platform)
  const appContext = await loadAppContext(platform, storage.openScope('app'))
  const { context: dataContext, close } = openAccountContext(appContext, storage)
  const context = { ...dataContext, session }

  return {
    platform,
    clock: platform.clock,
    appContext,
    context,
    close,
    /** Closes this context and opens another over the same stored data. */
    async restart(): Promise<typeof context> {
      close()
      await context.storage.flush()
      return (await createTestContext(platform, session)).context
    },
  }
}
