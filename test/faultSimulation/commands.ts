import fc from 'fast-check'

import type { Post } from '@/api/generated'
import { isQueued } from '@/features/posts/types'
import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { buildReportText, CHAT_IDS, getReportNumber } from './reports'
import type { World } from './world'

export interface Command {
  run(world: World): void
  /** Virtual time that passes afterwards. Null lets not even a microtask run. */
  waitMs: number | null
  toString(): string
}

type CommandDefinition = fc.WeightedArbitrary<Pick<Command, 'run' | 'toString'>>

function defineCommand<Argument>(
  name: string,
  weight: number,
  argumentArbitrary: fc.Arbitrary<Argument>,
  run: (world: World, argument: Argument) => void
): CommandDefinition {
  const arbitrary = argumentArbitrary.map((argument) => ({
    run: (world: World) => run(world, argument),
    toString: () => `${name}(${JSON.stringify(argument)})`,
  }))
  return { weight, arbitrary }
}

const none = fc.constant(null)
const index = fc.nat(200)
const chatId = fc.constantFrom(...CHAT_IDS)

function pickItem<Item>(items: readonly Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length]
}

function allowSkip(world: World, reportNumber = world.getLoadedReportNumber()): void {
  if (reportNumber !== null) world.model.skipped.add(reportNumber)
}

function allowReplay(world: World): void {
  const { replayCounts } = world.model
  const reportNumber = world.getLoadedReportNumber()
  if (reportNumber === null || !world.getAccount().player.state.getState().isReplay) return
  replayCounts.set(reportNumber, (replayCounts.get(reportNumber) ?? 0) + 1)
}

function dismissReports(world: World, isDismissed: (report: Post) => boolean): void {
  for (const report of world.reports.filter(isDismissed)) {
    world.model.dismissed.add(getReportNumber(report))
  }
}

function pickServerPost(world: World, postIndex: number) {
  const chat = world.telegram.getChat(pickItem(CHAT_IDS, postIndex)!)
  const unreadPosts = chat.posts.filter(({ messageId }) => messageId > chat.readMessageId)
  return { chat, post: pickItem(unreadPosts.slice(0, 4), Math.floor(postIndex / CHAT_IDS.length)) }
}

const controlName = fc.constantFrom('toggle', 'pause', 'stop', 'next', 'previous')

const CONTROLS = [
  defineCommand('play', 12, none, (world) => world.getAccount().player.play()),
  defineCommand(
    'press',
    8,
    fc.tuple(controlName, fc.boolean()),
    (world, [command, isHeadsetKey]) => {
      if (command === 'next') allowSkip(world)
      if (isHeadsetKey) world.getPlatform().mediaSession.emit({ type: 'command', command })
      else world.getAccount().player[command]()
      if (command === 'previous') allowReplay(world)
    }
  ),
  defineCommand('skipChannel', 2, none, (world) => {
    allowSkip(world)
    world.getAccount().player.skipChannel()
  }),
  defineCommand('playPost', 2, index, (world, postIndex) => {
    const { player, posts } = world.getAccount()
    const post = pickItem(posts.listAll(), postIndex)
    if (post) player.playPost(post)
    if (post) allowReplay(world)
  }),
  defineCommand('skipPost', 1, index, (world, postIndex) => {
    const { player, posts } = world.getAccount()
    const post = pickItem(posts.listAll().filter(isQueued), postIndex)
    if (post) allowSkip(world, getReportNumber(post))
    if (post) player.skipPost(post)
  }),
  defineCommand('playFromSegment', 1, index, (world, segmentIndex) => {
    const { player } = world.getAccount()
    const { length } = player.state.getState().segments
    if (length > 0) player.playFromSegment(segmentIndex % length)
  }),
  defineCommand('playFullPost', 1, none, (world) => world.getAccount().player.playFullPost()),
  defineCommand('skipBacklog', 1, fc.tuple(chatId, fc.boolean()), (world, [id, isUndone]) => {
    const { undo } = world.getAccount().sync.skipBacklog(id)
    if (isUndone) undo()
    else dismissReports(world, (report) => report.chatId === id)
  }),
  defineCommand('testVoice', 1, none, (world) => {
    void world.getAccount().sampleSpeaker.speak({ text: 'This is a sample.' })
  }),
]

const sleepLimit = fc.constantFrom(
  { sleepKind: 'off', sleepValue: 5 },
  { sleepKind: 'minutes', sleepValue: 5 },
  { sleepKind: 'count', sleepValue: 2 }
)

const SETTINGS = [
  defineCommand('setSleepTimer', 1, sleepLimit, (world, limit) =>
    world.getServices().modeSettings.setState(limit)
  ),
  defineCommand('setMode', 1, fc.constantFrom('continuous', 'batch'), (world, mode) =>
    world.getServices().modeSettings.setState({ mode, batchSize: 5 })
  ),
  defineCommand('setHeadlines', 1, fc.boolean(), (world, isHeadlinesOnly) =>
    world.getServices().readingRules.setState({ isHeadlinesOnly })
  ),
  defineCommand(
    'setVoice',
    3,
    fc.record({ engine: fc.constantFrom('device', 'cloudA'), rate: fc.constantFrom(1, 2) }),
    (world, changes) => {
      const { profiles } = world.getServices()
      profiles.update(profiles.getActive().id, changes)
    }
  ),
  defineCommand('selectSources', 1, fc.shuffledSubarray([...CHAT_IDS]), (world, chatIds) =>
    world.selectSources(chatIds)
  ),
]

