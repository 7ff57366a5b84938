import { buildSpeechRequest, createVoiceHarness } from '../../../test/createVoiceHarness'
import { refuseMissingLanguages } from '../../../test/fakes/refuseMissingLanguages'
import { POST_PAUSE_MS, SENTENCE_PAUSE_MS } from './speechTiming'

const POST = buildSpeechRequest(['City News.', 'The bridge is open again.', 'Buses run as usual.'])

describe.each(['device', 'cloudA', 'cloudB'] as const)('with the %s engine', (engine) => {
  test('speaks each sentence in turn, from the start index', async () => {
    const { speakToEnd } = await createVoiceHarness({ engine })
    const { events } = await speakToEnd({ ...POST, startIndex: 1 })
    expect(events).toEqual([`start 1 ${engine}`, 'end 1', `start 2 ${engine}`, 'end 2', 'finish'])
  })

  test('reports nothing after stop', async () => {
    const { startSpeech, speaker, clock } = await createVoiceHarness({ engine })
    const { events, waitForEvent } = startSpeech(POST)
    await waitForEvent(/start 1/)
    speaker.stop()
    await clock.advance(60_000)
    expect(events.at(-1)).toBe(`start 1 ${engine}`)
  })

  test('discards a post that is replaced while it loads', async () => {
    const { startSpeech, speakToEnd, clock } = await createVoiceHarness({ engine })
    const replaced = startSpeech(POST)
    await clock.advance(10)
    await speakToEnd(buildSpeechRequest(['Another post that takes a while to say.']))
    expect(replaced.events).toEqual([])
  })

  test('finishes the sentence before it stops', async () => {
    const { startSpeech, speaker } = await createVoiceHarness({ engine })
    const { events, waitForEvent } = startSpeech(POST)
    await waitForEvent(/start 1/)
    speaker.stopAfterSentence()
    await waitForEvent(/stopped/)
    expect(events.slice(-2)).toEqual(['end 1', 'stopped 2'])
  })

  test('starts no further sentence if asked to stop between two', async () => {
    const { startSpeech, speaker } = await createVoiceHarness({ engine })
    const { events, waitForEvent } = startSpeech(POST)
    await waitForEvent(/end 0/)
    speaker.stopAfterSentence()
    await waitForEvent(/stopped/)
    expect(events.slice(-2)).toEqual(['end 0', 'stopped 1'])
  })

  test('restarts the sentence when the speed changes', async () => {
    const { startSpeech, setProfile } = await createVoiceHarness({ engine })
    const { events, waitForEvent } = startSpeech(POST)
    await waitForEvent(/start 1/)
    setProfile({ rate: 1.5 })
    await waitForEvent(/finish/)
    expect(events.slice(2, 5)).toEqual([`start 1 ${engine}`, 'end 1', `start 1 ${engine}`])
  })

  test('falls silent when the account closes', async () => {
    const { startSpeech, close, platform } = await createVoiceHarness({ engine })
    await startSpeech(POST).waitForEvent(/start 1/)
    close()
    expect(platform.deviceSpeech.isSpeaking() || platform.audioPlayback.isPlaying()).toBe(false)
  })
})

test('renaming the profile does not interrupt the sentence', async () => {
  const { startSpeech, setProfile, platform } = await createVoiceHarness()
  const { waitForEvent } = startSpeech(POST)
  await waitForEvent(/start 1/)
  setProfile({ name: 'Kitchen' })
  await waitForEvent(/finish/)
  expect(platform.deviceSpeech.utterances).toHaveLength(3)
})

test('the only silences of a cloud voice are the deliberate pauses', async () => {
  const { speaker, speakToEnd, startSpeech } = await createVoiceHarness({ engine: 'cloudA' })
  const next = buildSpeechRequest(['A second post.'])
  speaker.prepare({ play: null, next, nextChat: null })
  const first = await speakToEnd(POST)
  const second = startSpeech(next)
  await second.waitForEvent(/start/)

  expect(first.timesMs[2]! - first.timesMs[1]!).toBeCloseTo(SENTENCE_PAUSE_MS)
  expect(second.timesMs[0]! - first.timesMs.at(-1)!).toBeCloseTo(POST_PAUSE_MS)
})

test.each(['fail', 'hang', 'silent'] as const)(
  'a device engine in state "%s" ends in an error, not a finished post',
  async (behavior) => {
    const { speakToEnd, platform } = await createVoiceHarness()
    platform.deviceSpeech.behavior = behavior
    expect((await speakToEnd(POST)).events.at(-1)).toBe('error')
    expect(platform.deviceSpeech.isSpeaking()).toBe(false)
  }
)

