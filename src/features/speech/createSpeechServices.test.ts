import { createStore } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import { loadPostStore } from '@/features/posts/postStore'
import type { CachedMessage } from '@/features/posts/types'
import { loadVoiceSettings } from '@/features/voices/loadVoiceSettings'
import { DAY_MS, HOUR_MS } from '@/utils/duration'

import { buildPost, buildSource } from '../../../test/builders'
import { createTestContext } from '../../../test/createTestContext'
import { createSpeechServices } from './createSpeechServices'

const NEWS = 'Police say 5 people were injured when a bus left the road near Lyon on Monday.'
const SOURCES = [
  buildSource({ chatId: -1 }),
  buildSource({ chatId: -2 }),
  buildSource({ chatId: -3, language: 'de-AT' }),
]

async function startServices(testContext?: Awaited<ReturnType<typeof createTestContext>>) {
  const { context, appContext, platform, clock, close } = testContext ?? (await createTestContext())
  const posts = await loadPostStore(context)
  const addTimeSaved = jest.fn()
  const { scriptBuilder } = await createSpeechServices({
    ...context,
    ...(await loadVoiceSettings(appContext)),
    posts,
    stats: { addTimeSaved },
    sources: {
      state: createStore(() => ({ selected: SOURCES, hasSaved: true })),
      get: (chatId) => SOURCES.find((source) => source.chatId === chatId),
    },
  })
  let lastMessageId = testContext ? 1000 : 0

  return {
    posts,
    scriptBuilder,
    platform,
    clock,
    addTimeSaved,
    readingRules: context.readingRules,
    addPost(text: string, fields: Partial<Post> = {}) {
      lastMessageId += 1
      const post = buildPost({ chatId: -1, messageId: lastMessageId, text, ...fields })
      posts.add([post])
      return `${post.chatId}:${post.messageId}`
    },
    setStatus: (key: string, ...statuses: CachedMessage['status'][]) =>
      statuses.forEach((status) => posts.update(key, { status })),
    getOutcome: (key: string) => posts.get(key)!.exclusionReason ?? posts.get(key)!.status,
    getSegments: (key: string) =>
      scriptBuilder.buildScript(posts.get(key)!, { includesSender: false }).segments,
    async restart() {
      close()
      await context.storage.flush()
      return startServices(await createTestContext(platform))
    },
  }
}

async function startWithDuplicate() {
  const services = await startServices()
  const originalKey = services.addPost(NEWS)
  return { ...services, originalKey, duplicateKey: services.addPost(NEWS, { chatId: -2 }) }
}

