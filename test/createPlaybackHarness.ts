import { createStore } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import { loadHistory } from '@/features/history/loadHistory'
import type { FinishedPost } from '@/features/history/types'
import { createPlaybackServices } from '@/features/playback/createPlaybackServices'
import { isSpeechActive } from '@/features/playback/types'
import { loadPostStore } from '@/features/posts/postStore'
import {
  getPostKey,
  type CachedMessage,
  type RemovalCause,
  type SyncState,
} from '@/features/posts/types'
import type { ReactionSettlement } from '@/features/reactions/types'
import type { Source } from '@/features/sources/types'
import { createSpeechServices } from '@/features/speech/createSpeechServices'
import { loadStats } from '@/features/stats/loadStats'
import { createVoiceServices } from '@/features/voices/createVoiceServices'
import { loadVoiceSettings } from '@/features/voices/loadVoiceSettings'
import type { UpcomingSpeech } from '@/features/voices/types'
import { getDateKey } from '@/utils/dateKey'
import { createEmitter } from '@/utils/emitter'

import { buildPost, buildSource } from './builders'
import { createTestContext } from './createTestContext'
import { createTestPlatform, type TestPlatform } from './createTestPlatform'

/** The tens digit of a message id names its chat: post 21 is the first post of chat -2. */
const DEFAULT_MESSAGE_IDS = [11, 12, 13, 21, 22, 31]
const SENDERS = ['Ana', 'Ben', 'Cleo']
const SOURCES = [-1, -2, -3].map((chatId) => buildSource({ chatId, title: `Chat ${-chatId}` }))

export function getSentences(messageId: number): [string, string, string] {
  return [
    `Post ${messageId} opens with this sentence.`,
    `Post ${messageId} continues with a second sentence.`,
    `Post ${messageId} ends with the third sentence.`,
  ]
}

function buildNumberedPost(messageId: number): Post {
  const chatId = -Math.floor(messageId / 10)
  const text = getSentences(messageId).join(' ')
  return buildPost({ chatId, messageId, sender: SENDERS[-chatId - 1], text })
}

const getKey = (messageId: number) => getPostKey(buildNumberedPost(messageId))

/** Stands in for the services that need the server, and records what the player asks of them. */
function createServerFakes() {
  const reactionIds: number[] = []
  const sourcesState = createStore(() => ({ selected: SOURCES, hasSaved: true }))
  const connection = {
    retainCount: 0,
    retain() {
      connection.retainCount += 1
      return () => void (connection.retainCount -= 1)
    },
  }
  return {
    reactionIds,
    connection,
    sources: {
      state: sourcesState,
      get: (chatId: number) => SOURCES[-chatId - 1],
      update() {},
    },
    sync: {
      countWaitingPosts: () => 0,
      state: createStore<SyncState>(() => ({
        isFetching: false,
        waitingCounts: new Map(),
        errorCode: null,
      })),
    },
    avatars: { getUri: ({ chatId }: Source) => Promise.resolve(`file:///avatars/${-chatId}`) },
    outbox: {
      settlements: createEmitter<ReactionSettlement>(),
      isReactionDue: () => true,
      enqueueReaction: ({ messageId }: Post) => reactionIds.push(messageId) > 0,
    },
  }
}

async function startServices(platform: TestPlatform, messageIds: number[]) {
  const { context, appContext, close } = await createTestContext(platform)
  context.readingRules.setState({ excludesDuplicates: false })
  const posts = await loadPostStore(context)
  posts.add(messageIds.map(buildNumberedPost))
  const base = {
    ...context,
    ...createServerFakes(),
    ...(await loadVoiceSettings(appContext)),
    posts,
    stats: await loadStats(context),
  }
  const voices = await createVoiceServices(base)
  const history = await loadHistory(base)
  const historyEntries: FinishedPost[] = []
  const preparedSpeech: UpcomingSpeech[] = []
  const playback = await createPlaybackServices({
    ...base,
    ...voices,
    ...(await createSpeechServices(base)),
    speaker: { ...voices.speaker, prepare: (upcoming) => void preparedSpeech.push(upcoming) },
    history: {
      addEntry(entry) {
        historyEntries.push(entry)
        history.addEntry(entry)
      },
    },
  })
  return { ...base, ...voices, ...playback, context, close, historyEntries, preparedSpeech }
}

async function createHarness(messageIds: number[], platform: TestPlatform) {
  const services = await startServices(platform, messageIds)
  const { player, posts, stats, sources, historyEntries } = services
  const { clock, deviceSpeech, mediaSession } = platform
  const getStatus = () => player.state.getState().status

  return {
    ...services,
    platform,
    clock,
    mediaSession,
    speech: deviceSpeech,
    getStatus,
    getLoadedId: () => player.state.getState().post?.messageId,
    getPost(messageId: number): CachedMessage {
      const post = posts.get(getKey(messageId))
      if (!post) throw new Error(`Post ${messageId} is not cached`)
      return post
    },
    addPosts: (...addedIds: number[]) => posts.add(addedIds.map(buildNumberedPost)),
    updatePost: (messageId: number, changes: Partial<CachedMessage>) =>
      posts.update(getKey(messageId), changes),
    removePost: (messageId: number, cause: RemovalCause) =>
      posts.remove([getKey(messageId)], cause),
    selectSources: (chatIds: number[]) =>
      sources.state.setState({
        selected: SOURCES.filter(({ chatId }) => chatIds.includes(chatId)),
      }),
    listSpokenTexts: () => deviceSpeech.utterances.map(({ text }) => text),
    listHistory: (status?: FinishedPost['status']) =>
      historyEntries
        .filter((entry) => status === undefined || entry.status === status)
        .map(({ post }) => post.messageId),
    readStats: () => stats.readSummary([getDateKey(clock.getTimeMs())]),
    /** Presses Play, and advances to the moment at which the sentence starts to sound. */
    async playUntilSentence(messageId: number, sentenceIndex: number) {
      player.play()
      const sentence = getSentences(messageId)[sentenceIndex]
      await clock.advanceUntil(
        () => deviceSpeech.isSpeaking() && deviceSpeech.utterances.at(-1)?.text === sentence
      )
    },
    /** Presses Play, and advances until the player stops by itself. */
    async playToEnd() {
      player.play()
      await clock.advanceUntil(() => !isSpeechActive(getStatus()))
    },
  }
}

export type PlaybackHarness = Awaited<ReturnType<typeof createHarness>>

/** The real player, speaker, scripts, cache, history and stats, with no server. */
export async function createPlaybackHarness(messageIds = DEFAULT_MESSAGE_IDS) {
  const platform = createTestPlatform()
  const harness = await createHarness(messageIds, platform)

  /** Kills the process, so that no clean-up runs, and starts again from what is on disk. */
  async function restart(): Promise<PlaybackHarness> {
    await platform.clock.advance(0)
    const { keyValueStore, notifier } = platform
    return createHarness([], { ...createTestPlatform(), keyValueStore, notifier })
  }

  return { ...harness, restart }
}
