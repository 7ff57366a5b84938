import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createPlaybackHarness, getSentences } from '../../../test/createPlaybackHarness'
import { refuseMissingLanguages } from '../../../test/fakes/refuseMissingLanguages'

describe('playing the queue', () => {
  test('loads the first post without taking the audio focus', async () => {
    const { player, mediaSession } = await createPlaybackHarness()
    expect(player.state.getState()).toMatchObject({ status: 'idle', post: { messageId: 11 } })
    expect(mediaSession.state.getState().nowPlaying).toBeNull()
  })

  test('speaks each chat oldest first, in the order of the sources', async () => {
    const harness = await createPlaybackHarness()
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11, 12, 13, 21, 22, 31])
  })

  test('speaks the sender, then the text one sentence at a time', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    expect(harness.listSpokenTexts()).toEqual(['Ana', ...getSentences(11), 'All caught up'])
  })

  test('reports playing only once the engine has started', async () => {
    const { player, speech, clock } = await createPlaybackHarness()
    player.play()
    expect(player.state.getState().status).toBe('preparing')
    await clock.advanceUntil(() => player.state.getState().status === 'playing')
    expect(speech.isSpeaking()).toBe(true)
  })

  test('marks the spoken word in the displayed text', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 1)
    await harness.clock.advance(1)
    const { range } = harness.player.word.getState()
    expect(harness.getPost(11).text.slice(range?.start)).toMatch(getSentences(11)[1])
  })

  test('says the sender only when it changes, if the reading rules ask for that', async () => {
    const harness = await createPlaybackHarness([11, 12, 21])
    harness.context.readingRules.setState({ senderMode: 'onChange' })
    await harness.playToEnd()
    const senders = harness.listSpokenTexts().filter((text) => !text.includes(' '))
    expect(senders).toEqual(['Ana', 'Ben'])
  })

  test('finishes the later chats before a post that arrives in an earlier one', async () => {
    const harness = await createPlaybackHarness([11, 21, 31])
    await harness.playUntilSentence(21, 0)
    harness.addPosts(12)
    await harness.playToEnd()
    expect(harness.listHistory('heard')).toEqual([11, 21, 31, 12])
  })

  test('counts the finished posts of the current chat', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(13, 0)
    expect(harness.player.state.getState().finishedCount).toBe(2)
    await harness.playUntilSentence(21, 0)
    expect(harness.player.state.getState().finishedCount).toBe(0)
  })

  test('retains the connection only while playing or waiting', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    expect(harness.connection.retainCount).toBe(1)
    harness.player.pause()
    expect(harness.connection.retainCount).toBe(0)
  })

  test('falls silent and gives up the media session when the account closes', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 0)
    harness.close()
    expect(harness.speech.isSpeaking()).toBe(false)
    expect(harness.mediaSession.state.getState().nowPlaying).toBeNull()
  })
})

describe('a change to the loaded post', () => {
  test('an edit continues at the same sentence of the new text', async () => {
    const harness = await createPlaybackHarness([11])
    const [opening, middle] = getSentences(11)
    await harness.playUntilSentence(11, 1)
    harness.updatePost(11, { text: `A correction follows. ${opening} ${middle} A new ending.` })
    await harness.playToEnd()
    expect(harness.listSpokenTexts().slice(3, -1)).toEqual([middle, 'A new ending.'])
  })

  test.each(['deleted', 'expired'] as const)(
    'a post that is %s stops at once and leaves no record',
    async (cause) => {
      const harness = await createPlaybackHarness([11, 12])
      await harness.playUntilSentence(11, 0)
      harness.removePost(11, cause)
      expect(harness.speech.isSpeaking()).toBe(false)
      await harness.playToEnd()
      expect(harness.listHistory()).toEqual([12])
    }
  )

  test('a post that is edited down to nothing is excluded', async () => {
    const harness = await createPlaybackHarness([11, 12])
    await harness.playUntilSentence(11, 0)
    harness.updatePost(11, { text: '🎉🎉' })
    expect(harness.getPost(11)).toMatchObject({ status: 'excluded', exclusionReason: 'noSpeech' })
    expect(harness.getLoadedId()).toBe(12)
  })

  test('deselecting its source moves on to the remaining ones', async () => {
    const harness = await createPlaybackHarness()
    await harness.playUntilSentence(11, 0)
    harness.selectSources([-2])
    expect(harness.getLoadedId()).toBe(21)
  })

  test('deleting the only post while paused ends the media session', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playUntilSentence(11, 0)
    harness.player.pause()
    harness.removePost(11, 'deleted')
    expect(harness.player.state.getState()).toMatchObject({ status: 'idle', post: null })
    expect(harness.mediaSession.state.getState().nowPlaying).toBeNull()
  })
})

