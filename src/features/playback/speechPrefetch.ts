import type { SleepTimer } from '@/features/modes/sleepTimer'
import { NO_UPCOMING_SPEECH, type Speaker, type UpcomingSpeech } from '@/features/voices/types'
import type { AccountContext } from '@/services/context'

import type { Playlist } from './playlist'
import { isSpeechActive, type Player } from './types'

/** Tells the speaker what Play, Next and skip-channel would speak, whenever that changes. */
export function startSpeechPrefetch(
  dependencies: AccountContext & { speaker: Speaker; player: Player; sleepTimer: SleepTimer },
  playlist: Playlist
): void {
  const { platform, readingRules, speaker, player, sleepTimer, onClose } = dependencies
  const { appState } = platform.system
  let preparedJson = JSON.stringify(NO_UPCOMING_SPEECH)
  let isScheduled = false

  const isActive = (): boolean => isSpeechActive(player.state.getState().status)

  function isPrefetchDue(): boolean {
    if (isActive()) return sleepTimer.state.getState().remainingPostCount !== 1
    // A background fetch must not spend the user's cloud characters.
    return appState.getState().isForeground
  }

  function getUpcomingSpeech(): UpcomingSpeech {
    if (!isPrefetchDue()) return NO_UPCOMING_SPEECH
    const upcoming = playlist.getUpcomingSpeech()
    return isActive() ? { ...upcoming, play: null } : upcoming
  }

  function prepare(): void {
    isScheduled = false
    if (isPrefetchDue() && !playlist.prepareUpcomingSpeech()) return schedule()
    const upcoming = getUpcomingSpeech()
    const json = JSON.stringify(upcoming)
    if (json === preparedJson) return
    preparedJson = json
    speaker.prepare(upcoming)
  }

  /**
   * One command publishes several intermediate states; only the last is worth a request. Building
   * the upcoming scripts takes tasks of its own, so that it does not delay the loaded post.
   */
  function schedule(): void {
    if (!isScheduled) platform.clock.setTimer(prepare, 0)
    isScheduled = true
  }

  player.state.subscribe((current, previous) => {
    if (current.status !== previous.status || current.segments !== previous.segments) schedule()
  })
  playlist.changes.subscribe(schedule)
  sleepTimer.state.subscribe(schedule)
  onClose(readingRules.subscribe(schedule))
  onClose(appState.subscribe(schedule))
  schedule()
}
