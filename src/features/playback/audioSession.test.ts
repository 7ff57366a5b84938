import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createPlaybackHarness, getSentences } from '../../../test/createPlaybackHarness'

async function createPlayingHarness() {
  const harness = await createPlaybackHarness()
  await harness.playUntilSentence(11, 1)
  return harness
}

describe('the lock screen', () => {
  test('shows the chat, the sender and the avatar', async () => {
    const { mediaSession } = await createPlayingHarness()
    expect(mediaSession.state.getState().nowPlaying).toEqual({
      title: 'Chat 1',
      subtitle: 'Ana',
      artworkUri: 'file:///avatars/1',
      isPlaying: true,
    })
  })

  test('shows Play and suspends the output on a pause', async () => {
    const { mediaSession, player } = await createPlayingHarness()
    player.pause()
    expect(mediaSession.state.getState()).toMatchObject({
      isOutputRunning: false,
      nowPlaying: { isPlaying: false },
    })
  })

  test('playback advances while the app is in the background', async () => {
    const harness = await createPlayingHarness()
    harness.platform.system.appState.setState({ isForeground: false })
    await harness.clock.advance(2 * MINUTE_MS)
    expect(harness.listHistory('heard')).toHaveLength(6)
  })

  test.each([
    ['pause', 'paused', 11],
    ['toggle', 'paused', 11],
    ['stop', 'idle', 11],
    ['next', 'preparing', 12],
    ['previous', 'preparing', 11],
  ] as const)('the %s command acts at once', async (command, expectedStatus, expectedId) => {
    const harness = await createPlayingHarness()
    harness.mediaSession.emit({ type: 'command', command })
    expect([harness.getStatus(), harness.getLoadedId()]).toEqual([expectedStatus, expectedId])
    expect(harness.speech.isSpeaking()).toBe(false)
  })

  test("the headset's Play resumes this app after a long pause", async () => {
    const harness = await createPlayingHarness()
    harness.player.pause()
    await harness.clock.advance(5 * HOUR_MS)
    expect(harness.mediaSession.state.getState().nowPlaying).not.toBeNull()
    harness.mediaSession.emit({ type: 'command', command: 'play' })
    await harness.clock.advance(SECOND_MS)
    expect(harness.getStatus()).toBe('playing')
  })
})

describe('audio focus', () => {
  test('a call or a navigation prompt pauses, and the sentence is then repeated', async () => {
    const harness = await createPlayingHarness()
    harness.mediaSession.startCall()
    expect([harness.getStatus(), harness.speech.isSpeaking()]).toEqual(['paused', false])
    harness.mediaSession.endCall()
    await harness.clock.advance(SECOND_MS)
    expect(harness.listSpokenTexts().slice(-2)).toEqual(Array(2).fill(getSentences(11)[1]))
  })

  test('a pause by hand before a call outlasts the call', async () => {
    const harness = await createPlayingHarness()
    harness.player.pause()
    harness.mediaSession.startCall()
    harness.mediaSession.endCall()
    expect(harness.getStatus()).toBe('paused')
  })

  test('headphones removed during a call prevent the resumption', async () => {
    const harness = await createPlayingHarness()
    harness.mediaSession.startCall()
    harness.mediaSession.emit({ type: 'headphonesRemoved' })
    harness.mediaSession.endCall()
    expect(harness.getStatus()).toBe('paused')
  })

  test('focus gain does not resume after another player took over', async () => {
    const harness = await createPlayingHarness()
    harness.mediaSession.emit({ type: 'focusLost', isPermanent: true })
    harness.mediaSession.emit({ type: 'focusGained' })
    expect(harness.getStatus()).toBe('paused')
  })

  test('removing the headphones pauses', async () => {
    const harness = await createPlayingHarness()
    harness.mediaSession.emit({ type: 'headphonesRemoved' })
    expect([harness.getStatus(), harness.speech.isSpeaking()]).toEqual(['paused', false])
  })

  test('Play during a call is refused with its reason', async () => {
    const harness = await createPlaybackHarness()
    harness.mediaSession.startCall()
    await harness.playToEnd()
    expect(harness.player.state.getState().error).toBe('focusRefused')
    expect(harness.listSpokenTexts()).toEqual([])
  })

  test('a refused Play does not cancel the resumption after the call', async () => {
    const harness = await createPlayingHarness()
    harness.mediaSession.startCall()
    await harness.playToEnd()
    harness.mediaSession.endCall()
    await harness.clock.advance(SECOND_MS)
    expect(harness.player.state.getState()).toMatchObject({ status: 'playing', error: null })
  })
})

describe('a voice sample', () => {
  test('pauses the player and keeps the output running until it ends', async () => {
    const harness = await createPlayingHarness()
    const outcome = harness.sampleSpeaker.speak({ text: 'This is a sample.' })
    await harness.clock.advance(100)
    expect(harness.getStatus()).toBe('paused')
    expect(harness.mediaSession.state.getState().isOutputRunning).toBe(true)

    expect(await harness.clock.waitFor(outcome)).toBe('finished')
    expect(harness.mediaSession.state.getState().isOutputRunning).toBe(false)
  })

  test('leaves no media session behind if the player was idle', async () => {
    const harness = await createPlaybackHarness()
    await harness.clock.waitFor(harness.sampleSpeaker.speak({ text: 'This is a sample.' }))
    expect(harness.mediaSession.state.getState().nowPlaying).toBeNull()
  })
})

test('the Pause button works while the screen reader is still reading it', async () => {
  const { clock, getStatus, mediaSession, player } = await createPlayingHarness()
  mediaSession.emit({ type: 'duckRequested' })
  player.toggle()
  mediaSession.emit({ type: 'focusGained' })
  await clock.advance(SECOND_MS)
  expect(getStatus()).toBe('paused')
})

test('a long prompt shows as a pause, and playback resumes after it', async () => {
  const { clock, getStatus, mediaSession } = await createPlayingHarness()
  mediaSession.emit({ type: 'duckRequested' })
  await clock.advance(20 * SECOND_MS)
  expect(getStatus()).toBe('paused')
  mediaSession.emit({ type: 'focusGained' })
  await clock.advance(SECOND_MS)
  expect(getStatus()).toBe('playing')
})

test('a navigation prompt pauses speech, and the sentence repeats after it', async () => {
  const { clock, listSpokenTexts, mediaSession, speech } = await createPlayingHarness()
  mediaSession.emit({ type: 'duckRequested' })
  expect(speech.isSpeaking()).toBe(false)
  mediaSession.emit({ type: 'focusGained' })
  await clock.advance(SECOND_MS)
  const sentence = getSentences(11)[1]
  expect(listSpokenTexts().slice(-2)).toEqual([sentence, sentence])
})