describe('all caught up', () => {
  test('is spoken in the interface language', async () => {
    const harness = await createPlaybackHarness([])
    harness.context.appSettings.setState({ locale: 'ru' })
    await harness.playToEnd()
    expect(harness.speech.utterances).toMatchObject([
      { text: 'Всё прослушано', language: expect.stringMatching(/^ru/) as string },
    ])
  })

  test('is not said while a fetch may still bring posts', async () => {
    const harness = await createPlaybackHarness([])
    harness.sync.state.setState({ isFetching: true })
    harness.player.play()
    await harness.clock.advance(5 * SECOND_MS)
    harness.addPosts(11)
    harness.sync.state.setState({ isFetching: false })
    await harness.playToEnd()
    expect(harness.listSpokenTexts()).toEqual(['Ana', ...getSentences(11), 'All caught up'])
  })

  test('is said after 10 seconds if the fetch has not ended', async () => {
    const harness = await createPlaybackHarness([])
    harness.sync.state.setState({ isFetching: true })
    harness.player.play()
    await harness.clock.advance(11 * SECOND_MS)
    expect(harness.listSpokenTexts()).toEqual(['All caught up'])
  })

  test('Continuous mode keeps the output running while the lock screen shows Play', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    expect(harness.getStatus()).toBe('waiting')
    expect(harness.mediaSession.state.getState()).toMatchObject({
      isOutputRunning: true,
      nowPlaying: { isPlaying: false },
    })
  })

  test('Continuous mode speaks the next new post by itself', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    await harness.clock.advance(29 * MINUTE_MS)
    harness.addPosts(21)
    await harness.clock.advance(2 * MINUTE_MS)
    expect(harness.listHistory('heard')).toEqual([11, 21])
    expect(harness.getStatus()).toBe('waiting')
  })

  test('waiting ends after 30 idle minutes', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    await harness.clock.advance(30 * MINUTE_MS)
    harness.addPosts(21)
    expect(harness.getStatus()).toBe('idle')
    expect(harness.mediaSession.state.getState().nowPlaying).toBeNull()
  })

  test.each([
    { type: 'focusLost', isPermanent: false },
    { type: 'focusLost', isPermanent: true },
    { type: 'headphonesRemoved' },
  ] as const)('waiting ends for good on %j', async (event) => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    harness.mediaSession.emit(event)
    harness.mediaSession.emit({ type: 'focusGained' })
    expect(harness.getStatus()).toBe('idle')
  })

  test('waiting continues through a notification sound', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    harness.mediaSession.emit({ type: 'duckRequested' })
    harness.mediaSession.emit({ type: 'focusGained' })
    harness.addPosts(21)
    await harness.clock.advance(MINUTE_MS)
    expect(harness.listHistory('heard')).toEqual([11, 21])
  })

  test('waiting ends when the user chooses Batch mode', async () => {
    const harness = await createPlaybackHarness([11])
    await harness.playToEnd()
    harness.context.modeSettings.setState({ mode: 'batch' })
    expect(harness.getStatus()).toBe('idle')
  })

  test('Batch mode never starts by itself', async () => {
    const harness = await createPlaybackHarness([11])
    harness.context.modeSettings.setState({ mode: 'batch' })
    await harness.playToEnd()
    harness.addPosts(21)
    await harness.clock.advance(MINUTE_MS)
    expect(harness.listHistory()).toEqual([11])
  })
})

describe('a post that no voice of the phone can read', () => {
  async function playWithGeorgianPosts(messageIds: number[]) {
    const harness = await createPlaybackHarness([11, 12, 13, 21])
    refuseMissingLanguages(harness.speech)
    for (const messageId of messageIds) harness.updatePost(messageId, { text: 'ხვალ იწვიმებს.' })
    await harness.playToEnd()
    return harness
  }

  test('stays queued while the other posts play, and then pauses the player', async () => {
    const { getPost, listHistory, player, reactionIds } = await playWithGeorgianPosts([11, 13])
    expect(listHistory()).toEqual([12, 21])
    expect(reactionIds).toEqual([12, 21])
    expect(getPost(11).status).toBe('queued')
    expect(player.state.getState()).toMatchObject({ status: 'paused', error: 'speechFailed' })
  })

  test('pauses the player if the next post is unreadable too', async () => {
    const { getLoadedId, listHistory } = await playWithGeorgianPosts([11, 12])
    expect(listHistory()).toEqual([])
    expect(getLoadedId()).toBe(12)
  })
})
