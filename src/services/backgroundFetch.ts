import type { AccountLifecycle } from './accountLifecycle'
import type { AppContext } from './context'

/** Keeps the system's fetch schedule in step with the settings. Returns the task that it runs. */
export function scheduleBackgroundFetch(
  { platform, storage, appSettings }: AppContext,
  account: AccountLifecycle
): () => Promise<void> {
  const { backgroundFetch, crashReporter } = platform

  async function runBackgroundFetch(): Promise<void> {
    const { services } = account.state.getState()
    if (!services) return
    await services.sync.runBackgroundFetch()
    await services.batchNotifier.flush()
    await storage.flush()
  }

  function updateSchedule(): void {
    const update = account.state.getState().services
      ? backgroundFetch.schedule(appSettings.getState().fetchMinutes, runBackgroundFetch)
      : backgroundFetch.cancel()
    update.catch(crashReporter.reportError)
  }

  updateSchedule()
  account.state.subscribe(({ services }, previous) => {
    if (services !== previous.services) updateSchedule()
  })
  appSettings.subscribe(({ fetchMinutes }, previous) => {
    if (fetchMinutes !== previous.fetchMinutes) updateSchedule()
  })
  return runBackgroundFetch
}
