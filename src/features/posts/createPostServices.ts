import { createConnection, type Connection } from '@/api/connection'
import type { Auth } from '@/features/auth/createAuth'
import { loadReactionOutbox, type ReactionOutbox } from '@/features/reactions/reactionOutbox'
import { loadReadMarkers } from '@/features/reactions/readMarkers'
import { createAvatarCache } from '@/features/sources/avatarCache'
import { loadSourceStore } from '@/features/sources/sourceStore'
import type { AvatarCache, SourceCatalog } from '@/features/sources/types'
import type { AccountContext } from '@/services/context'

import { createSync } from './createSync'
import { loadCursorStore } from './cursorStore'
import { loadPostStore } from './postStore'
import type { PostStore, Sync } from './types'

export interface PostServices {
  connection: Connection
  sources: SourceCatalog
  avatars: AvatarCache
  posts: PostStore
  sync: Sync
  outbox: ReactionOutbox
}

/** Loads everything between the server and the player. Posts arrive only after `sync.start()`. */
export async function createPostServices(
  context: AccountContext & { auth: Pick<Auth, 'getCredentials'> }
): Promise<PostServices> {
  const connection = createConnection(context, context.auth.getCredentials(context.session))
  const [sources, posts, cursors] = await Promise.all([
    loadSourceStore({ ...context, connection }),
    loadPostStore(context),
    loadCursorStore(context),
  ])
  const syncContext = { ...context, connection, sources, posts, cursors }
  const [outbox, readMarkers] = await Promise.all([
    loadReactionOutbox(syncContext),
    loadReadMarkers(syncContext),
  ])
  return {
    connection,
    sources,
    posts,
    outbox,
    avatars: createAvatarCache(syncContext),
    sync: createSync({ ...syncContext, outbox, readMarkers }),
  }
}
