import type { StoreApi } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import type { Sync } from '@/features/posts/types'
import type { Speaker, SpeechFailure } from '@/features/voices/types'
import type { AccountContext } from '@/services/context'
import { MINUTE_MS, SECOND_MS } from '@/utils/duration'
import { createEmitter } from '@/utils/emitter'

import type { AudioSession } from './audioSession'
import type { SpeechDriverListener, SpeechDriver } from './speechDriver'
import type { Playlist } from './playlist'
import { isSamePost } from './position'
import type { Playback, PostRecorder } from './postRecorder'
import { getTextShareBefore } from './track'
import { isSpeechActive, type Player, type PlayerEvent, type PlayerState } from './types'

const PREVIOUS_POST_WINDOW_MS = 3 * SECOND_MS
const WAITING_TIMEOUT_MS = 30 * MINUTE_MS
const FETCH_TIMEOUT_MS = 10 * SECOND_MS
const HOLD_TIMEOUT_MS = 15 * SECOND_MS

export type PlayerDependencies = AccountContext & { speaker: Speaker; sync: Pick<Sync, 'state'> }

export interface PlayerParts {
  state: StoreApi<PlayerState>
  playlist: Playlist
  speechDriver: SpeechDriver
  recorder: PostRecorder
  audioSession: AudioSession
}

