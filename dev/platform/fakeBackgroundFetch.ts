import type { BackgroundFetch } from '@/platform/backgroundFetch'

export interface FakeBackgroundFetch extends BackgroundFetch {
  /** Null while nothing is scheduled. */
  getIntervalMinutes(): number | null
  /** Runs the scheduled task, as the system would. */
  runTask(): Promise<void>
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let scheduled: { intervalMinutes: number; task: () => Promise<void> } | null = null
  return {
    schedule(intervalMinutes, task) {
      scheduled = { intervalMinutes, task }
      return Promise.resolve()
    },
    cancel() {
      scheduled = null
      return Promise.resolve()
    },
    getIntervalMinutes: () => scheduled?.intervalMinutes ?? null,
    runTask: async () => scheduled?.task(),
  }
}
