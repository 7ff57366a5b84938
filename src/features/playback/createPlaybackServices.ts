import { createStore } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import {
  createBatchNotifier,
  type BatchNotifier,
  type BatchNotifierDependencies,
} from '@/features/modes/batchNotifier'
import { createSleepTimer, type SleepTimer } from '@/features/modes/sleepTimer'
import type { SampleSpeaker } from '@/features/voices/createSampleSpeaker'

import { createAudioSession, type AudioSessionDependencies } from './audioSession'
import { createPlayer, type PlayerDependencies } from './createPlayer'
import { handleMediaEvent } from './mediaEvents'
import { createSpeechDriver, type SpeechDriverDependencies } from './speechDriver'
import { createPlaylist, type PlaylistDependencies } from './playlist'
import { estimatePlayTimeSec, type PlayTimeDependencies } from './playTime'
import { loadPosition } from './position'
import { createPostRecorder, type PostRecorderDependencies } from './postRecorder'
import { startSpeechPrefetch } from './speechPrefetch'
import { isSpeechActive, type Player, type PlayerState } from './types'

export interface PlaybackServices {
  player: Player
  sleepTimer: SleepTimer
  batchNotifier: BatchNotifier
  estimatePlayTimeSec(posts: readonly Post[]): number
}

type Dependencies = AudioSessionDependencies &
  BatchNotifierDependencies &
  SpeechDriverDependencies &
  PlayerDependencies &
  PlaylistDependencies &
  PlayTimeDependencies &
  PostRecorderDependencies & { connection: { retain(): () => void }; sampleSpeaker: SampleSpeaker }

const INITIAL_STATE: PlayerState = {
  status: 'idle',
  isInterrupted: false,
  error: null,
  post: null,
  segments: [],
  spokenSegmentCount: 0,
  segmentIndex: 0,
  isReplay: false,
  anchor: null,
  finishedCount: 0,
}

/** Keeps posts arriving and reactions leaving while the app plays or waits in the background. */
function retainConnection({ connection }: Dependencies, player: Player): void {
  let release: (() => void) | null = null
  player.state.subscribe(({ status }) => {
    if (isSpeechActive(status) || status === 'waiting') {
      release ??= connection.retain()
    } else {
      release?.()
      release = null
    }
  })
}

export async function createPlaybackServices(
  dependencies: Dependencies
): Promise<PlaybackServices> {
  const { platform, storage, sampleSpeaker, onClose } = dependencies
  const position = await loadPosition(storage)
  const state = createStore(() => INITIAL_STATE)
  const playlist = createPlaylist(dependencies, position, state.setState)
  const audioSession = createAudioSession(dependencies, state)
  const player = createPlayer(dependencies, {
    state,
    playlist,
    audioSession,
    speechDriver: createSpeechDriver(dependencies, playlist),
    recorder: createPostRecorder(dependencies),
  })
  const sleepTimer = createSleepTimer({ ...dependencies, player })
  const batchNotifier = await createBatchNotifier({ ...dependencies, player })

  startSpeechPrefetch({ ...dependencies, player, sleepTimer }, playlist)
  retainConnection(dependencies, player)
  onClose(platform.mediaSession.subscribe((event) => handleMediaEvent(player, event)))
  sampleSpeaker.setAudioSession({
    acquire() {
      audioSession.setSamplePlaying(true)
      player.pause()
      return audioSession.activate()
    },
    release: () => audioSession.setSamplePlaying(false),
  })

  return {
    player,
    sleepTimer,
    batchNotifier,
    estimatePlayTimeSec: (posts) => estimatePlayTimeSec(dependencies, posts),
  }
}
