import { createStore } from 'zustand/vanilla'

import type { PlayerStatus } from '@/features/playback/types'

import { createAnnouncer } from './createAnnouncer'

function startAnnouncer(status: PlayerStatus) {
  const messages: string[] = []
  const playerState = createStore(() => ({ status }))
  const announcer = createAnnouncer((message) => messages.push(message))
  return { ...announcer, messages, playerState, unfollow: announcer.followPlayer(playerState) }
}

it.each(['idle', 'paused', 'waiting'] as const)(
  'announces at once while the player is %s',
  (status) => {
    const { announce, messages } = startAnnouncer(status)

    announce('Saved')

    expect(messages).toEqual(['Saved'])
  }
)

it('stays silent from one post to the next', () => {
  const { announce, messages, playerState } = startAnnouncer('playing')

  announce('Saved')
  playerState.setState({ status: 'preparing' })
  playerState.setState({ status: 'playing' })

  expect(messages).toEqual([])
})

it('delivers the latest held message once when speech stops', () => {
  const { announce, messages, playerState } = startAnnouncer('playing')
  announce('Offline')
  announce('Saved')

  playerState.setState({ status: 'paused' })
  playerState.setState({ status: 'idle' })

  expect(messages).toEqual(['Saved'])
})

it('stops holding when the account closes during speech', () => {
  const { announce, messages, unfollow } = startAnnouncer('playing')
  announce('From the old account')

  unfollow()
  announce('Signed out')

  expect(messages).toEqual(['Signed out'])
})
