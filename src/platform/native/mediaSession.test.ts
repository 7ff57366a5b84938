import { createAudioApi } from '../../../test/native/audioApi'
import { createTimerModule } from '../../../test/native/nativeModules'
import {
  flushPromises,
  PHONE_SYSTEMS,
  setUpPhone,
  type PhoneSystem,
} from '../../../test/native/phone'
import type { MediaEvent, NowPlaying } from '../mediaSession'
import type * as Output from './audioOutput'
import type * as Adapter from './mediaSession'

const NOW_PLAYING: NowPlaying = {
  title: 'World Briefing',
  subtitle: 'Post 1 of 9',
  artworkUri: 'file:///cache/avatars/1.jpg',
  isPlaying: true,
}
const TRANSIENT_LOSS = { type: 'focusLost', isPermanent: false }
const PERMANENT_LOSS = { type: 'focusLost', isPermanent: true }

function setUp(os: PhoneSystem) {
  const audioApi = createAudioApi()
  const timerModule = createTimerModule()
  setUpPhone(os, { AudioAPIModule: audioApi.module, RNBackgroundTimer: timerModule })
  const output = jest.requireActual<typeof Output>('./audioOutput').createAudioOutput()
  const reportError = jest.fn()
  const session = jest
    .requireActual<typeof Adapter>('./mediaSession')
    .createMediaSession(output, { reportError })
  const events: MediaEvent[] = []
  session.subscribe((event) => events.push(event))
  const getShownOptions = () => audioApi.module.showNotification.mock.calls.map((call) => call[2])
  return { ...audioApi, timerModule, reportError, session, events, getShownOptions }
}

async function setUpActive(os: PhoneSystem) {
  const context = setUp(os)
  await context.session.activate(NOW_PLAYING)
  context.module.showNotification.mockClear()
  return context
}

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test('activation takes the focus, starts the output and shows the controls', async () => {
    const { session, module, contexts, getShownOptions } = setUp(os)

    expect(await session.activate(NOW_PLAYING)).toBe(true)

    expect(module.setAudioSessionActivity).toHaveBeenCalledWith(true)
    expect(contexts[0]?.resume).toHaveBeenCalled()
    expect(getShownOptions()[0]).toMatchObject({
      title: 'World Briefing',
      artist: 'Post 1 of 9',
      state: 'playing',
      speed: 1,
    })
  })

  test('activation during a call is refused and starts nothing', async () => {
    const { session, module, contexts, timerModule } = setUp(os)
    jest.spyOn(console, 'log').mockImplementationOnce(() => undefined)
    module.setAudioSessionActivity.mockRejectedValue({ code: 'E_AUDIO_SESSION' })

    expect(await session.activate(NOW_PLAYING)).toBe(false)

    expect(contexts).toEqual([])
    expect(module.showNotification).not.toHaveBeenCalled()
    expect(timerModule.start).not.toHaveBeenCalled()
  })

  test('a failure to show the controls is reported and playback goes ahead', async () => {
    const { session, module, reportError } = setUp(os)
    module.showNotification.mockResolvedValue({ success: false, error: 'Failed' })

    expect(await session.activate(NOW_PLAYING)).toBe(true)
    expect(reportError).toHaveBeenCalledTimes(1)
  })

  test('an update sends only a changed state, without the unchanged artwork', async () => {
    const { session, getShownOptions } = await setUpActive(os)

    session.update({ ...NOW_PLAYING })
    session.update({ ...NOW_PLAYING, isPlaying: false })
    await flushPromises()

    expect(getShownOptions()).toEqual([
      { title: 'World Briefing', artist: 'Post 1 of 9', state: 'paused', speed: 0 },
    ])
  })

  test('suspension stops the output and keeps the controls and the focus', async () => {
    const { session, module, contexts } = await setUpActive(os)

    session.suspend()
    await flushPromises()

    expect(contexts[0]?.suspend).toHaveBeenCalled()
    expect(module.hideNotification).not.toHaveBeenCalled()
    expect(module.setAudioSessionActivity).not.toHaveBeenCalledWith(false)
  })

  test('a deactivation that follows an unfinished activation takes effect last', async () => {
    const { session, module, contexts } = setUp(os)

    void session.activate(NOW_PLAYING)
    session.deactivate()
    await flushPromises()

    expect(contexts[0]?.close).toHaveBeenCalled()
    expect(module.hideNotification).toHaveBeenCalled()
    expect(module.setAudioSessionActivity).toHaveBeenLastCalledWith(false)
  })

  test('an update after deactivation does not bring the controls back', async () => {
    const { session, getShownOptions } = await setUpActive(os)

    session.deactivate()
    session.update({ ...NOW_PLAYING, isPlaying: false })
    await flushPromises()

    expect(getShownOptions()).toEqual([])
  })

  test('an output that cannot resume is replaced', async () => {
    const { session, contexts } = await setUpActive(os)
    session.suspend()
    contexts[0]?.resume.mockRejectedValue(new Error('Failed to resume audio context.'))

    expect(await session.activate(NOW_PLAYING)).toBe(true)

    expect(contexts[0]?.close).toHaveBeenCalled()
    expect(contexts[1]?.resume).toHaveBeenCalled()
  })

  test.each([
    ['playbackNotificationPlay', 'play'],
    ['playbackNotificationPause', 'pause'],
    ['playbackNotificationNextTrack', 'next'],
    ['playbackNotificationPreviousTrack', 'previous'],
    ['playbackNotificationStop', 'stop'],
    ['playbackNotificationDismissed', 'stop'],
  ])('%s is one %s command, also after a second activation', async (eventName, command) => {
    const { session, broadcast, events } = await setUpActive(os)
    await session.activate(NOW_PLAYING)

    broadcast(eventName)

    expect(events).toEqual([{ type: 'command', command }])
  })

  test('only the loss of an output device counts as removed headphones', async () => {
    const { broadcast, events } = await setUpActive(os)

    broadcast('routeChange', { reason: 'NewDeviceAvailable' })
    broadcast('routeChange', { reason: 'CategoryChange' })
    broadcast('routeChange', { reason: 'OldDeviceUnavailable' })

    expect(events).toEqual([{ type: 'headphonesRemoved' }])
  })
})

