import type { SpeechRequest } from '@/features/voices/types'

import {
  createPlaybackHarness,
  getSentences,
  type PlaybackHarness,
} from '../../../test/createPlaybackHarness'

const getOpening = (messageId: number) => getSentences(messageId)[0]

async function getPreparedOpenings(harness: PlaybackHarness) {
  await harness.clock.advance(0)
  const { play, next, nextChat } = harness.preparedSpeech.at(-1) ?? {}
  return [play, next, nextChat].map((request?: SpeechRequest | null) => request?.segments[1]?.text)
}

test('prepares Play, Next and skip-channel while idle in the foreground', async () => {
  const harness = await createPlaybackHarness()
  expect(await getPreparedOpenings(harness)).toEqual([11, 12, 21].map(getOpening))
})

test('prepares the following posts as playback advances', async () => {
  const harness = await createPlaybackHarness()
  await harness.playUntilSentence(21, 0)
  expect(await getPreparedOpenings(harness)).toEqual([undefined, getOpening(22), getOpening(31)])
})

test('prepares the current sentence for Play on a pause', async () => {
  const harness = await createPlaybackHarness()
  await harness.playUntilSentence(11, 2)
  harness.player.pause()
  await harness.clock.advance(0)
  expect(harness.preparedSpeech.at(-1)?.play?.startIndex).toBe(3)
})

test('prepares nothing for posts that a background fetch brings', async () => {
  const harness = await createPlaybackHarness([])
  harness.platform.system.appState.setState({ isForeground: false })
  harness.addPosts(11, 12)
  await harness.clock.advance(0)
  expect(harness.preparedSpeech).toEqual([])
})

test('prepares nothing after the last post of a count timer', async () => {
  const harness = await createPlaybackHarness()
  harness.context.modeSettings.setState({ sleepKind: 'count', sleepValue: 1 })
  await harness.playUntilSentence(11, 0)
  expect(await getPreparedOpenings(harness)).toEqual([undefined, undefined, undefined])
})

test('requires the device voice for a protected post', async () => {
  const harness = await createPlaybackHarness()
  harness.updatePost(12, { isProtected: true })
  await harness.clock.advance(0)
  expect(harness.preparedSpeech.at(-1)?.next?.requiresDeviceVoice).toBe(true)
})
