import { EMITTER_METHODS, mockResolving } from '../../../test/native/nativeModules'
import {
  flushPromises,
  PHONE_SYSTEMS,
  setUpPhone,
  type PhoneSystem,
} from '../../../test/native/phone'
import type { Utterance } from '../deviceSpeech'
import type * as Adapter from './deviceSpeech'

const UTTERANCE: Utterance = {
  text: 'Agreed.',
  language: 'en-US',
  voiceId: 'voice-1',
  rate: 1,
  pitch: 0,
  volume: 1,
}

function setUp(os: PhoneSystem) {
  const native = {
    ...EMITTER_METHODS,
    addListener: jest.fn(),
    getInitStatus: mockResolving('success'),
    requestInstallData: mockResolving('success'),
    requestInstallEngine: mockResolving('success'),
    setDefaultLanguage: mockResolving('success'),
    setDefaultPitch: mockResolving('success'),
    setDefaultRate: mockResolving('success'),
    setDefaultVoice: mockResolving('success'),
    speak: jest.fn((_text: string, params: { utteranceId: string }) =>
      Promise.resolve(params.utteranceId)
    ),
    stop: mockResolving(true),
    voices: mockResolving<object[]>([]),
  }
  const phone = setUpPhone(os, { TextToSpeech: native })
  const speech = jest.requireActual<typeof Adapter>('./deviceSpeech').createDeviceSpeech()

  /** Returns what the utterance's listener has received. */
  function startSpeaking(changes: Partial<Utterance> = {}) {
    const events: string[] = []
    speech.speak(
      { ...UTTERANCE, ...changes },
      {
        onStart: () => events.push('start'),
        onWord: (start, end) => events.push(`word ${start}-${end}`),
        onFinish: () => events.push('finish'),
        onError: () => events.push('error'),
      }
    )
    return events
  }

  async function speak(changes?: Partial<Utterance>) {
    const events = startSpeaking(changes)
    await flushPromises()
    return events
  }

  /** Emits an event of the utterance that the engine received at `callIndex`. */
  function emit(eventName: string, callIndex = 0, payload = {}) {
    const utteranceId = native.speak.mock.calls[callIndex]?.[1].utteranceId
    phone.emit(eventName, { utteranceId, ...payload })
  }

  return { native, speech, startSpeaking, speak, emit }
}

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test('an utterance reports its start, its words and its end', async () => {
    const { speak, emit } = setUp(os)
    const events = await speak()

    emit('tts-start')
    emit(
      'tts-progress',
      0,
      os === 'ios' ? { location: 2, length: 4 } : { start: 2, end: 6, frame: 0 }
    )
    emit('tts-finish')

    expect(events).toEqual(['start', 'word 2-6', 'finish'])
  })

  test.each(['tts-finish', 'tts-cancel'])('%s after stop is not reported', async (eventName) => {
    const { native, speech, speak, emit } = setUp(os)
    const events = await speak()

    speech.stop()
    emit(eventName)

    expect(native.stop).toHaveBeenCalledTimes(1)
    expect(events).toEqual([])
  })

  test('a late finish does not end the next utterance, although the texts are equal', async () => {
    const { speak, emit } = setUp(os)
    const firstEvents = await speak()
    const secondEvents = await speak()

    emit('tts-finish', 0)
    emit('tts-start', 1)

    expect([firstEvents, secondEvents]).toEqual([[], ['start']])
  })

  test('events that precede the result of speak are reported', async () => {
    const { native, speak, emit } = setUp(os)
    native.speak.mockReturnValue(new Promise(() => undefined))
    const events = await speak()

    emit('tts-start')
    emit('tts-finish')

    expect(events).toEqual(['start', 'finish'])
  })

  test('a repeated finish is reported once', async () => {
    const { speak, emit } = setUp(os)
    const events = await speak()

    emit('tts-finish')
    emit('tts-finish')

    expect(events).toEqual(['finish'])
  })

  test('an utterance stopped while its voice is being selected is never spoken', async () => {
    const { native, speech, startSpeaking } = setUp(os)

    startSpeaking()
    speech.stop()
    await flushPromises()

    expect(native.speak).not.toHaveBeenCalled()
  })

  test('a cancellation by the system is an error', async () => {
    const { speak, emit } = setUp(os)
    const events = await speak()

    emit('tts-cancel')

    expect(events).toEqual(['error'])
  })

  test('an uninstalled voice is replaced by the default voice of its language', async () => {
    const { native, speak } = setUp(os)
    native.setDefaultVoice.mockRejectedValue({ code: 'not_found' })

    await speak()

    expect(native.setDefaultLanguage).toHaveBeenCalledWith('en-US')
    expect(native.speak).toHaveBeenCalledTimes(1)
  })

  test('a language with no voice is an error and is not spoken by the previous voice', async () => {
    const { native, speak } = setUp(os)
    native.setDefaultLanguage.mockRejectedValue({ code: 'lang_not_supported' })

    expect(await speak({ voiceId: null, language: 'vi-VN' })).toEqual(['error'])
    expect(native.speak).not.toHaveBeenCalled()
  })

  test('the voice is selected again only when the settings change', async () => {
    const { native, speak } = setUp(os)

    await speak()
    await speak({ text: 'Next sentence.', volume: 0.5 })
    await speak({ voiceId: 'voice-2' })

    expect(native.setDefaultVoice.mock.calls).toEqual([['voice-1'], ['voice-2']])
  })

  test('the pitch range stays inside the 0.5 to 2 that iOS accepts', async () => {
    const { native, speak } = setUp(os)

    await speak({ pitch: -10 })
    await speak({ pitch: 10 })

    expect(native.setDefaultPitch.mock.calls).toEqual([
      [expect.closeTo(0.56)],
      [expect.closeTo(1.78)],
    ])
  })
})

