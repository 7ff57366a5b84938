import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import type { Auth } from '@/features/auth/createAuth'
import type { ActiveSession } from '@/features/auth/types'
import { FILE_DIRECTORIES } from '@/platform/fileStore'
import type { Storage } from '@/storage/openStorage'
import type { ReadonlyStore } from '@/utils/store'
import { createTaskQueue } from '@/utils/taskQueue'

import { openAccountContext, type OpenAccountContext } from './accountContext'
import type { AccountContext, AppContext } from './context'
import type { AccountServices } from './createAccountServices'

const OWNER_KEY = 'ownerUserId'

export interface AccountState {
  /** Null while nobody is signed in. */
  services: AccountServices | null
  /** Set if the account's data could not be opened. */
  loadError: Error | null
}

export interface AccountLifecycle {
  state: ReadonlyStore<AccountState>
  /** Opens the account's data again after `loadError`. */
  reload(): Promise<void>
  signOut(): Promise<void>
}

interface Dependencies {
  context: AppContext
  storage: Storage
  auth: Pick<Auth, 'state' | 'signOut'>
  createAccountServices(context: AccountContext): Promise<AccountServices>
}

/** Starts the account's services when a session begins, and closes them when it ends. */
export async function createAccountLifecycle({
  context,
  storage,
  auth,
  createAccountServices,
}: Dependencies): Promise<AccountLifecycle> {
  const state = createStore<AccountState>(() => ({ services: null, loadError: null }))
  const runTask = createTaskQueue()
  let openContext: OpenAccountContext | null = null

  async function wipeAccountData(): Promise<void> {
    await Promise.all([
      storage.wipeScope('account'),
      ...FILE_DIRECTORIES.map((directory) => context.platform.fileStore.clear(directory)),
    ])
  }

  function closeContext(): void {
    openContext?.close()
    openContext = null
  }

  async function openAccount(session: ActiveSession): Promise<AccountServices> {
    openContext = openAccountContext(context, storage, session)
    const accountContext = openContext.context
    // A revoked session leaves its data behind, which only the same account may open.
    const { userId } = session.account
    if ((await accountContext.storage.get(OWNER_KEY, z.string())) !== String(userId)) {
      await wipeAccountData()
      accountContext.storage.set(OWNER_KEY, String(userId))
    }
    return createAccountServices(accountContext)
  }

  async function applySession(): Promise<void> {
    closeContext()
    const { session } = auth.state.getState()
    state.setState({ services: session && (await openAccount(session)), loadError: null })
  }

  function reload(): Promise<void> {
    return runTask(applySession).catch((cause: unknown) => {
      closeContext()
      context.platform.crashReporter.reportError(cause)
      state.setState({ services: null, loadError: new Error('Account failed to open', { cause }) })
    })
  }

  async function signOut(): Promise<void> {
    await runTask(async () => {
      closeContext()
      // The wipe comes first: a process killed in between must not leave data with no session.
      try {
        await wipeAccountData()
      } finally {
        // A full disk delays this write indefinitely, so the queue does not wait for it.
        void auth.signOut()
        state.setState({ services: null, loadError: null })
      }
    })
    await context.storage.flush()
  }

  // The connection opens while the data loads, so the server can end the session during the load.
  auth.state.subscribe(({ session }, previous) => {
    if (session?.id !== previous.session?.id) void reload()
  })
  await reload()

  return { state, reload, signOut }
}
