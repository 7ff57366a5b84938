import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import type { Auth } from '@/features/auth/createAuth'
import type { ActiveSession } from '@/features/auth/types'
import { FILE_DIRECTORIES } from '@/platform/fileStore'
import type { Storage } from '@/storage/openStorage'
import type { ReadonlyStore } from '@/utils/store'
import { createTaskQueue } from '@/utils/taskQueue'

import { openAccountContext, type OpenAccountContext } from './accountContext'
import type { AccountContext, AccountDataContext, AppContext } from './context'
import type { AccountServices } from './createAccountServices'
import { startRetainedDataExpiry } from './retainedData'

const OWNER_KEY = 'ownerUserId'

export interface AccountState {
  /** Null while nobody is signed in. */
  services: AccountServices | null
  /** Set if the account's data could not be opened. */
  loadError: Error | null
  /** Whether the data kept while `services` is null holds text with an auto-delete time. */
  hasExpiringText: boolean
}

const EMPTY_STATE: AccountState = { services: null, loadError: null, hasExpiringText: false }

export interface AccountLifecycle {
  state: ReadonlyStore<AccountState>
  /** Opens the account's data again, unless its services are running. */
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
  const { crashReporter, fileStore } = context.platform
  const state = createStore(() => EMPTY_STATE)
  const runTask = createTaskQueue()
  let openContext: OpenAccountContext | null = null

  async function wipeAccountData(): Promise<void> {
    await Promise.all([
      storage.wipeScope('account'),
      ...FILE_DIRECTORIES.map((directory) => fileStore.clear(directory)),
    ])
  }

  function closeContext(): void {
    openContext?.close()
    openContext = null
  }

  function replaceContext(): AccountDataContext {
    closeContext()
    openContext = openAccountContext(context, storage)
    return openContext.context
  }

  async function openAccount(session: ActiveSession): Promise<AccountServices> {
    const accountContext = { ...replaceContext(), session }
    // A revoked session leaves its data behind, which only the same account may open.
    const { userId } = session.account
    if ((await accountContext.storage.get(OWNER_KEY, z.string())) !== String(userId)) {
      await wipeAccountData()
      accountContext.storage.set(OWNER_KEY, String(userId))
    }
    return createAccountServices(accountContext)
  }

  async function retainAccountData(loadError: Error | null): Promise<void> {
    const dataContext = replaceContext()
    // Background runs stay scheduled until the data has been read.
    if (state.getState().services) state.setState({ services: null, hasExpiringText: true })
    let hasExpiringText = true
    try {
      hasExpiringText = await startRetainedDataExpiry(dataContext)
    } catch (error) {
      crashReporter.reportError(error)
    }
    state.setState({ loadError, hasExpiringText })
  }

  async function applySession(): Promise<void> {
    const { session } = auth.state.getState()
    if (!session) return retainAccountData(null)
    if (session.id === state.getState().services?.session.id) return
    try {
      state.setState({ ...EMPTY_STATE, services: await openAccount(session) })
    } catch (cause) {
      crashReporter.reportError(cause)
      await retainAccountData(new Error('Account failed to open', { cause }))
    }
  }

  const reload = (): Promise<void> => runTask(applySession)

  async function signOut(): Promise<void> {
    await runTask(async () => {
      closeContext()
      // The wipe comes first: a process killed in between must not leave data with no session.
      try {
        await wipeAccountData()
      } finally {
        // A full disk delays this write indefinitely, so the queue does not wait for it.
        void auth.signOut()
        state.setState(EMPTY_STATE)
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
