import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createPlaybackHarness, getSentences } from '../../../test/createPlaybackHarness'

describe('pause', () => {
  test('stops the engine and never marks the post as heard', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 2)
    harness.player.pause()
    await harness.clock.advance(MINUTE_MS)
    expect(harness.speech.isSpeaking()).toBe(false)
    expect(harness.listHistory()).toEqual([])
  })

  test('Play resumes at the start of the current sentence', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playUntilSentence(11, 1)
    await harness.clock.advance(SECOND_MS)
    harness.player.pause()
    await harness.playToEnd()
    expect(harness.listSpokenTexts().slice(3, -1)).toEqual(getSentences(11).slice(1))
  })

  test('during the focus request keeps the engine silent', async () => {
    const harness = await createPlaybackHarness()
    harness.player.play()
    harness.player.pause()
    await harness.clock.advance(MINUTE_MS)
    expect(harness.listSpokenTexts()).toEqual([])
    expect(harness.mediaSession.state.getState().isOutputRunning).toBe(false)
  })

  test('the position survives a kill', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(12, 1)
    const restarted = await harness.restart()
    restarted.player.play()
    await restarted.clock.advance(SECOND_MS)
    expect(restarted.listSpokenTexts()).toEqual([getSentences(12)[1]])
  })
})

describe('next', () => {
  test('marks the post as skipped, with no reaction, and speaks the following one', async () => {
    const harness = await createPlaybackHarness([11, 12])
    await harness.playUntilSentence(11, 2)
    harness.player.next()
    await harness.playToEnd()
    expect(harness.listHistory('skipped')).toEqual([11])
    expect(harness.reactionIds).toEqual([12])
  })

  test('while paused loads the following post and stays paused', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 0)
    harness.player.pause()
    harness.player.next()
    expect([harness.getStatus(), harness.getLoadedId()]).toEqual(['paused', 12])
  })

  test('while the first post is loading speaks only the second', async () => {
    const harness = await createPlaybackHarness([11, 21])
    harness.player.play()
    harness.player.next()
    await harness.playToEnd()
    expect(harness.listSpokenTexts()).toEqual(['Ben', ...getSentences(21), 'All caught up'])
  })

  test('skipPost skips a later post without interrupting the speech', async () => {
    const harness = await createPlaybackHarness([11, 12, 13])
    await harness.playUntilSentence(11, 0)
    harness.player.skipPost(harness.getPost(12))
    expect(harness.speech.isSpeaking()).toBe(true)
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11, 13])
  })
})

describe('previous', () => {
  test('restarts the post after its first 3 seconds', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(12, 2)
    harness.player.previous()
    expect(harness.player.state.getState()).toMatchObject({
      post: { messageId: 12 },
      segmentIndex: 0,
    })
  })

  test('returns to the previous post within the first 3 seconds', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(12, 0)
    harness.player.previous()
    expect(harness.getLoadedId()).toBe(11)
    expect(harness.getPost(12).status).toBe('queued')
  })

  test('restarts the first post, which has no predecessor', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 0)
    harness.player.previous()
    expect(harness.player.state.getState()).toMatchObject({
      post: { messageId: 11 },
      segmentIndex: 0,
    })
  })

  test('twice brings back two skipped posts, which can then be heard in order', async () => {
    const harness = await createPlaybackHarness([11, 12, 13])
    harness.player.next()
    harness.player.next()
    harness.player.previous()
    harness.player.previous()
    await harness.playToEnd()
    expect(harness.reactionIds).toEqual([11, 12, 13])
  })

  test('does not return to a post that was deleted', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(12, 0)
    harness.removePost(11, 'deleted')
    harness.player.previous()
    expect(harness.getLoadedId()).toBe(12)
  })
})

describe('skip-channel', () => {
  test('skips the post, and plays the rest of its chat after the other chats', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 0)
    harness.player.skipChannel()
    await harness.playToEnd()
    expect(harness.listHistory('skipped')).toEqual([11])
    expect(harness.listHistory('heard')).toEqual([21, 22, 31, 12, 13])
  })

  test('survives a kill', async () => {
    const harness = await createPlaybackHarness()
    harness.player.skipChannel()
    expect((await harness.restart()).getLoadedId()).toBe(21)
  })

  test('is undone by Previous', async () => {
    const harness = await createPlaybackHarness()
    harness.player.skipChannel()
    harness.player.previous()
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11, 12, 13, 21, 22, 31])
  })
})

describe('choosing what to play', () => {
  test('playPost continues from a queued post and keeps the earlier ones for last', async () => {
    const harness = await createPlaybackHarness([11, 12, 13, 21])
    await harness.playUntilSentence(11, 0)
    harness.player.playPost(harness.getPost(12))
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([12, 13, 21, 11])
  })

  test('playFromSegment starts speech at that sentence', async () => {
    const harness = await createPlaybackHarness([11])
    harness.player.playFromSegment(3)
    await harness.clock.advance(SECOND_MS)
    expect(harness.listSpokenTexts()).toEqual([getSentences(11)[2]])
  })

  test('the queue resumes at its sentence after a replay', async () => {
    const harness = await createPlaybackHarness([11, 12])
    await harness.playUntilSentence(12, 2)
    harness.player.playPost(harness.getPost(11))
    await harness.playToEnd()
    expect(harness.listSpokenTexts().slice(-3, -1)).toEqual([
      getSentences(11)[2],
      getSentences(12)[2],
    ])
  })

  test('a replay that is no longer cached unloads when it expires', async () => {
    const harness = await createPlaybackHarness([11])
    const expiresAt = new Date(harness.clock.getTimeMs() + MINUTE_MS).toISOString()
    harness.player.playPost({ ...harness.getPost(11), messageId: 5, expiresAt })
    harness.player.pause()
    await harness.clock.advance(MINUTE_MS)
    expect(harness.getLoadedId()).toBe(11)
  })
})

describe('an engine failure', () => {
  test.each(['fail', 'hang', 'silent'] as const)(
    'pauses with an error and leaves the post unheard when the engine behaves as "%s"',
    async (behavior) => {
      const harness = await createPlaybackHarness()
      harness.speech.behavior = behavior
      await harness.playToEnd()
      expect(harness.player.state.getState()).toMatchObject({
        status: 'paused',
        error: 'speechFailed',
        post: { messageId: 11 },
      })
      expect(harness.listHistory()).toEqual([])
    }
  )

  test('Play clears the error and tries again', async () => {
    const harness = await createPlaybackHarness([11])
    harness.speech.behavior = 'fail'
    await harness.playToEnd()
    harness.speech.behavior = 'speak'
    await harness.playToEnd()
    expect(harness.player.state.getState().error).toBeNull()
    expect(harness.listHistory('heard')).toEqual([11])
  })
})
