import type { Post } from '@/api/generated'
import { isHeadline } from '@/features/playback/types'
import { getPostKey } from '@/features/posts/types'
import type { AccountServices } from '@/services/createAccountServices'
import { createServices, type Services } from '@/services/createServices'

import { createCloudFakes } from '../../dev/cloudFakes/createCloudFakes'
import { GOOGLE_TEST_KEY } from '../../dev/cloudFakes/testKeys'
import { createFixtureServer } from '../../dev/fixtureServer/createFixtureServer'
import { LOGIN_CODE } from '../../dev/fixtureServer/fixtures'
import { createTestPlatform } from '../createTestPlatform'
import { createVirtualClock } from '../fakes/virtualClock'
import { createAppProcess, type Environment } from './appProcess'
import { createModel } from './model'
import { buildReportText, CHAT_IDS, getReportNumber, parseSentence } from './reports'
import { monitorSounds, type Sound } from './soundMonitor'

/** Far below a real voice's, which keeps the audio small and a run short. */
const CLOUD_SAMPLE_RATE = 1000
const CACHE_LIMIT = 100

export class InjectedWriteError extends Error {}

export type World = Awaited<ReturnType<typeof createWorld>>

/** A signed-in phone with its server, and the model that observes it. */
export async function createWorld(initialPostCount: number) {
  const clock = createVirtualClock()
  const server = createFixtureServer(clock)
  const cloud = Object.assign(createCloudFakes(clock), { sampleRate: CLOUD_SAMPLE_RATE })
  const { keyValueStore, secureStore, fileStore, notifier } = createTestPlatform({ clock })
  const disk = { keyValueStore, secureStore, fileStore, notifier }
  const environment: Environment = { clock, server, cloud, disk, runWrite }
  const telegram = server.getAccount('noChats')
  const model = createModel()
  const reports: Post[] = []
  const sounds = new Set<Sound>()
  const errors: unknown[] = []
  const faults = {
    failingWriteCount: 0,
    kill: null as { remainingWriteCount: number; isWriteApplied: boolean } | null,
  }
  let appProcess = createAppProcess(environment)
  let services: Services

  function getAccount(): AccountServices {
    const { services: account, loadError } = services.account.state.getState()
    if (!account) throw new Error('No account is signed in', { cause: loadError })
    return account
  }

  function kill(): void {
    appProcess.kill()
    sounds.clear()
    model.discardVolatileRecords()
  }

  async function runWrite(write: () => Promise<void>, kind: 'set' | 'remove'): Promise<void> {
    if (faults.failingWriteCount > 0) {
      faults.failingWriteCount -= 1
      throw new InjectedWriteError()
    }
    const dueKill = faults.kill?.remainingWriteCount === 0 ? faults.kill : null
    if (dueKill) faults.kill = null
    else if (faults.kill) faults.kill.remainingWriteCount -= 1

    const commitRecords = model.beginWrite()
    if (dueKill?.isWriteApplied !== false) {
      await write()
      if (kind === 'set') commitRecords()
    }
    if (dueKill) kill()
  }

  function recordSound(sound: Sound, isComplete: boolean): void {
    const { player, posts } = getAccount()
    const state = player.state.getState()
    if (!state.post) return
    const sentence = parseSentence(sound.text ?? state.segments[state.segmentIndex]?.text ?? '')
    const durationMs = clock.getMonotonicMs() - sound.startMs
    if (!isComplete || !sentence || !(sentence.isLast || isHeadline(state))) {
      return model.addRecord({ durationMs, finish: null })
    }
    const { reportNumber, isLast } = sentence
    if (isLast) model.fullyHeard.add(reportNumber)
    // The app cannot tell an evicted post that was skipped from one that was heard.
    const isReactionDue = isLast && posts.get(getPostKey(state.post)) !== undefined
    model.addRecord({ durationMs, finish: { reportNumber, isReactionDue } })
  }

  async function startProcess(): Promise<void> {
    const { isInCall } = appProcess.platform.mediaSession.state.getState()
    const started = (appProcess = createAppProcess(environment))
    started.platform.mediaSession.state.setState({ isInCall })
    started.platform.crashReporter.reportError = (error) => void errors.push(error)
    const sampleSounds = new WeakSet<Sound>()
    monitorSounds(started, {
      onStart(sound) {
        if (!started.isAlive()) return
        if (sounds.size > 0) model.hasOverlap = true
        if (getAccount().sampleSpeaker.state.getState().status !== 'idle') sampleSounds.add(sound)
        sounds.add(sound)
      },
      onEnd(sound, isComplete) {
        if (sounds.delete(sound) && !sampleSounds.has(sound)) recordSound(sound, isComplete)
      },
    })

    const startUp = createServices(started.platform)
    let isSettled = false
    void Promise.allSettled([startUp]).then(() => (isSettled = true))
    await clock.advanceUntil(() => isSettled || !started.isAlive())
    if (started.isAlive()) services = await startUp
  }

  function publish(chatId: number, isPushed = true): void {
    const text = buildReportText(reports.length)
    reports.push(telegram.getChat(chatId).publish({ text, sender: 'Desk' }, { isPushed }))
  }

  function selectSources(chatIds: readonly number[]): void {
    getAccount().sources.save(
      chatIds.map((chatId) => ({ chatId, language: 'en', autoReact: null }))
    )
  }

  for (const chatId of CHAT_IDS) telegram.addChat({ chatId, title: `Chat ${-chatId}` })
  for (let index = 0; index < initialPostCount; index += 1) {
    publish(CHAT_IDS[index % CHAT_IDS.length]!)
  }
  await startProcess()
  const { auth, appSettings, providerKeys, account } = services!
  appSettings.setState({ cacheLimit: CACHE_LIMIT })
  await providerKeys.save('cloudA', { apiKey: GOOGLE_TEST_KEY, region: null, valid: true })
  await auth.requestCode(telegram.fixture.phone)
  await auth.submitCode(LOGIN_CODE)
  await clock.advanceUntil(() => account.state.getState().services !== null)
  await clock.waitFor(getAccount().sources.refresh())
  selectSources(CHAT_IDS)
  await clock.advance(0)

  return {
    ...environment,
    telegram,
    model,
    faults,
    /** Every post published so far, indexed by its report number. */
    reports,
    /** What is sounding now. */
    sounds,
    errors,
    kill,
    publish,
    selectSources,
    getAccount,
    getServices: () => services,
    getPlatform: () => appProcess.platform,
    isAlive: () => appProcess.isAlive(),
    getLoadedReportNumber(): number | null {
      const { post } = getAccount().player.state.getState()
      return post && getReportNumber(post)
    },
    async restartIfKilled(): Promise<void> {
      while (!appProcess.isAlive()) await startProcess()
    },
  }
}
