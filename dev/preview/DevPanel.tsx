import { useState, useTransition, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { MINUTE_MS } from '@/utils/duration'

import { accounts, loginCode } from '../fixtures/accounts.json'
import { getSimulatedAccount } from '../simulatorClient'
import type { Preview } from './startApp'

const HEADSET_KEYS = { previous: 'Previous', toggle: 'Play / pause', next: 'Next' } as const
const CLOCK_STEPS_MINUTES = [1, 10, 60]

/** Publishes to the first selected source, and returns a line that says what happened. */
async function publishPost({ platform, services }: Preview): Promise<string> {
  const account = services.account.state.getState().services
  const source = account?.sources.state.getState().selected[0]
  const phone = accounts.find(({ userId }) => userId === account?.session.account.userId)?.phone
  if (!account || !source || !phone) return 'Sign in with a test login and save a source first.'

  const time = new Date(platform.clock.getTimeMs()).toLocaleTimeString('en')
  await getSimulatedAccount(account.session.serverUrl, phone).publishMessage(source.chatId, {
    text: `This post was published at ${time}.`,
  })
  return `Published in ${source.title}.`
}

/** Requests time out during the jump, because the server's clock does not follow. */
async function advanceClock({ platform, services }: Preview, durationMs: number): Promise<void> {
  await platform.clock.advance(durationMs)
  await services.account.state.getState().services?.connection.reconnect()
}

/** Does what the phone's system and Telegram's other users would do to the app. */
export function DevPanel(preview: Preview): ReactNode {
  const { backgroundFetch, mediaSession, network, notifier, system } = preview.platform
  const { isOnline } = useStore(network.status)
  const { isForeground } = useStore(system.appState)
  const { nowPlaying, isInCall } = useStore(mediaSession.state)
  const { visibleNotification } = useStore(notifier.state)
  const [publishResult, setPublishResult] = useState('')
  const [isAdvancing, startAdvancing] = useTransition()

  return (
    <>
      <h1>Dev panel</h1>
      <p>
        Test login: {accounts[0]?.phone}, code {loginCode}
      </p>

      <h2>Phone</h2>
      <button aria-pressed={!isOnline} onClick={() => network.setAirplaneMode(isOnline)}>
        Airplane mode
      </button>
      <button
        aria-pressed={isInCall}
        onClick={isInCall ? mediaSession.endCall : mediaSession.startCall}
      >
        Call
      </button>
      <button
        aria-pressed={!isForeground}
        onClick={() => system.appState.setState({ isForeground: !isForeground })}
      >
        App in background
      </button>
      <button onClick={() => void backgroundFetch.runTask()}>Background fetch</button>

      <h2>Headset</h2>
      {(['previous', 'toggle', 'next'] as const).map((command) => (
        <button key={command} onClick={() => mediaSession.emit({ type: 'command', command })}>
          {HEADSET_KEYS[command]}
        </button>
      ))}
      <button onClick={() => mediaSession.emit({ type: 'headphonesRemoved' })}>Unplug</button>

      <h2>Clock</h2>
      {CLOCK_STEPS_MINUTES.map((minutes) => (
        <button
          key={minutes}
          disabled={isAdvancing}
          onClick={() => startAdvancing(() => advanceClock(preview, minutes * MINUTE_MS))}
        >
          +{minutes} min
        </button>
      ))}

      <h2>Telegram</h2>
      <button onClick={() => void publishPost(preview).catch(String).then(setPublishResult)}>
        New post
      </button>
      <p role="status">{publishResult}</p>

      <h2>Lock screen</h2>
      <p>
        {nowPlaying
          ? `${nowPlaying.isPlaying ? 'Playing' : 'Paused'}: ${[nowPlaying.title, nowPlaying.subtitle].filter(Boolean).join(' · ')}`
          : 'No media controls'}
      </p>
      {visibleNotification && (
        <button onClick={notifier.press}>
          {visibleNotification.title}: {visibleNotification.body}
        </button>
      )}
    </>
  )
}
