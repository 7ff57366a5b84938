import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createPlaybackHarness, getSentences } from '../../../test/createPlaybackHarness'

describe('a heard post', () => {
  test('gets its status, history entry, stats and position in one transaction', async () => {
    const harness = await createPlaybackHarness([11, 12])
    await harness.playUntilSentence(11, 2)
    const { transactions } = harness.platform.keyValueStore
    const startIndex = transactions.length
    await harness.clock.advanceUntil(() => harness.getLoadedId() === 12)

    expect(transactions.slice(startIndex)).toEqual([
      expect.arrayContaining(
        [/:11$/, /history/, /stats/, /position/].map((key) => expect.stringMatching(key) as string)
      ),
    ])
  })

  test('gets a reaction and counts in the stats', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    expect(harness.reactionIds).toEqual([11])
    expect((await harness.readStats()).posts).toBe(1)
  })

  test('gets no second reaction, count or history entry from a replay', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    const firstStats = await harness.readStats()
    harness.player.playPost(harness.getPost(11))
    await harness.playToEnd()

    const stats = await harness.readStats()
    expect([harness.reactionIds, harness.listHistory(), stats.posts]).toEqual([[11], [11], 1])
    expect(stats.seconds).toBeCloseTo(2 * firstStats.seconds)
  })

  test('gets no reaction if it was excluded', async () => {
    const harness = await createPlaybackHarness([11])
    harness.updatePost(11, { status: 'excluded', exclusionReason: 'muted' })
    harness.player.playPost(harness.getPost(11))
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11])
    expect(harness.reactionIds).toEqual([])
  })
})

describe('listening time', () => {
  test('leaves out pauses and includes the spoken part of a skipped post', async () => {
    const harness = await createPlaybackHarness([11])
    harness.player.playFromSegment(1)
    await harness.playUntilSentence(11, 0)
    await harness.clock.advance(SECOND_MS)
    harness.player.pause()
    await harness.clock.advance(MINUTE_MS)
    await harness.playUntilSentence(11, 0)
    await harness.clock.advance(SECOND_MS)
    harness.player.next()
    await harness.playToEnd()

    expect((await harness.readStats()).seconds).toBeCloseTo(2)
    expect(harness.historyEntries).toMatchObject([{ status: 'skipped', durationSec: 2 }])
  })

  test('is unaffected by a change of the wall clock', async () => {
    const harness = await createPlaybackHarness([11])
    harness.player.playFromSegment(1)
    await harness.playUntilSentence(11, 0)
    harness.clock.setTimeMs(harness.clock.getTimeMs() + HOUR_MS)
    await harness.clock.advance(SECOND_MS)
    harness.player.pause()
    expect((await harness.readStats()).seconds).toBeCloseTo(1)
  })
})

describe('Headlines', () => {
  async function createHeadlinesHarness() {
    const harness = await createPlaybackHarness([11])
    harness.context.readingRules.setState({ isHeadlinesOnly: true })
    return harness
  }

  test('speaks the opening sentence only, and sends no reaction', async () => {
    const harness = await createHeadlinesHarness()
    await harness.playToEnd()
    expect(harness.listSpokenTexts()).toEqual(['Ana', getSentences(11)[0], 'All caught up'])
    expect([harness.listHistory('heard'), harness.reactionIds]).toEqual([[11], []])
  })

  test('reports the unspoken part as time saved', async () => {
    const harness = await createHeadlinesHarness()
    await harness.playToEnd()
    const { seconds, savedSeconds } = await harness.readStats()
    expect(savedSeconds).toBeGreaterThan(seconds)
  })

  test('playFullPost speaks the whole post, which then gets its reaction', async () => {
    const harness = await createHeadlinesHarness()
    await harness.playUntilSentence(11, 0)
    harness.player.playFullPost()
    await harness.playToEnd()
    expect(harness.listSpokenTexts().slice(-4, -1)).toEqual(getSentences(11))
    expect(harness.reactionIds).toEqual([11])
  })

  test('a post of one sentence is heard in full and gets its reaction', async () => {
    const harness = await createHeadlinesHarness()
    harness.updatePost(11, { text: getSentences(11)[0] })
    await harness.playToEnd()
    expect(harness.reactionIds).toEqual([11])
  })

  test('switching it on after the headline lets the post finish', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playUntilSentence(11, 1)
    harness.context.readingRules.setState({ isHeadlinesOnly: true })
    await harness.playToEnd()
    expect(harness.listSpokenTexts()).toContain(getSentences(11)[2])
  })

  test('shortens the estimated play time', async () => {
    const harness = await createPlaybackHarness([11])
    const fullSec = harness.estimatePlayTimeSec([harness.getPost(11)])
    harness.context.readingRules.setState({ isHeadlinesOnly: true })
    expect(harness.estimatePlayTimeSec([harness.getPost(11)])).toBeLessThan(fullSec)
  })
})
