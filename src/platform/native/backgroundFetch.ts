import NetInfo from '@react-native-community/netinfo'
import { Platform } from 'react-native'
import NativeFetch from 'react-native-background-fetch'

import type { BackgroundFetch } from '../backgroundFetch'
import type { CrashReporter } from '../crashReporter'
import type { System } from '../system'

type FetchTask = () => Promise<void>

export function createBackgroundFetch(
  appState: System['appState'],
  crashReporter: CrashReporter
): BackgroundFetch {
  let deferredSchedule: { intervalMinutes: number; task: FetchTask } | null = null

  async function schedule(intervalMinutes: number, task: FetchTask): Promise<void> {
    // On Android, configuring ends the running job, which may be what started this process.
    // The stored schedule stays in force until the app is opened.
    if (Platform.OS === 'android' && !appState.getState().isForeground) {
      deferredSchedule = { intervalMinutes, task }
      return
    }
    deferredSchedule = null
    try {
      await NativeFetch.configure(
        {
          minimumFetchInterval: intervalMinutes,
          requiredNetworkType: NativeFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        (taskId) => void runFetchTask(taskId, task, crashReporter),
        (taskId) => NativeFetch.finish(taskId)
      )
    } catch (error) {
      // iOS rejects when the user has turned off Background App Refresh, which is not a fault.
      if ((await NativeFetch.status()) === NativeFetch.STATUS_AVAILABLE) throw error
    }
  }

  appState.subscribe(({ isForeground }) => {
    if (!isForeground || !deferredSchedule) return
    const { intervalMinutes, task } = deferredSchedule
    schedule(intervalMinutes, task).catch(crashReporter.reportError)
  })

  return {
    schedule,
    async cancel() {
      deferredSchedule = null
      await NativeFetch.stop()
    },
  }
}

/** Registers the task that Android runs when the app has no activity. Call it at start-up. */
export function registerHeadlessFetch(task: FetchTask, crashReporter: CrashReporter): void {
  NativeFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) NativeFetch.finish(taskId)
    else await runFetchTask(taskId, task, crashReporter)
  })
}

async function runFetchTask(
  taskId: string,
  task: FetchTask,
  crashReporter: CrashReporter
): Promise<void> {
  try {
    // A suspended app receives no connectivity events.
    await NetInfo.refresh()
    await task()
  } catch (error) {
    crashReporter.reportError(error)
  } finally {
    NativeFetch.finish(taskId)
  }
}
