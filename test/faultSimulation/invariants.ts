import assert from 'node:assert/strict'

import type { HistoryEntry } from '@/features/history/historyEntry'
import { isSpeechActive } from '@/features/playback/types'
import { getPostKey, type PostId } from '@/features/posts/types'
import { getDateKey } from '@/utils/dateKey'
import { DAY_MS, SECOND_MS } from '@/utils/duration'

import { TEST_START_TIME_MS } from '../fakes/virtualClock'
import { InjectedWriteError, type World } from './world'

/** A cloud timeout followed by the device voice's watchdog, with a margin. */
const MAX_SILENCE_WHILE_PLAYING_MS = 30 * SECOND_MS
const STATS_TOLERANCE_MS = 1

function findReportNumber({ reports }: World, post: PostId): number {
  return reports.findIndex((report) => getPostKey(report) === getPostKey(post))
}

/**
 * Returns the checks that hold at every moment after a command. Create them again for each
 * command, because a command can restart a request to speak, and with it the engine's timeout.
 */
export function createContinuousChecks(world: World): () => void {
  const { clock, model, sounds, telegram } = world
  let checkedReactionCount = 0
  let silenceStartMs: number | null = null

  function checkControlsMatchEngine(): void {
    const { player, sampleSpeaker } = world.getAccount()
    const { status } = player.state.getState()
    const { nowPlaying, isOutputRunning } = world.getPlatform().mediaSession.state.getState()
    const isSounding = sounds.size > 0
    const isSample = sampleSpeaker.state.getState().status !== 'idle'

    if (isSounding) assert(isOutputRunning, 'A voice sounds without the media session')
    if (isSounding && !isSample) assert.equal(status, 'playing', 'The button hides the speech')
    const isShownPlaying = nowPlaying?.isPlaying ?? false
    assert.equal(isShownPlaying, isSpeechActive(status), 'The lock screen differs from the button')

    const nowMs = clock.getMonotonicMs()
    silenceStartMs = isSpeechActive(status) && !isSounding ? (silenceStartMs ?? nowMs) : null
    const silenceMs = nowMs - (silenceStartMs ?? nowMs)
    assert(silenceMs <= MAX_SILENCE_WHILE_PLAYING_MS, 'The button shows speech during silence')
  }

  function checkReactionsFollowHeardPosts(): void {
    for (const reaction of telegram.reactions.slice(checkedReactionCount)) {
      const reportNumber = findReportNumber(world, reaction)
      assert(model.fullyHeard.has(reportNumber), `Unheard report ${reportNumber} got a reaction`)
    }
    checkedReactionCount = telegram.reactions.length
  }

  return () => {
    assert(!model.hasOverlap, 'Two voices overlap')
    const error = world.errors.find((reported) => !(reported instanceof InjectedWriteError))
    if (error) throw new Error('The app reported an error', { cause: error })
    checkReactionsFollowHeardPosts()
    if (world.isAlive()) checkControlsMatchEngine()
  }
}

async function readHistory(world: World): Promise<readonly HistoryEntry[]> {
  const feed = world.getAccount().history.openFeed({ query: '', chatId: null })
  while (feed.state.getState().status !== 'complete') await world.clock.waitFor(feed.loadMore())
  return feed.state.getState().entries
}

function checkReport(world: World, reportNumber: number, entries: readonly HistoryEntry[]): void {
  const { model, reports, telegram } = world
  const report = reports[reportNumber]!
  const finishes = model.listFinishes(reportNumber)
  const heardCount = entries.filter(({ status }) => status === 'heard').length
  const isSkipped = model.skipped.has(reportNumber) && entries.length > heardCount
  const isDeleted = !telegram.getChat(report.chatId).posts.includes(report)

  assert(
    heardCount > 0 || isSkipped || model.dismissed.has(reportNumber),
    `Report ${reportNumber} was lost`
  )
  assert(heardCount <= finishes.length, `Report ${reportNumber} is recorded but was not spoken`)
  assert(
    heardCount <= 1 && finishes.length <= 1 + (model.replayCounts.get(reportNumber) ?? 0),
    `Report ${reportNumber} was heard twice`
  )
  if (finishes[0]?.isReactionDue && !isDeleted) {
    assert(report.hasOwnThumbsUp, `The reaction to report ${reportNumber} never arrived`)
  }
}

async function checkStats(world: World, history: readonly HistoryEntry[]): Promise<void> {
  const dateKeys = [0, 1].map((dayIndex) => getDateKey(TEST_START_TIME_MS + dayIndex * DAY_MS))
  const { seconds, posts } = await world.getAccount().stats.readSummary(dateKeys)
  const speechMs = world.model.getSpeechMs()
  assert(
    Math.abs(seconds * SECOND_MS - speechMs) <= STATS_TOLERANCE_MS,
    `Stats hold ${seconds * SECOND_MS} ms for ${speechMs} ms of speech`
  )
  const heardCount = history.filter(({ status }) => status === 'heard').length
  assert.equal(posts, heardCount, 'Stats and History differ in their post counts')
}

/** The checks that hold once the faults have ended and the whole queue has played. */
export async function checkFinalState(world: World): Promise<void> {
  const history = await readHistory(world)
  world.reports.forEach((report, reportNumber) => {
    const entries = history.filter((entry) => getPostKey(entry) === getPostKey(report))
    checkReport(world, reportNumber, entries)
  })
  await checkStats(world, history)
}
