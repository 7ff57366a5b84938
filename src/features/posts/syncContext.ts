import type { Connection } from '@/api/connection'
import type { SourceCatalog } from '@/features/sources/types'
import type { AccountContext } from '@/services/context'

import type { CursorStore } from './cursorStore'
import type { WritablePostStore } from './types'

/** What the parts of the sync and of the outbox share. */
export interface SyncContext extends AccountContext {
  connection: Connection
  sources: SourceCatalog
  posts: WritablePostStore
  cursors: CursorStore
}
