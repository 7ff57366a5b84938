import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { ApiError, getErrorCode, getRetryDelayMs, isFinalRefusal } from '@/api/ApiError'
import { createConnectedTask } from '@/api/connectedTask'
import type { Post } from '@/api/generated'
import type { SyncContext } from '@/features/posts/syncContext'
import { getPostKey } from '@/features/posts/types'
import { sleep } from '@/platform/clock'
import { loadPersistedStore } from '@/storage/persistedStore'
import { SECOND_MS } from '@/utils/duration'
import { createEmitter } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

import type { Outbox, ReactionSettlement } from './types'

export const REACTION_INTERVAL_MS = 5 * SECOND_MS
const KEY_PREFIX = 'reaction:'

const reactionSchema = z.object({ chatId: z.int(), messageId: z.int(), sequence: z.int() })
const pauseSchema = z.object({ untilMs: z.number(), durationMs: z.number() })

type Reaction = z.infer<typeof reactionSchema>

export interface ReactionOutbox extends Outbox {
  /** `isAccountFrozen`: Telegram refused the latest reaction because the account is read-only. */
  state: ReadonlyStore<{ isAccountFrozen: boolean }>
  start(): void
  waitUntilIdle(): Promise<void>
}

export async function loadReactionOutbox(context: SyncContext): Promise<ReactionOutbox> {
  const { connection, modeSettings, platform, posts, sources, storage } = context
  const { clock } = platform
  const [records, pause] = await Promise.all([
    storage.listValues(KEY_PREFIX, reactionSchema),
    loadPersistedStore(storage, 'reactionPause', pauseSchema, { untilMs: 0, durationMs: 0 }),
  ])
  records.sort((first, second) => first.sequence - second.sequence)
  const reactions = new Map(records.map((reaction) => [getPostKey(reaction), reaction]))
  const state = createStore(() => ({ isAccountFrozen: false }))
  const settlements = createEmitter<ReactionSettlement>()
  const task = createConnectedTask(context, sendReactions)
  let lastSequence = records.at(-1)?.sequence ?? 0
  let isStarted = false

  function isReactionEnabled(chatId: number): boolean {
    return sources.get(chatId)?.autoReact ?? modeSettings.getState().autoReact
  }

  function isReactionDue(post: Post): boolean {
    const postKey = getPostKey(post)
    const cachedPost = posts.get(postKey)
    const hasThumbsUp =
      post.hasOwnThumbsUp || cachedPost?.hasOwnThumbsUp || cachedPost?.reactionSent
    return !hasThumbsUp && !reactions.has(postKey) && isReactionEnabled(post.chatId)
  }

  function startPause(durationMs: number): void {
    pause.setState({ untilMs: clock.getTimeMs() + durationMs, durationMs })
  }

  async function waitForPause(): Promise<void> {
    const { untilMs, durationMs } = pause.getState()
    // The duration bounds the wait if the phone's time was set back.
    if (untilMs - clock.getTimeMs() > durationMs) startPause(durationMs)
    const remainingMs = pause.getState().untilMs - clock.getTimeMs()
    // A flood wait can last hours, so the task retries later and releases the connection.
    if (remainingMs > REACTION_INTERVAL_MS)
      throw new ApiError('floodWait', pause.getState().untilMs)
    if (remainingMs > 0) await sleep(clock, remainingMs)
  }

  function settleReaction(postKey: string, isSent: boolean): void {
    reactions.delete(postKey)
    storage.remove(KEY_PREFIX + postKey)
    posts.update(postKey, { reactionPending: false, reactionSent: isSent })
    settlements.emit({ postKey, isSent })
  }

  /** Resolves to whether the post carries the thumbs-up. The server makes a repeat harmless. */
  async function sendReaction({ chatId, messageId }: Reaction): Promise<boolean> {
    const source = await sources.resolveRef(chatId)
    startPause(REACTION_INTERVAL_MS)
    // No reaction may reach Telegram for a post that a kill would return to the queue.
    await storage.flush()
    try {
      const { outcome } = await connection.request({ type: 'reaction.send', source, messageId })
      startPause(REACTION_INTERVAL_MS)
      state.setState({ isAccountFrozen: false })
      return outcome === 'sent' || outcome === 'alreadyPresent'
    } catch (error) {
      startPause(Math.max(REACTION_INTERVAL_MS, getRetryDelayMs(error, clock)))
      if (getErrorCode(error) === 'accountFrozen') state.setState({ isAccountFrozen: true })
      throw error
    }
  }

  async function sendReactions(): Promise<void> {
    if (!isStarted) return
    for (const [postKey, reaction] of reactions) {
      await waitForPause()
      try {
        // Turning auto-reaction off also withdraws the reactions that are still waiting.
        settleReaction(
          postKey,
          isReactionEnabled(reaction.chatId) && (await sendReaction(reaction))
        )
      } catch (error) {
        if (isFinalRefusal(error)) {
          settleReaction(postKey, false)
          continue
        }
        if (getErrorCode(error) === 'internalError') moveToEnd(postKey, reaction)
        throw error
      }
    }
  }

  /** Keeps a reaction on which the server fails from blocking the others. */
  function moveToEnd(postKey: string, reaction: Reaction): void {
    reactions.delete(postKey)
    reactions.set(postKey, reaction)
  }

  return {
    state,
    settlements,
    isReactionDue,
    waitUntilIdle: task.waitUntilIdle,
    start() {
      isStarted = true
      task.trigger()
    },
    enqueueReaction(post) {
      if (!isReactionDue(post)) return false
      const { chatId, messageId } = post
      const postKey = getPostKey(post)
      const reaction = { chatId, messageId, sequence: ++lastSequence }
      reactions.set(postKey, reaction)
      storage.set(KEY_PREFIX + postKey, reaction)
      posts.update(postKey, { reactionPending: true })
      task.trigger()
      return true
    },
  }
}
