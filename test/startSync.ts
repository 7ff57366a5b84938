import type { ClientFrame } from '@/api/generated'
import { createAuth } from '@/features/auth/createAuth'
import { createPostServices } from '@/features/posts/createPostServices'
import { getPostKey } from '@/features/posts/types'
import { openAccountContext } from '@/services/accountContext'
import { loadAppContext } from '@/services/loadAppContext'
import { openStorage } from '@/storage/openStorage'

import { createFixtureServer } from '../dev/fixtureServer/createFixtureServer'
import { LOGIN_CODE } from '../dev/fixtureServer/fixtures'
import { createTestPlatform } from './createTestPlatform'
import { createVirtualClock } from './fakes/virtualClock'

/** Chats of the default fixture account, with their unread message ids. */
export const WORLD_BRIEFING = -1000000001001 // 101 to 109
export const TECH_DAILY = -1000000001002 // 201 to 206
export const RUNNING_CLUB = -1000000001005 // 500 to 508; 503 to 505 are an album
export const TRANSIT_ALERTS = -1000000001010 // Forbids reactions.
export const BOOK_CIRCLE = -4013 // A basic group.
/** The `backlog` account's only chat: 1 to 50,000, a minute apart. */
export const HARBOUR_LOG = -1000000200001

export type Environment = ReturnType<typeof createEnvironment>

/** What outlives the app's process: the phone and the server. */
export function createEnvironment() {
  const clock = createVirtualClock()
  const server = createFixtureServer(clock)
  const platform = createTestPlatform({ clock, network: server.network })
  const listRequests = <Type extends ClientFrame['type']>(type: Type) =>
    server.requests.filter(
      (frame): frame is Extract<ClientFrame, { type: Type }> => frame.type === type
    )
  return { clock, server, platform, listRequests }
}

export async function startAuth(environment = createEnvironment()) {
  const storage = await openStorage(environment.platform)
  const appContext = await loadAppContext(environment.platform, storage.openScope('app'))
  return { ...environment, storage, appContext, auth: await createAuth(appContext) }
}

interface Options {
  environment?: Environment
  accountName?: string
  /** The sources to select, in play order. */
  chatIds?: number[]
  cacheLimit?: number
}

/** Starts the post services against the fixture server, signing in if the phone has no session. */
export async function startSync({ environment, accountName, chatIds, cacheLimit }: Options = {}) {
  const app = await startAuth(environment)
  const { appContext, auth, clock, server, storage } = app
  const account = server.getAccount(accountName)
  if (cacheLimit) appContext.appSettings.setState({ cacheLimit })
  if (!auth.state.getState().session) {
    await auth.requestCode(account.fixture.phone)
    await auth.submitCode(LOGIN_CODE)
  }
  const { context: dataContext, close } = openAccountContext(appContext, storage)
  const context = { ...dataContext, session: auth.state.getState().session! }
  const services = await createPostServices({ ...context, auth })
  const { outbox, posts, sources, sync } = services
  sync.start()

  async function select(selectedIds: number[]) {
    await clock.waitFor(sources.refresh())
    sources.save(selectedIds.map((chatId) => ({ chatId, language: null, autoReact: null })))
    await clock.advance(0)
  }

  if (chatIds) await select(chatIds)
  await clock.advance(0)

  return {
    ...app,
    ...services,
    account,
    context,
    select,
    getQueue: (chatId: number) =>
      posts.state
        .getState()
        .queues.get(chatId)
        ?.map((post) => post.messageId) ?? [],
    /** Finishes a post as the player does. */
    hear(chatId: number, messageId: number) {
      const key = getPostKey({ chatId, messageId })
      const post = posts.get(key)!
      posts.batch(() => {
        posts.update(key, { status: 'heard' })
        outbox.enqueueReaction(post)
      })
    },
    /** Ends the process once its writes are on disk. */
    async stop() {
      await context.storage.flush()
      close()
    },
  }
}
