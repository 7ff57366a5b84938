import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/components'
import { isHeadline, type PlayerState } from '@/features/playback/types'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { usePlayerState } from './usePlayerState'

/** A spinner appears only for a wait that the user would notice; the pause between posts is not. */
const START_SPINNER_DELAY_MS = 200
const CONTINUE_SPINNER_DELAY_MS = 1500

type TransportCommand = 'play' | 'pause' | 'next' | 'previous' | 'skipChannel' | 'playFullPost'

/** Returns a function that gives the label and the handler, with haptics, of a command. */
export function useTransportAction(): (command: TransportCommand) => Action {
  const { t } = useTranslation()
  const { haptics } = useServices().platform
  const { player } = useAccountServices()
  return (command) => ({
    label: t(`player.${command}`),
    onPress() {
      haptics.trigger('control')
      player[command]()
    },
  })
}

export interface PlayControl extends Action {
  /** What the engine last reported: a request to speak does not change it. */
  isPlaying: boolean
  isLoading: boolean
  /** Further actions for the screen reader's menu. */
  actions: Action[]
}

/** `isPlaying` keeps its value while the player prepares, so no status may be skipped. */
function useEngineStatus(): { isPlaying: boolean; isPreparing: boolean } {
  const { player } = useAccountServices()
  const [isPlaying, setIsPlaying] = useState(player.state.getState().status === 'playing')
  const isPreparing = usePlayerState(({ status }) => status === 'preparing')

  useEffect(() => {
    function applyStatus({ status }: PlayerState): void {
      // Only a real change is rendered at once: it restarts the transition that shows a new post.
      if (status !== 'preparing' && isPlaying !== (status === 'playing')) setIsPlaying(!isPlaying)
    }
    applyStatus(player.state.getState())
    return player.state.subscribe(applyStatus)
  }, [isPlaying, player])

  return { isPlaying, isPreparing }
}

export function usePlayControl(): PlayControl {
  const getAction = useTransportAction()
  const { isPlaying, isPreparing } = useEngineStatus()
  const isHeadlineOnly = usePlayerState(isHeadline)
  const [isLoading, setIsLoading] = useState(false)
  if (!isPreparing && isLoading) setIsLoading(false)

  useEffect(() => {
    if (!isPreparing) return
    const delayMs = isPlaying ? CONTINUE_SPINNER_DELAY_MS : START_SPINNER_DELAY_MS
    const timer = setTimeout(() => setIsLoading(true), delayMs)
    return () => clearTimeout(timer)
  }, [isPlaying, isPreparing])

  return {
    ...getAction(isPlaying || isLoading ? 'pause' : 'play'),
    isPlaying,
    isLoading,
    actions: isHeadlineOnly ? [getAction('playFullPost')] : [],
  }
}
