import type { AccountLifecycle, AccountState } from './accountLifecycle'
import type { AppContext } from './context'

function needsBackgroundRuns({ services, loadError, hasExpiringText }: AccountState): boolean {
  return services !== null || loadError !== null || hasExpiringText
}

/** Keeps the system's fetch schedule in step with the settings. Returns the task that it runs. */
export function scheduleBackgroundFetch(
  { platform, storage, appSettings }: AppContext,
  account: AccountLifecycle
): () => Promise<void> {
  const { backgroundFetch, crashReporter } = platform

  async function runBackgroundFetch(): Promise<void> {
    // This retries a failed load, and erases the expired text of an account that has no session.
    await account.reload()
    const { services } = account.state.getState()
    if (services) {
      // The deadline timers check once a minute, which is longer than a background run.
      services.sync.removeExpiredPosts()
      await services.history.eraseExpiredPreviews()
      await services.sync.runBackgroundFetch()
      await services.batchNotifier.flush()
    }
    await storage.flush()
  }

  /** Cancelling ends a running job on Android, so the job's writes come first. */
  async function cancelSchedule(): Promise<void> {
    await storage.flush()
    if (!needsBackgroundRuns(account.state.getState())) await backgroundFetch.cancel()
  }

  function updateSchedule(): void {
    const update = needsBackgroundRuns(account.state.getState())
      ? backgroundFetch.schedule(appSettings.getState().fetchMinutes, runBackgroundFetch)
      : cancelSchedule()
    update.catch(crashReporter.reportError)
  }

  updateSchedule()
  account.state.subscribe((current, previous) => {
    if (needsBackgroundRuns(current) !== needsBackgroundRuns(previous)) updateSchedule()
  })
  appSettings.subscribe(({ fetchMinutes }, previous) => {
    if (fetchMinutes !== previous.fetchMinutes) updateSchedule()
  })
  return runBackgroundFetch
}
