import type { AccountLifecycle, AccountState } from './accountLifecycle'
import type { AppContext } from './context'

function isSignedIn({ services, loadError }: AccountState): boolean {
  return services !== null || loadError !== null
}

/** Keeps the system's fetch schedule in step with the settings. Returns the task that it runs. */
export function scheduleBackgroundFetch(
  { platform, storage, appSettings }: AppContext,
  account: AccountLifecycle
): () => Promise<void> {
  const { backgroundFetch, crashReporter } = platform

  async function runBackgroundFetch(): Promise<void> {
    if (account.state.getState().loadError) await account.reload()
    const { services } = account.state.getState()
    if (!services) return
    await services.sync.runBackgroundFetch()
    await services.batchNotifier.flush()
    await storage.flush()
  }

  function updateSchedule(): void {
    const update = isSignedIn(account.state.getState())
      ? backgroundFetch.schedule(appSettings.getState().fetchMinutes, runBackgroundFetch)
      : backgroundFetch.cancel()
    update.catch(crashReporter.reportError)
  }

  updateSchedule()
  account.state.subscribe((current, previous) => {
    if (isSignedIn(current) !== isSignedIn(previous)) updateSchedule()
  })
  appSettings.subscribe(({ fetchMinutes }, previous) => {
    if (fetchMinutes !== previous.fetchMinutes) updateSchedule()
  })
  return runBackgroundFetch
}