test.each([
  ['android', 0.5, 0.5],
  ['android', 2, 2],
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 2, 0.667],
] as const)('on %s a rate of %d reaches the engine as %d', async (os, rate, expectedRate) => {
  const { native, speak } = setUp(os)

  await speak({ rate })

  expect(native.setDefaultRate).toHaveBeenCalledWith(expect.closeTo(expectedRate), true)
})

test.each([
  ['android', { KEY_PARAM_VOLUME: 0.25, KEY_PARAM_STREAM: 'STREAM_MUSIC' }],
  ['ios', { volume: 0.25 }],
] as const)('on %s the volume reaches the engine', async (os, expectedParams) => {
  const { native, speak } = setUp(os)

  await speak({ volume: 0.25 })

  expect(native.speak).toHaveBeenCalledWith('Agreed.', expect.objectContaining(expectedParams))
})

describe('on Android only', () => {
  test('an engine error is reported', async () => {
    const { speak, emit } = setUp('android')
    const events = await speak()

    emit('tts-error')

    expect(events).toEqual(['error'])
  })

  test('a phone with no engine lists no voices and cannot speak', async () => {
    const { native, speech, speak } = setUp('android')
    native.getInitStatus.mockRejectedValue({ code: 'no_engine' })

    expect(await speech.listVoices()).toEqual([])
    expect(await speak()).toEqual(['error'])
  })

  test('a phone with no engine is offered one to install', async () => {
    const { native, speech } = setUp('android')
    native.requestInstallData.mockRejectedValue({ code: 'no_engine' })

    await speech.openVoiceInstaller()

    expect(native.requestInstallEngine).toHaveBeenCalled()
  })

  test('only installed voices are listed', async () => {
    const { native, speech } = setUp('android')
    const voice = { id: 'a', name: 'a', language: 'vi-VN', quality: 400 }
    native.voices.mockResolvedValue([
      { ...voice, latency: 200, networkConnectionRequired: true, notInstalled: false },
      { ...voice, id: 'b', latency: 200, networkConnectionRequired: false, notInstalled: true },
    ])

    expect(await speech.listVoices()).toEqual([{ ...voice, gender: null, requiresNetwork: true }])
  })
})

describe('on iOS only', () => {
  test('there is no subscription to tts-error, which the module lacks', () => {
    expect(setUp('ios').native.addListener).not.toHaveBeenCalledWith('tts-error')
  })

  test('stop passes the boolean that the module requires', async () => {
    const { native, speech, speak } = setUp('ios')
    await speak()

    speech.stop()

    expect(native.stop).toHaveBeenCalledWith(false)
  })

  test('voices have a gender', async () => {
    const { native, speech } = setUp('ios')
    const voice = { id: 'a', name: 'Linh', language: 'vi-VN', gender: 'female', quality: 300 }
    native.voices.mockResolvedValue([voice])

    expect(await speech.listVoices()).toEqual([{ ...voice, requiresNetwork: false }])
  })
})
