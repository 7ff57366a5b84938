import { isSpeechActive } from '@/features/playback/types'
import { REACTION_INTERVAL_MS } from '@/features/reactions/reactionOutbox'
import { HOUR_MS, MINUTE_MS } from '@/utils/duration'

import type { Command } from './commands'
import { checkFinalState, createContinuousChecks } from './invariants'
import { CHAT_IDS } from './reports'
import { createWorld, type World } from './world'

/** Longer than any flood wait, retry delay or polling interval of a sequence. */
const SETTLE_TIME_MS = 6 * MINUTE_MS

function endFaults(world: World): void {
  const { server, cloud, faults } = world
  Object.assign(faults, { failingWriteCount: 0, kill: null })
  cloud.fault = null
  server.faults.getDelays = () => [0]
  server.setOnline(true)
}

function restoreDefaults(world: World): void {
  const { deviceSpeech, mediaSession, system } = world.getPlatform()
  deviceSpeech.behavior = 'speak'
  mediaSession.endCall()
  system.appState.setState({ isForeground: true })
  world.getServices().modeSettings.setState({ mode: 'continuous', sleepKind: 'off' })
  world.selectSources(CHAT_IDS)
  // The fixture server does not poll; a pushed post brings the earlier ones that were not pushed.
  for (const chatId of CHAT_IDS) world.publish(chatId)
}

/** Runs `commands`, ends the faults, plays the whole queue, and throws if an invariant fails. */
export async function runSequence(initialPostCount: number, commands: Command[]): Promise<void> {
  const world = await createWorld(initialPostCount)
  const { clock } = world
  let checkInvariants = createContinuousChecks(world)

  function advanceUntil(condition: () => boolean): Promise<void> {
    return clock.advanceUntil(() => {
      checkInvariants()
      return condition()
    }, 2 * HOUR_MS)
  }

  function advance(durationMs: number): Promise<void> {
    let hasElapsed = false
    clock.setTimer(() => (hasElapsed = true), durationMs)
    return advanceUntil(() => hasElapsed)
  }

  async function playUntilQueueIsEmpty(): Promise<void> {
    const { player, posts } = world.getAccount()
    const isActive = () => isSpeechActive(player.state.getState().status)
    player.pause()
    do {
      player.play()
      await advanceUntil(() => !isActive())
      await advance(SETTLE_TIME_MS)
    } while (isActive() || posts.state.getState().queuedCount > 0)
    // Reactions are paced, so a long backlog of them outlasts the speech.
    await advance(world.reports.length * REACTION_INTERVAL_MS)
  }

  for (const { run, waitMs } of commands) {
    run(world)
    checkInvariants = createContinuousChecks(world)
    if (waitMs !== null) await advance(waitMs)
    if (!world.isAlive()) await world.restartIfKilled()
  }

  endFaults(world)
  await advance(0)
  await world.restartIfKilled()
  restoreDefaults(world)
  checkInvariants = createContinuousChecks(world)
  await playUntilQueueIsEmpty()

  // The final state is read from disk, by a new process.
  world.kill()
  await world.restartIfKilled()
  await checkFinalState(world)
  world.kill()
}
