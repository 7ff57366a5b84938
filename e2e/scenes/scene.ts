import type { AppDriver } from '../support/appDriver'

/** One screen in one state. Screenshots and accessibility checks visit every scene. */
export interface Scene {
  /** Names the screenshot files, such as `player-offline`. */
  name: string
  /** The app has failed to start, so it has no language setting and stays in English. */
  isStartupFailure?: boolean
  /** Starts from a blank page, in English, and resolves when the state is on screen. */
  show(app: AppDriver): Promise<void>
}
