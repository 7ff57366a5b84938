export interface BackgroundFetch {
  /** Runs `task` about every `intervalMinutes`, when the system allows. Replaces the schedule. */
  schedule(intervalMinutes: number, task: () => Promise<void>): Promise<void>
  cancel(): Promise<void>
}