/** The transport: the state machine behind every control. */
export function createPlayer(
  dependencies: PlayerDependencies,
  { state, playlist, speechDriver, recorder, audioSession }: PlayerParts
): Player {
  const { platform, i18n, modeSettings, readingRules, speaker, sync, onClose } = dependencies
  const events = createEmitter<PlayerEvent>()
  let isChangingTrack = false
  let isPauseRequested = false
  let hasPreviousPostFailed = false
  let cancelWait: (() => void) | undefined

  const isActive = (): boolean => isSpeechActive(state.getState().status)
  const isWaiting = (): boolean => state.getState().status === 'waiting'

  function haltPlayback(changes: Partial<PlayerState> = {}): void {
    speechDriver.stop()
    cancelWait?.()
    isPauseRequested = false
    const { post, status } = state.getState()
    const haltedStatus = post && status !== 'idle' ? 'paused' : 'idle'
    state.setState({ status: haltedStatus, isInterrupted: false, ...changes })
  }

  const pause = (): void => haltPlayback()
  const stop = (): void => haltPlayback({ status: 'idle' })

  function interrupt(): void {
    const { post, isInterrupted } = state.getState()
    haltPlayback({
      isInterrupted: post !== null && !isPauseRequested && (isInterrupted || isActive()),
    })
  }

  function waitForPosts(): void {
    if (isPauseRequested || modeSettings.getState().mode === 'batch') return stop()
    cancelWait = platform.clock.setTimer(stop, WAITING_TIMEOUT_MS)
    state.setState({ status: 'waiting' })
  }

  /** An unreadable post stays queued. A second in a row pauses, or the queue could cycle forever. */
  function handleSpeechFailure(failure: SpeechFailure): void {
    const canContinue = failure === 'voiceMissing' && !hasPreviousPostFailed
    const nextPost = canContinue ? playlist.getNextPost() : null
    hasPreviousPostFailed = nextPost !== null
    if (nextPost) changeTrack(() => playlist.moveToPost(nextPost))
    else haltPlayback({ error: 'speechFailed' })
  }

  const trackListener: SpeechDriverListener = {
    onSegmentStart: () => state.setState({ status: 'playing' }),
    onFinish: () => changeTrack(finishTrack),
    onStopped: speak,
    onError: handleSpeechFailure,
  }
  const caughtUpListener = { ...trackListener, onFinish: waitForPosts, onError: waitForPosts }

  function speak(): void {
    if (isPauseRequested) return pause()
    cancelWait?.()
    state.setState({ status: 'preparing', error: null })
    if (audioSession.isRunning()) startSpeech()
    else void audioSession.activate().then(handleActivation)
  }

  function startSpeech(): void {
    cancelWait?.()
    if (state.getState().isInterrupted) state.setState({ isInterrupted: false })
    if (playlist.getTrack()) speechDriver.speakTrack(trackListener)
    else if (sync.state.getState().isFetching) waitForFetch()
    else announceCaughtUp()
  }

  function announceCaughtUp(): void {
    cancelWait?.()
    speechDriver.speakMessage(i18n.t('player.caughtUp'), caughtUpListener)
  }

  /** An empty queue is not yet "caught up" while posts may be about to arrive. */
  function waitForFetch(): void {
    const cancelTimer = platform.clock.setTimer(announceCaughtUp, FETCH_TIMEOUT_MS)
    const unsubscribe = sync.state.subscribe(({ isFetching }) => isFetching || announceCaughtUp())
    cancelWait = () => {
      cancelTimer()
      unsubscribe()
    }
  }

  /** Several commands can await one activation; only the state at its end counts. */
  function handleActivation(isGranted: boolean): void {
    if (!isActive() || speechDriver.isSpeaking()) return
    if (!isGranted) {
      haltPlayback({ error: 'focusRefused', isInterrupted: state.getState().isInterrupted })
    } else if (audioSession.isRunning()) {
      startSpeech()
    }
  }

  /** Silences the speaker, applies `move`, and continues in the same mode with the post then due. */
  function changeTrack(move?: () => void): void {
    isChangingTrack = true
    try {
      speechDriver.stop()
      move?.()
      playlist.reload()
    } finally {
      isChangingTrack = false
    }
    const hasTrack = playlist.getTrack() !== null
    if (isActive() || (isWaiting() && hasTrack)) speak()
    else if (!hasTrack && state.getState().status === 'paused') stop()
  }

  function startPlayback(move?: () => void): void {
    const wasActive = isActive()
    changeTrack(move)
    if (wasActive) return
    events.emit('playRequested')
    if (!isActive()) speak()
  }

  function describePlayback(post: Post, listenedMs: number): Playback {
    return { post, listenedMs, engine: speechDriver.getEngine() }
  }

  function finishTrack(): void {
    const track = playlist.getTrack()
    if (!track) return
    const spokenShare = getTextShareBefore(track.segments, state.getState().spokenSegmentCount)
    recorder.recordHeard(describePlayback(track.post, track.listenedMs), 1 - spokenShare)
    playlist.moveForward()
    hasPreviousPostFailed = false
    events.emit('postHeard')
  }

  function skipTrack(): void {
    const track = playlist.getTrack()
    if (!track) return
    recorder.recordSkipped(describePlayback(track.post, track.listenedMs))
    playlist.moveForward()
  }

  function play(): void {
    if (!isActive()) startPlayback()
  }

  function next(): void {
    if (playlist.getTrack()) changeTrack(skipTrack)
  }

  playlist.changes.subscribe(() => {
    if (!isChangingTrack && playlist.isStale()) changeTrack()
  })
  onClose(
    readingRules.subscribe((rules, previous) => {
      const isHeadlinesChange = rules.isHeadlinesOnly !== previous.isHeadlinesOnly
      if (playlist.getTrack() && (isHeadlinesChange || !isActive())) changeTrack()
    })
  )
  onClose(
    modeSettings.subscribe(({ mode }) => {
      if (mode === 'batch' && isWaiting()) stop()
    })
  )
  onClose(stop)
  changeTrack()

  return {
    state,
    word: speechDriver.word,
    events,
    play,
    pause,
    stop,
    next,
    toggle: () => (isActive() ? pause() : play()),
    previous: () =>
      changeTrack(() => {
        const isAtStart = (playlist.getTrack()?.listenedMs ?? 0) < PREVIOUS_POST_WINDOW_MS
        if (isAtStart && playlist.moveBack()) return
        playlist.updateTrack({ segmentIndex: 0, listenedMs: 0 })
      }),
    skipChannel() {
      const chatId = playlist.getTrack()?.post.chatId
      if (chatId === undefined) return
      changeTrack(() => {
        skipTrack()
        playlist.moveOutOfChat(chatId)
      })
    },
    skipPost(post) {
      if (isSamePost(post, state.getState().post)) next()
      else recorder.recordSkipped(describePlayback(post, 0))
    },
    playPost: (post) => startPlayback(() => playlist.moveToPost(post)),
    playFromSegment: (segmentIndex) => startPlayback(() => playlist.updateTrack({ segmentIndex })),
    playFullPost: () => startPlayback(() => playlist.updateTrack({ isFullPost: true })),
    pauseAfterSentence() {
      if (state.getState().status === 'playing') {
        isPauseRequested = true
        speaker.stopAfterSentence()
      } else {
        pause()
      }
      return () => {
        isPauseRequested = false
      }
    },
    interrupt,
    holdSpeech() {
      if (!isActive() || !playlist.getTrack()) return
      if (isPauseRequested) return pause()
      speechDriver.stop()
      cancelWait?.()
      cancelWait = platform.clock.setTimer(interrupt, HOLD_TIMEOUT_MS)
      state.setState({ status: 'preparing', isInterrupted: true })
    },
    resumeAfterInterruption() {
      if (state.getState().isInterrupted) speak()
    },
    dismissError: () => state.setState({ error: null }),
  }
}