test('the volume applies to later device sentences', async () => {
  const { startSpeech, speaker, platform } = await createVoiceHarness()
  const { waitForEvent } = startSpeech(POST)
  await waitForEvent(/start 0/)
  speaker.setVolume(0.4)
  await waitForEvent(/finish/)
  expect(platform.deviceSpeech.utterances.map(({ volume }) => volume)).toEqual([1, 0.4, 0.4])
})

test('the volume applies to cloud audio at once', async () => {
  const { startSpeech, speaker, platform } = await createVoiceHarness({ engine: 'cloudB' })
  await startSpeech(POST).waitForEvent(/start 0/)
  speaker.setVolume(0.4)
  expect(platform.audioPlayback.playbacks).toMatchObject([{ volume: 0.4, isPlaying: true }])
})

describe('a post in several languages', () => {
  const MIXED_POST = buildSpeechRequest(['Good morning.', ['明天下雨。', 'zh']])

  test('gets a device voice of the same gender for each', async () => {
    const { speakToEnd, platform } = await createVoiceHarness({ gender: 'male' })
    await speakToEnd(MIXED_POST)
    const voiceIds = platform.deviceSpeech.utterances.map(({ voiceId }) => voiceId)
    expect(voiceIds).toEqual(['en-US.Aaron', 'zh-CN.Limu'])
  })

  test.each([
    ['cloudA', ['en-US-Wavenet-D', 'cmn-CN-Wavenet-B']],
    ['cloudB', ['en-US-GuyNeural', 'zh-CN-YunyangNeural']],
  ] as const)('gets a %s voice of the same gender for each', async (engine, expectedNames) => {
    const { speakToEnd, fakes } = await createVoiceHarness({ engine, gender: 'male' })
    await speakToEnd(MIXED_POST)
    expect(fakes.requests.map(({ synthesis }) => synthesis?.voiceName)).toEqual(expectedNames)
  })

  test('uses the device only for the language that the provider lacks', async () => {
    const { speakToEnd } = await createVoiceHarness({ engine: 'cloudA' })
    const speech = await speakToEnd(buildSpeechRequest(['One.', ['Δύο.', 'el'], 'Three.']))
    expect(speech.getEngines()).toEqual(['cloudA', 'device', 'cloudA'])
  })

  test('raises a notice if the phone has no voice for one', async () => {
    const { speakToEnd, getNotice } = await createVoiceHarness()
    await speakToEnd(buildSpeechRequest([['Καλημέρα.', 'el']]))
    expect(getNotice()).toEqual({ type: 'deviceVoiceMissing', language: 'el' })
  })
})

describe('when the engine refuses a language that it has no voice for', () => {
  async function createStrictHarness() {
    const harness = await createVoiceHarness()
    refuseMissingLanguages(harness.platform.deviceSpeech)
    return harness
  }

  function buildPostRequest(sender: [string, string], sentence: [string, string]) {
    const request = buildSpeechRequest([sender, sentence])
    request.segments[1]!.range = { start: 0, end: sentence[0].length }
    return request
  }

  test.each([
    ['Ертең жаңбыр жауады.', 'kk', 'ru-RU'],
    ['Ertaga yomgʻir yogʻadi.', 'uz', 'en-US'],
  ])('"%s" in %s is read by the %s voice', async (text, language, expectedLanguage) => {
    const { speakToEnd, platform } = await createStrictHarness()
    const speech = await speakToEnd(buildSpeechRequest([[text, language]]))
    expect(speech.events.at(-1)).toBe('finish')
    expect(platform.deviceSpeech.utterances.at(-1)?.language).toBe(expectedLanguage)
  })

  test('a sender in a script that no voice reads is omitted', async () => {
    const { speakToEnd } = await createStrictHarness()
    const speech = await speakToEnd(buildPostRequest(['თამარი', 'ka'], ['See you at six.', 'en']))
    expect(speech.events).toEqual(['start 1 device', 'end 1', 'finish'])
  })

  test('a post in such a script fails, so that it does not count as heard', async () => {
    const { speakToEnd } = await createStrictHarness()
    const speech = await speakToEnd(buildPostRequest(['Tamar', 'en'], ['გამარჯობა.', 'ka']))
    expect(speech.events.at(-1)).toBe('error')
  })
})