test.each([
  ['android', 'began', true, TRANSIENT_LOSS],
  ['android', 'began', false, PERMANENT_LOSS],
  ['android', 'ended', true, { type: 'focusGained' }],
  // The gain that follows a duck request.
  ['android', 'ended', false, { type: 'focusGained' }],
  ['ios', 'began', false, TRANSIENT_LOSS],
  ['ios', 'ended', true, { type: 'focusGained' }],
  ['ios', 'ended', false, PERMANENT_LOSS],
] as const)(
  'on %s an interruption that %s with shouldResume %s is %j',
  async (os, type, shouldResume, expectedEvent) => {
    const { broadcast, events } = await setUpActive(os)

    broadcast('interruption', { type, shouldResume })

    expect(events).toEqual([expectedEvent])
  }
)

test.each([
  ['android', NOW_PLAYING.artworkUri, 'file:///cache/avatars/1.jpg'],
  ['android', null, { uri: 'default_artwork' }],
  ['ios', NOW_PLAYING.artworkUri, '/cache/avatars/1.jpg'],
  ['ios', null, 'DefaultArtwork.png'],
] as const)('on %s the artwork %s is sent as %j', async (os, artworkUri, artwork) => {
  const { session, getShownOptions } = setUp(os)

  await session.activate({ ...NOW_PLAYING, artworkUri })

  expect(getShownOptions()[0]).toMatchObject({ artwork })
})

describe('on Android only', () => {
  test('a navigation prompt is a request to duck', async () => {
    const { broadcast, events } = await setUpActive('android')

    broadcast('duck')

    expect(events).toEqual([{ type: 'duckRequested' }])
  })

  test.each(['suspend', 'deactivate'] as const)(
    'the wake lock is held until %s',
    async (method) => {
      const { session, timerModule } = await setUpActive('android')
      expect(timerModule.start).toHaveBeenCalled()
      expect(timerModule.stop).not.toHaveBeenCalled()

      session[method]()
      await flushPromises()

      expect(timerModule.stop).toHaveBeenCalled()
    }
  )

  test('the notification is posted once, since the system drops rapid updates', async () => {
    const { session, getShownOptions } = setUp('android')

    await session.activate(NOW_PLAYING)

    expect(getShownOptions()).toHaveLength(1)
  })
})

describe('on iOS only', () => {
  test('the session is spoken audio that does not mix, with interruptions observed', async () => {
    const { module } = await setUpActive('ios')

    expect(module.setAudioSessionOptions).toHaveBeenCalledWith(
      'playback',
      'spokenAudio',
      [],
      false,
      true
    )
    expect(module.observeAudioInterruptions).toHaveBeenCalledWith('gain', true)
  })

  test('the seek controls are disabled, so that next and previous appear', async () => {
    const { session, getShownOptions } = setUp('ios')

    await session.activate(NOW_PLAYING)

    expect(getShownOptions().slice(1)).toEqual([
      { control: 'skipForward', enabled: false },
      { control: 'skipBackward', enabled: false },
      { control: 'seekTo', enabled: false },
    ])
  })
})
