import { MINUTE_MS } from '@/utils/duration'

import { buildSpeechRequest, createVoiceHarness } from '../../../../test/createVoiceHarness'
import type { SpeechRequest } from '../types'
import { AZURE_REQUESTS_PER_MINUTE } from './azureEngine'

/** A sender and six sentences of about 7 s. */
function buildPost(topic: string, overrides?: Partial<SpeechRequest>) {
  const sentences = [1, 2, 3, 4, 5, 6].map(
    (number) => `${topic} ${number}${' and more'.repeat(11)}.`
  )
  return buildSpeechRequest(['City News.', ...sentences], overrides)
}

const createHarness = () => createVoiceHarness({ engine: 'cloudB' })

test.each(['play', 'next', 'nextChat'] as const)(
  'the opening of %s starts at once',
  async (name) => {
    const { speaker, clock, startSpeech } = await createHarness()
    speaker.prepare({ play: null, next: null, nextChat: null, [name]: buildPost('Trains') })
    await clock.advance(5000)
    const { events } = startSpeech(buildPost('Trains'))
    await clock.advance(0)
    expect(events).toEqual(['start 0 cloudB'])
  }
)

test('an upcoming post costs only its opening', async () => {
  const { speaker, clock, listSynthesizedTexts } = await createHarness()
  speaker.prepare({ play: null, next: buildPost('Trains'), nextChat: null })
  await clock.advance(10 * MINUTE_MS)
  expect(listSynthesizedTexts()).toEqual(['City News.', expect.stringMatching(/^Trains 1/)])
})

test('stopping leaves the rest of the post unsynthesised', async () => {
  const { speaker, clock, startSpeech, listSynthesizedTexts } = await createHarness()
  await startSpeech(buildPost('Trains')).waitForEvent(/start 2/)
  speaker.stop()
  await clock.advance(MINUTE_MS)
  expect(listSynthesizedTexts().at(-1)).toMatch(/^Trains 2/)
})

test('the sender is synthesised once for all posts', async () => {
  const { speakToEnd, listSynthesizedTexts } = await createHarness()
  for (const topic of ['Trains', 'Buses', 'Trams']) await speakToEnd(buildPost(topic))
  expect(listSynthesizedTexts().filter((text) => text.includes('City News'))).toHaveLength(1)
})

test('a heard post replays offline after a restart, from any sentence', async () => {
  const first = await createHarness()
  await first.speakToEnd(buildPost('Trains'))
  first.close()

  const second = await createVoiceHarness({ engine: 'cloudB' }, first.platform)
  second.networkStatus.setState({ isOnline: false })
  const speech = await second.speakToEnd(buildPost('Trains', { startIndex: 5 }))
  expect(speech.getEngines()).toEqual(['cloudB', 'cloudB'])
})

test('audio that the system deleted from the cache is requested again', async () => {
  const { speakToEnd, platform } = await createHarness()
  for (const topic of ['Trains', 'Buses', 'Trams']) await speakToEnd(buildPost(topic))
  await platform.fileStore.clear('audio')
  expect((await speakToEnd(buildPost('Trains'))).getEngines()).not.toContain('device')
})

test('the audio of a post with an auto-delete time stays off the disk', async () => {
  const { speakToEnd, platform } = await createHarness()
  await speakToEnd(buildPost('Trains', { isEphemeral: true }))
  expect(await platform.fileStore.list('audio')).toEqual([])
})

test('a protected chat reaches no provider, spoken or upcoming', async () => {
  const { speaker, speakToEnd, fakes, getNotice } = await createHarness()
  const post = buildPost('Secret', { requiresDeviceVoice: true })
  speaker.prepare({ play: post, next: post, nextChat: post })
  expect((await speakToEnd(post)).getEngines()).not.toContain('cloudB')
  expect(fakes.requests).toEqual([])
  expect(getNotice()).toBeNull()
})

test('rapid skipping stays within the Azure rate limit, and speech goes on', async () => {
  const { startSpeech, clock, fakes } = await createHarness()
  for (let postNumber = 0; postNumber < 40; postNumber++) {
    const { events } = startSpeech(buildSpeechRequest([`Post number ${postNumber}.`]))
    await clock.advance(1000)
    expect(events[0]).toMatch(/^start 0/)
  }
  expect(fakes.requests).toHaveLength(AZURE_REQUESTS_PER_MINUTE)
})

test('a long sentence is one segment, although it takes several requests', async () => {
  const { speakToEnd, fakes } = await createVoiceHarness({ engine: 'cloudA' })
  const sentence = Array.from({ length: 60 }, (_, index) => `가나다라 마바사 ${index}`).join(', ')
  const { events } = await speakToEnd(buildSpeechRequest([[sentence, 'ko']]))
  expect(events).toEqual(['start 0 cloudA', 'end 0', 'finish'])
  expect(fakes.requests.length).toBeGreaterThan(4)
})

test('the character count covers the current month only', async () => {
  const { speakToEnd, characterUsage, clock } = await createHarness()
  await speakToEnd(buildSpeechRequest(['Twelve here.']))
  expect(characterUsage.getCount('cloudB')).toBe(12)
  clock.setTimeMs(new Date(2027, 1, 1).getTime())
  expect(characterUsage.getCount('cloudB')).toBe(0)
})
