import { createStore } from 'zustand/vanilla'

import type { CrashReporter } from '@/platform/crashReporter'
import type { Services } from '@/services/createServices'
import type { ReadonlyStore } from '@/utils/store'

interface StartupState {
  services: Services | null
  hasFailed: boolean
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
  const state = createStore<StartupState>(() => ({ services: null, hasFailed: false }))
  let attempt: Promise<Services | null> | null = null

  function handleSuccess(services: Services): Services {
    state.setState({ services, hasFailed: false })
    return services
  }

  function handleFailure(error: unknown): null {
    attempt = null
    crashReporter.reportError(error)
    state.setState({ hasFailed: true })
    return null
  }

  return {
    state,
    loadServices: () => (attempt ??= createServices().then(handleSuccess, handleFailure)),
  }
}
