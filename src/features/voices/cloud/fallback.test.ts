import { AZURE_FAILING_KEYS } from '../../../../dev/cloudFakes/testKeys'
import { buildSpeechRequest, createVoiceHarness } from '../../../../test/createVoiceHarness'
import { SYNTHESIS_TIMEOUT_MS } from './createCloudClient'

/** Four sentences of about 7 s, each a request of its own. */
function buildPost(postNumber: number) {
  return buildSpeechRequest(
    [1, 2, 3, 4].map((number) => `Post ${postNumber}, sentence ${number}${' and more'.repeat(10)}.`)
  )
}

describe.each(['cloudA', 'cloudB'] as const)('%s', (engine) => {
  test('a refused key is marked invalid, explained, and not sent again', async () => {
    const harness = await createVoiceHarness({ engine })
    await harness.setKey(engine, 'revoked-key')
    const speech = await harness.speakToEnd(buildPost(1))
    await harness.speakToEnd(buildPost(2))

    expect(speech.getEngines()).toEqual(['device', 'device', 'device', 'device'])
    expect(harness.getNotice()).toEqual({ type: 'fallback', engine, failure: 'keyRefused' })
    expect(harness.providerKeys.state.getState()[engine]?.valid).toBe(false)
    expect(harness.fakes.requests).toHaveLength(1)
  })

  test.each([
    ['hang', 'timeout'],
    ['stall', 'timeout'],
    ['reset', 'unreachable'],
    ['http503', 'serverError'],
    ['html403', 'unreachable'],
    ['empty200', 'textRejected'],
  ] as const)('fault %s falls back as %s and keeps the key', async (fault, failure) => {
    const { fakes, speakToEnd, getNotice, providerKeys } = await createVoiceHarness({ engine })
    fakes.fault = fault
    const speech = await speakToEnd(buildPost(1))

    expect(speech.getEngines()).toEqual(['device', 'device', 'device', 'device'])
    expect(getNotice()).toMatchObject({ failure })
    expect(providerKeys.state.getState()[engine]?.valid).toBe(true)
  })
})

test('the device voice continues from the sentence that failed', async () => {
  const { fakes, startSpeech } = await createVoiceHarness({ engine: 'cloudA' })
  const speech = startSpeech(buildPost(1))
  await speech.waitForEvent(/start 1/)
  fakes.fault = 'hang'
  await speech.waitForEvent(/finish/)
  expect(speech.events.filter((event) => event.startsWith('start'))).toEqual([
    'start 0 cloudA',
    'start 1 cloudA',
    'start 2 device',
    'start 3 device',
  ])
})

test('only the first post waits for the timeout', async () => {
  const { fakes, speakToEnd } = await createVoiceHarness({ engine: 'cloudA' })
  fakes.fault = 'hang'
  const first = await speakToEnd(buildPost(1))
  const second = await speakToEnd(buildPost(2))

  expect(Math.floor(first.timesMs[0]! / 1000) * 1000).toBe(SYNTHESIS_TIMEOUT_MS)
  expect(second.timesMs[0]! - first.timesMs.at(-1)!).toBeLessThan(1000)
})

test('the cloud voice returns by itself at the next post, and the notice goes', async () => {
  const { fakes, startSpeech, speakToEnd, getNotice } = await createVoiceHarness({
    engine: 'cloudB',
  })
  fakes.fault = 'http503'
  const first = startSpeech(buildPost(1))
  await first.waitForEvent(/start 0/)
  fakes.fault = null
  await first.waitForEvent(/finish/)

  expect(first.getEngines()).not.toContain('cloudB')
  expect((await speakToEnd(buildPost(2))).getEngines()).not.toContain('device')
  expect(getNotice()).toBeNull()
})

test('a dismissed notice does not return for the same cause', async () => {
  const { fakes, speakToEnd, voiceNotices, getNotice } = await createVoiceHarness({
    engine: 'cloudA',
  })
  fakes.fault = 'reset'
  await speakToEnd(buildPost(1))
  voiceNotices.dismiss()
  await speakToEnd(buildPost(2))
  expect(getNotice()).toBeNull()
})

test('no request is sent before Retry-After has passed', async () => {
  const { fakes, setKey, speakToEnd } = await createVoiceHarness({ engine: 'cloudB' })
  await setKey('cloudB', AZURE_FAILING_KEYS.throttled)
  await speakToEnd(buildPost(1))
  await speakToEnd(buildPost(2))
  expect(fakes.requests[1]!.timeMs).toBeGreaterThanOrEqual(30_000)
})

test('a spent allowance is not retried for several posts', async () => {
  const { fakes, setKey, speakToEnd, getNotice } = await createVoiceHarness({ engine: 'cloudB' })
  await setKey('cloudB', AZURE_FAILING_KEYS.quotaSpent)
  for (const postNumber of [1, 2, 3, 4]) await speakToEnd(buildPost(postNumber))
  expect(fakes.requests).toHaveLength(1)
  expect(getNotice()).toMatchObject({ failure: 'quotaSpent' })
})

test('a rejected text affects only its own post', async () => {
  const { speakToEnd } = await createVoiceHarness({ engine: 'cloudB' })
  const wrongScript = await speakToEnd(buildSpeechRequest([['Привет.', 'en']]))
  expect(wrongScript.getEngines()).toEqual(['device'])
  expect((await speakToEnd(buildPost(2))).getEngines()).not.toContain('device')
})

test('a rejected voice is not requested again', async () => {
  const { fakes, voiceCatalog, speakToEnd, getNotice } = await createVoiceHarness({
    engine: 'cloudA',
  })
  const [voice] = voiceCatalog.state.getState().cloudA
  voiceCatalog.saveCloudVoices('cloudA', [{ ...voice!, id: 'en-US-Wavenet-Z', language: 'en-US' }])
  await speakToEnd(buildPost(1))
  await speakToEnd(buildPost(2))
  expect(fakes.requests).toHaveLength(1)
  expect(getNotice()).toMatchObject({ failure: 'voiceRejected' })
})

test('a profile without a key uses the device voice and says why', async () => {
  const { providerKeys, speakToEnd, getNotice } = await createVoiceHarness({ engine: 'cloudA' })
  await providerKeys.remove('cloudA')
  expect((await speakToEnd(buildPost(1))).getEngines()).not.toContain('cloudA')
  expect(getNotice()).toMatchObject({ failure: 'keyMissing' })
})

test('offline, a partly cached post is spoken by one voice, without a request', async () => {
  const harness = await createVoiceHarness({ engine: 'cloudA' })
  harness.speaker.prepare({ play: buildPost(1), next: null, nextChat: null })
  await harness.clock.advance(5000)
  harness.networkStatus.setState({ isOnline: false })

  expect((await harness.speakToEnd(buildPost(1))).getEngines()).not.toContain('cloudA')
  expect(harness.fakes.requests).toHaveLength(1)
})

test.each([
  [
    'cannot start',
    () => {
      throw new Error('The media session is inactive')
    },
  ],
  ['never ends', () => ({ setVolume() {}, stop() {} })],
])('the device repeats a sentence whose audio output %s', async (_, play) => {
  const { platform, speakToEnd } = await createVoiceHarness({ engine: 'cloudA' })
  const { decode } = platform.audioPlayback
  platform.audioPlayback.decode = async (bytes) => ({ ...(await decode(bytes)), play })
  const { events } = await speakToEnd(buildSpeechRequest(['Hello.']))
  expect(events.slice(-3)).toEqual(['start 0 device', 'end 0', 'finish'])
})
