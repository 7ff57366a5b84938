import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createPlaybackHarness, getSentences } from '../../../test/createPlaybackHarness'

const TIMER_MS = 5 * MINUTE_MS

async function startMinutesTimer() {
  const harness = await createPlaybackHarness([11])
  const sentences = Array.from({ length: 400 }, (_, index) => `This is sentence number ${index}.`)
  harness.updatePost(11, { text: sentences.join(' ') })
  harness.context.modeSettings.setState({ sleepKind: 'minutes', sleepValue: 5 })
  harness.player.play()
  return { ...harness, getVolume: () => harness.speech.utterances.at(-1)?.volume }
}

async function startCountTimer(sleepValue: number) {
  const harness = await createPlaybackHarness()
  harness.context.modeSettings.setState({ sleepKind: 'count', sleepValue })
  harness.player.play()
  return harness
}

describe('minutes', () => {
  test('fades out before the deadline but stays audible', async () => {
    const harness = await startMinutesTimer()
    await harness.playToEnd()
    const volumes = harness.speech.utterances.map(({ volume }) => volume)
    expect(volumes).toEqual([...volumes].sort((first, second) => second - first))
    expect(volumes.at(-1)).toBeLessThan(0.4)
    expect(volumes.at(-1)).toBeGreaterThanOrEqual(0.2)
  })

  test('lets the sentence finish, then pauses before the next one', async () => {
    const harness = await startMinutesTimer()
    await harness.clock.advance(TIMER_MS)
    const { segmentIndex } = harness.player.state.getState()
    expect(harness.speech.isSpeaking()).toBe(true)

    await harness.clock.advance(MINUTE_MS)
    expect(harness.player.state.getState()).toMatchObject({
      status: 'paused',
      segmentIndex: segmentIndex + 1,
    })
    expect(harness.listHistory()).toEqual([])
  })

  test('Play after the expiry has full volume and a full countdown', async () => {
    const harness = await startMinutesTimer()
    await harness.playToEnd()
    harness.player.play()
    await harness.clock.advance(TIMER_MS - MINUTE_MS)
    expect([harness.getStatus(), harness.getVolume()]).toEqual(['playing', 1])
  })

  test('a pause during the fade restores the volume, and the next expiry works', async () => {
    const harness = await startMinutesTimer()
    await harness.clock.advance(TIMER_MS - 5 * SECOND_MS)
    harness.player.pause()
    harness.player.play()
    await harness.clock.advance(SECOND_MS)
    expect(harness.getVolume()).toBe(1)
    await harness.clock.advance(TIMER_MS + 5 * SECOND_MS)
    expect(harness.getStatus()).toBe('paused')
  })

  test.each([
    ['during the fade', TIMER_MS - 5 * SECOND_MS],
    ['during the last sentence', TIMER_MS],
  ])('Off %s keeps playing at full volume', async (_name, elapsedMs) => {
    const harness = await startMinutesTimer()
    await harness.clock.advance(elapsedMs)
    harness.context.modeSettings.setState({ sleepKind: 'off' })
    await harness.clock.advance(MINUTE_MS)
    expect([harness.getStatus(), harness.getVolume()]).toEqual(['playing', 1])
  })

  test('resuming after a call keeps the deadline', async () => {
    const harness = await startMinutesTimer()
    const { deadlineMs } = harness.sleepTimer.state.getState()
    await harness.clock.advance(MINUTE_MS)
    harness.mediaSession.startCall()
    await harness.clock.advance(MINUTE_MS)
    harness.mediaSession.endCall()
    await harness.clock.advance(SECOND_MS)
    expect(harness.sleepTimer.state.getState().deadlineMs).toBe(deadlineMs)
  })

  test('an expiry during a call prevents the resumption', async () => {
    const harness = await startMinutesTimer()
    await harness.clock.advance(MINUTE_MS)
    harness.mediaSession.startCall()
    await harness.clock.advance(TIMER_MS)
    harness.mediaSession.endCall()
    expect(harness.getStatus()).toBe('paused')
  })

  test('ends waiting for new posts', async () => {
    const harness = await startMinutesTimer()
    harness.player.next()
    await harness.clock.advance(TIMER_MS)
    expect(harness.getStatus()).toBe('idle')
  })
})

describe('count', () => {
  test('pauses after that many heard posts, with no sound from the next', async () => {
    const harness = await startCountTimer(3)
    await harness.clock.advance(5 * MINUTE_MS)
    expect(harness.listHistory('heard')).toEqual([11, 12, 13])
    expect(harness.listSpokenTexts().at(-1)).toBe(getSentences(13)[2])
    expect([harness.getStatus(), harness.getLoadedId()]).toEqual(['paused', 21])
  })

  test('does not count a skipped post', async () => {
    const harness = await startCountTimer(1)
    harness.player.next()
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([12])
  })

  test('resets on each Play', async () => {
    const harness = await startCountTimer(2)
    await harness.playUntilSentence(12, 0)
    harness.player.pause()
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11, 12, 13])
  })

  test('stays silent when its last post also empties the queue', async () => {
    const harness = await startCountTimer(6)
    await harness.playToEnd()
    expect(harness.listSpokenTexts().at(-1)).toBe(getSentences(31)[2])
    expect(harness.getStatus()).toBe('idle')
  })
})