describe('duplicates', () => {
  test('a duplicate never appears in the queue', async () => {
    const { posts, addPost } = await startServices()
    const queuedCounts: number[] = []
    posts.state.subscribe(({ queuedCount }) => queuedCounts.push(queuedCount))
    addPost(NEWS)
    addPost(NEWS, { chatId: -2 })
    expect(queuedCounts).toEqual([1, 1])
  })

  test.each(['deleted', 'expired', 'readElsewhere', 'deselected'] as const)(
    'it returns when its original is removed unplayed: %s',
    async (cause) => {
      const { posts, originalKey, duplicateKey, getOutcome } = await startWithDuplicate()
      posts.remove([originalKey], cause)
      expect(getOutcome(duplicateKey)).toBe('queued')
    }
  )

  test('only one of several returns when the original is skipped unplayed', async () => {
    const { originalKey, duplicateKey, addPost, setStatus, getOutcome } = await startWithDuplicate()
    const thirdKey = addPost(NEWS, { chatId: -3 })
    setStatus(originalKey, 'skipped')
    expect([duplicateKey, thirdKey].map(getOutcome)).toEqual(['queued', 'duplicate'])
  })

  test('it stays excluded when the listener skips the original while it plays', async () => {
    const { originalKey, duplicateKey, setStatus, getOutcome } = await startWithDuplicate()
    setStatus(originalKey, 'playing', 'skipped')
    expect(getOutcome(duplicateKey)).toBe('duplicate')
  })

  test('after an undone skip the story is queued once', async () => {
    const { posts, clock, originalKey, setStatus } = await startWithDuplicate()
    setStatus(originalKey, 'skipped', 'queued')
    await clock.advance(10)
    expect(posts.state.getState()).toMatchObject({ queuedCount: 1, excludedCount: 1 })
  })

  test.each(['originalKey', 'duplicateKey'] as const)(
    'both are queued after an edit to the post at %s',
    async (keyName) => {
      const services = await startWithDuplicate()
      services.posts.update(services[keyName], { text: NEWS.replace('5', '12') })
      expect(services.posts.state.getState().queuedCount).toBe(2)
    }
  )

  test('it returns after a restart when its original is deleted', async () => {
    const { originalKey, duplicateKey, restart } = await startWithDuplicate()
    const { posts, getOutcome } = await restart()
    posts.remove([originalKey], 'deleted')
    expect(getOutcome(duplicateKey)).toBe('queued')
  })

  test('a heard post is remembered after its eviction and a restart', async () => {
    const { posts, addPost, setStatus, restart } = await startServices()
    setStatus(addPost(NEWS), 'playing', 'heard')
    posts.evict(0)
    const restarted = await restart()
    expect(restarted.getOutcome(restarted.addPost(NEWS))).toBe('duplicate')
  })

  test('the stored index is emptied after three days', async () => {
    const { platform, clock, addPost, restart } = await startServices()
    addPost(NEWS)
    await clock.advance(3 * DAY_MS + 1)
    await (await restart()).restart()
    expect((await platform.keyValueStore.getAllKeys()).join()).not.toContain('originals')
  })

  test('the switch releases duplicates and excludes the later post again', async () => {
    const { readingRules, originalKey, duplicateKey, getOutcome } = await startWithDuplicate()
    readingRules.setState({ excludesDuplicates: false })
    expect(getOutcome(duplicateKey)).toBe('queued')
    readingRules.setState({ excludesDuplicates: true })
    expect([originalKey, duplicateKey].map(getOutcome)).toEqual(['queued', 'duplicate'])
  })
})

describe('mute words', () => {
  test.each([
    ['football', 'FOOTBALL tonight', 'muted'],
    ['art', 'The party starts', 'queued'],
    ['футбол*', 'О футболе', 'muted'],
    ['#ad', 'Buy now #ad', 'muted'],
    [' red   card ', 'A red card', 'muted'],
    ['足球', '今晚有足球比赛', 'muted'],
    ['축구', '축구를 봅니다', 'muted'],
    ['bán', 'Chào bạn', 'queued'],
    ['(', 'A (note)', 'muted'],
  ])('with %j muted, %j is %s', async (muteWord, text, expected) => {
    const { readingRules, addPost, getOutcome } = await startServices()
    readingRules.setState({ muteWords: [muteWord] })
    expect(getOutcome(addPost(text))).toBe(expected)
  })

  test('a change applies to the cached posts, and undoing it returns them', async () => {
    const { posts, clock, readingRules, addPost } = await startServices()
    for (let index = 0; index < 120; index += 1) addPost(`Football score ${index}`)
    readingRules.setState({ muteWords: ['football'] })
    await clock.advance(10)
    expect(posts.state.getState().queuedCount).toBe(0)
    readingRules.setState({ muteWords: [] })
    await clock.advance(10)
    expect(posts.state.getState().queuedCount).toBe(120)
  })

  test('a change that a restart interrupts is completed', async () => {
    const { readingRules, addPost, restart } = await startServices()
    for (let index = 0; index < 120; index += 1) addPost(`Football score ${index}`)
    readingRules.setState({ muteWords: ['football'] })
    const { posts, clock } = await restart()
    await clock.advance(10)
    expect(posts.state.getState().queuedCount).toBe(0)
  })

  test('the loaded post is left alone', async () => {
    const { readingRules, addPost, setStatus, getOutcome } = await startServices()
    const key = addPost('Football tonight')
    setStatus(key, 'playing')
    readingRules.setState({ muteWords: ['football'] })
    expect(getOutcome(key)).toBe('playing')
  })
})

