import { createStore } from 'zustand/vanilla'

import { isSpeechActive, type Player, type PlayerState } from '@/features/playback/types'
import type { Speaker } from '@/features/voices/types'
import type { CancelTimer } from '@/platform/clock'
import type { AccountContext } from '@/services/context'
import { MINUTE_MS, SECOND_MS } from '@/utils/duration'
import type { ReadonlyStore } from '@/utils/store'

const FADE_DURATION_MS = 20 * SECOND_MS
const FADE_STEP_MS = 250
/** The last sentence stays audible, because finishing it can mark a post as heard. */
const MIN_FADE_VOLUME = 0.2

/** Both are null unless a countdown is running. */
export interface SleepTimerState {
  /** On the monotonic clock. */
  deadlineMs: number | null
  remainingPostCount: number | null
}

export interface SleepTimer {
  state: ReadonlyStore<SleepTimerState>
}

const STOPPED_STATE: SleepTimerState = { deadlineMs: null, remainingPostCount: null }

/** The countdown continues through a call, which the user did not ask for. */
function isSessionRunning({ status, isInterrupted }: PlayerState): boolean {
  return isSpeechActive(status) || status === 'waiting' || isInterrupted
}

/** Counts down the limit in `modeSettings`, from the start on each Play and on each change. */
export function createSleepTimer(
  dependencies: AccountContext & { player: Player; speaker: Speaker }
): SleepTimer {
  const { platform, modeSettings, player, speaker, onClose } = dependencies
  const { clock } = platform
  const state = createStore(() => STOPPED_STATE)
  let cancelTimer: CancelTimer | undefined
  let withdrawPause: (() => void) | null = null

  function stopCountdown(): void {
    cancelTimer?.()
    withdrawPause?.()
    withdrawPause = null
    speaker.setVolume(1)
    state.setState(STOPPED_STATE, true)
  }

  function restartCountdown(): void {
    stopCountdown()
    const { sleepKind, sleepValue } = modeSettings.getState()
    if (sleepKind === 'count') state.setState({ remainingPostCount: sleepValue })
    if (sleepKind === 'minutes') {
      state.setState({ deadlineMs: clock.getMonotonicMs() + sleepValue * MINUTE_MS })
      checkDeadline()
    }
  }

  function checkDeadline(): void {
    const { deadlineMs } = state.getState()
    if (deadlineMs === null || withdrawPause) return
    cancelTimer?.()
    const remainingMs = deadlineMs - clock.getMonotonicMs()
    if (remainingMs <= 0) {
      withdrawPause = player.pauseAfterSentence()
      return
    }
    if (remainingMs > FADE_DURATION_MS) {
      cancelTimer = clock.setTimer(checkDeadline, remainingMs - FADE_DURATION_MS)
      return
    }
    speaker.setVolume(MIN_FADE_VOLUME + ((1 - MIN_FADE_VOLUME) * remainingMs) / FADE_DURATION_MS)
    cancelTimer = clock.setTimer(checkDeadline, Math.min(FADE_STEP_MS, remainingMs))
  }

  function countHeardPost(): void {
    const { remainingPostCount } = state.getState()
    if (remainingPostCount === null) return
    if (remainingPostCount === 1) player.pause()
    else state.setState({ remainingPostCount: remainingPostCount - 1 })
  }

  player.events.subscribe((event) =>
    event === 'playRequested' ? restartCountdown() : countHeardPost()
  )
  player.state.subscribe((current, previous) => {
    if (isSessionRunning(previous) && !isSessionRunning(current)) stopCountdown()
    // The system can delay a timer while the screen is off; speech events still arrive.
    else if (current.segmentIndex !== previous.segmentIndex) checkDeadline()
  })
  onClose(
    modeSettings.subscribe((current, previous) => {
      const hasChanged =
        current.sleepKind !== previous.sleepKind || current.sleepValue !== previous.sleepValue
      if (hasChanged && isSessionRunning(player.state.getState())) restartCountdown()
    })
  )

  return { state }
}