const SYSTEM_EVENTS = [
  defineCommand('call', 3, fc.boolean(), (world, isStarting) => {
    const { mediaSession } = world.getPlatform()
    if (isStarting) mediaSession.startCall()
    else mediaSession.endCall()
  }),
  defineCommand(
    'mediaEvent',
    1,
    fc.constantFrom(
      { type: 'headphonesRemoved' },
      { type: 'duckRequested' },
      { type: 'focusLost', isPermanent: true }
    ),
    (world, event) => world.getPlatform().mediaSession.emit(event)
  ),
  defineCommand('setForeground', 1, fc.boolean(), (world, isForeground) =>
    world.getPlatform().system.appState.setState({ isForeground })
  ),
  defineCommand(
    'backgroundFetch',
    1,
    none,
    (world) => void world.getServices().runBackgroundFetch()
  ),
]

const TELEGRAM_EVENTS = [
  defineCommand('publish', 5, fc.tuple(chatId, fc.boolean()), (world, [id, isPushed]) =>
    world.publish(id, isPushed)
  ),
  defineCommand('edit', 1, index, (world, postIndex) => {
    const { chat, post } = pickServerPost(world, postIndex)
    if (post) chat.edit(post.messageId, buildReportText(getReportNumber(post), true))
  }),
  defineCommand('delete', 1, index, (world, postIndex) => {
    const { chat, post } = pickServerPost(world, postIndex)
    dismissReports(world, (report) => report === post)
    if (post) chat.delete([post.messageId])
  }),
  defineCommand('readElsewhere', 1, index, (world, postIndex) => {
    const { chat, post } = pickServerPost(world, postIndex)
    if (!post) return
    dismissReports(
      world,
      (report) => report.chatId === post.chatId && report.messageId <= post.messageId
    )
    chat.markRead(post.messageId)
  }),
]

/** A frame is delivered at once, dropped, repeated, overtaken, or held past the request timeout. */
const frameDelays = fc.constantFrom<number[]>([0], [], [0, 0], [700], [0, 3000], [12_000])

const FAULTS = [
  defineCommand('setOnline', 3, fc.boolean(), (world, isOnline) =>
    world.server.setOnline(isOnline)
  ),
  defineCommand('dropConnections', 1, none, (world) => world.server.dropConnections()),
  defineCommand('disturbFrames', 3, fc.array(frameDelays, { maxLength: 12 }), (world, delays) => {
    const remainingDelays = [...delays]
    world.server.faults.getDelays = () => remainingDelays.shift() ?? [0]
  }),
  defineCommand(
    'floodWait',
    2,
    fc.tuple(fc.constantFrom('reaction.send', 'posts.fetch', 'read.mark'), fc.nat(90)),
    (world, [operation, seconds]) => world.server.refuseNext(operation, 'floodWait', seconds + 1)
  ),
  defineCommand(
    'setDeviceVoice',
    3,
    fc.constantFrom('speak', 'fail', 'hang', 'silent'),
    (world, name) => {
      world.getPlatform().deviceSpeech.behavior = name
    }
  ),
  defineCommand(
    'setCloudFault',
    2,
    fc.constantFrom(null, 'hang', 'reset', 'http500'),
    (world, fault) => {
      world.cloud.fault = fault
    }
  ),
  defineCommand('failWrites', 2, fc.integer({ min: 1, max: 5 }), (world, writeCount) => {
    world.faults.failingWriteCount = writeCount
  }),
  defineCommand(
    'killAtWrite',
    4,
    fc.record({ remainingWriteCount: fc.nat(10), isWriteApplied: fc.boolean() }),
    (world, kill) => void (world.faults.kill = { ...kill })
  ),
  defineCommand('kill', 1, none, (world) => world.kill()),
]

const waitMs = fc.oneof(
  { weight: 3, arbitrary: fc.constant(0) },
  { weight: 3, arbitrary: none },
  { weight: 8, arbitrary: fc.nat(2 * SECOND_MS) },
  { weight: 8, arbitrary: fc.nat(12 * SECOND_MS) },
  { weight: 1, arbitrary: fc.nat(6 * MINUTE_MS) }
)

export const commandArbitrary: fc.Arbitrary<Command> = fc
  .tuple(
    fc.oneof(...CONTROLS, ...SETTINGS, ...SYSTEM_EVENTS, ...TELEGRAM_EVENTS, ...FAULTS),
    waitMs
  )
  .map(([action, delayMs]) => ({
    run: action.run,
    waitMs: delayMs,
    toString: () => `${action.toString()} +${delayMs}`,
  }))
