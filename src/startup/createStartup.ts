import { createStore } from 'zustand/vanilla'

import { UnreadableSessionKeyError } from '@/features/auth/sessionKey'
import type { CrashReporter } from '@/platform/crashReporter'
import type { Services } from '@/services/createServices'
import type { ReadonlyStore } from '@/utils/store'

interface StartupState {
  services: Services | null
  /** Why the latest attempt failed. */
  failure: 'unreadableSessionKey' | 'other' | null
}

/** Shares one set of services between the screens and the headless task of a process. */
export interface Startup {
  state: ReadonlyStore<StartupState>
  /** Resolves to null on a failure; the next call then tries again. */
  loadServices(): Promise<Services | null>
}

export function createStartup(
  createServices: () => Promise<Services>,
  crashReporter: CrashReporter
): Startup {
  const state = createStore<StartupState>(() => ({ services: null, failure: null }))
  let attempt: Promise<Services | null> | null = null

  function handleSuccess(services: Services): Services {
    state.setState({ services, failure: null })
    return services
  }

  function handleFailure(error: unknown): null {
    attempt = null
    crashReporter.reportError(error)
    const isKeyError = error instanceof UnreadableSessionKeyError
    state.setState({ failure: isKeyError ? 'unreadableSessionKey' : 'other' })
    return null
  }

  return {
    state,
    loadServices: () => (attempt ??= createServices().then(handleSuccess, handleFailure)),
  }
}