test('a post that passes the maximum age while queued is excluded', async () => {
  const { clock, readingRules, addPost, setStatus, getOutcome } = await startServices()
  readingRules.setState({ maxPostAgeHours: 6 })
  const [firstKey, secondKey] = [addPost('First'), addPost('Second')]
  setStatus(firstKey, 'playing')
  await clock.advance(7 * HOUR_MS)
  setStatus(firstKey, 'heard')
  expect(getOutcome(secondKey)).toBe('tooOld')
})

test('a post with nothing to say is excluded', async () => {
  const { addPost, getOutcome } = await startServices()
  expect(getOutcome(addPost('🎉🎉'))).toBe('noSpeech')
})

test("a source's fixed language replaces detection", async () => {
  const { addPost, getSegments } = await startServices()
  expect(getSegments(addPost(NEWS, { chatId: -3 }))).toMatchObject([{ language: 'de-AT' }])
})

describe('footers', () => {
  async function startWithFooters() {
    const services = await startServices()
    const keys = [1, 2, 3].map((index) =>
      services.addPost(`The council approved plan ${index}\nJoin us`)
    )
    return { ...services, firstKey: keys[0]! }
  }

  test('apply to earlier posts, and survive a restart', async () => {
    const { firstKey, restart } = await startWithFooters()
    expect((await restart()).getSegments(firstKey)).toHaveLength(1)
  })

  test('are spoken when their switch is off', async () => {
    const { firstKey, readingRules, getSegments } = await startWithFooters()
    readingRules.setState({ omitsFooters: false })
    expect(getSegments(firstKey)).toHaveLength(2)
  })

  test('count as saved time once, when the post is heard', async () => {
    const { firstKey, setStatus, addTimeSaved } = await startWithFooters()
    setStatus(firstKey, 'playing', 'heard', 'playing', 'heard')
    expect(addTimeSaved.mock.calls).toEqual([[expect.closeTo(0.5, 0)]])
  })
})

describe('scripts', () => {
  test.each(['expired', 'deleted'] as const)('the cache drops a post that is %s', async (cause) => {
    const { posts, scriptBuilder, addPost, getSegments } = await startServices()
    const key = addPost('The door code is 4711.')
    const post = posts.get(key)!
    const [cachedSegment] = getSegments(key)

    posts.remove([key], cause)

    const [segment] = scriptBuilder.buildScript(post, { includesSender: false }).segments
    expect(segment).not.toBe(cachedSegment)
  })
})

describe('time saved', () => {
  test('a duplicate counts when its original is heard', async () => {
    const { originalKey, addPost, setStatus, addTimeSaved } = await startWithDuplicate()
    setStatus(addPost('Other news'), 'playing', 'heard')
    expect(addTimeSaved).not.toHaveBeenCalled()
    setStatus(originalKey, 'playing', 'heard')
    expect(addTimeSaved).toHaveBeenCalledTimes(1)
  })

  test('a post does not count again after a restart or its eviction', async () => {
    const { originalKey, setStatus, restart } = await startWithDuplicate()
    setStatus(originalKey, 'playing', 'heard')
    const restarted = await restart()
    restarted.setStatus(restarted.addPost('Other news'), 'playing', 'heard')
    restarted.posts.evict(0)
    expect(restarted.addTimeSaved).not.toHaveBeenCalled()
  })

  test('a rule that is undone saves nothing', async () => {
    const { readingRules, addPost, setStatus, addTimeSaved } = await startServices()
    const key = addPost('Football tonight')
    readingRules.setState({ muteWords: ['football'] })
    readingRules.setState({ muteWords: [] })
    setStatus(key, 'playing', 'heard')
    expect(addTimeSaved).not.toHaveBeenCalled()
  })
})
