import { buildSpeechRequest, createVoiceHarness } from '../../../test/createVoiceHarness'
import type { EngineId } from './types'

const SAMPLE = { text: 'This is how your posts will sound.' }

async function createHarness(engine: EngineId, isSessionGranted = true) {
  const harness = await createVoiceHarness({ engine })
  const release = jest.fn()
  harness.sampleSpeaker.setAudioSession({
    acquire: () => Promise.resolve(isSessionGranted),
    release,
  })
  return { ...harness, release }
}

describe.each(['device', 'cloudA', 'cloudB'] as const)('with the %s engine', (engine) => {
  test('speaks the sample and releases the session', async () => {
    const { sampleSpeaker, clock, release } = await createHarness(engine)
    expect(await clock.waitFor(sampleSpeaker.speak(SAMPLE))).toBe('finished')
    expect(release).toHaveBeenCalledTimes(1)
  })

  test.each([10, 1000])('a post stops a sample that began %d ms before', async (delayMs) => {
    const { sampleSpeaker, clock, platform, startSpeech } = await createHarness(engine)
    const outcome = sampleSpeaker.speak(SAMPLE)
    await clock.advance(delayMs)
    const post = buildSpeechRequest(['A post that is spoken on the device.'], {
      requiresDeviceVoice: true,
    })
    startSpeech(post)
    await clock.advance(500)

    expect(await outcome).toBe('stopped')
    expect(platform.audioPlayback.isPlaying()).toBe(false)
  })
})

test('a cloud failure is reported, not covered by the device voice', async () => {
  const { sampleSpeaker, clock, platform, setKey } = await createHarness('cloudA')
  await setKey('cloudA', 'bad')
  expect(await clock.waitFor(sampleSpeaker.speak(SAMPLE))).toBe('keyRefused')
  expect(platform.deviceSpeech.utterances).toEqual([])
})

test('nothing is spoken if the system refuses the audio focus', async () => {
  const { sampleSpeaker, platform } = await createHarness('device', false)
  expect(await sampleSpeaker.speak(SAMPLE)).toBe('audioBusy')
  expect(platform.deviceSpeech.utterances).toEqual([])
})

test('removing the headphones stops the sample', async () => {
  const { sampleSpeaker, clock, platform } = await createHarness('device')
  const outcome = sampleSpeaker.speak(SAMPLE)
  await clock.advance(100)
  platform.mediaSession.emit({ type: 'headphonesRemoved' })
  expect(await outcome).toBe('stopped')
})
