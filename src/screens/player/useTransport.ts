import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { Action } from '@/components'
import { isHeadline } from '@/features/playback/types'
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

export function usePlayControl(): PlayControl {
  const getAction = useTransportAction()
  // `isPlaying` depends on the order of the statuses, so none may be skipped.
  const status = useStore(useAccountServices().player.state, (state) => state.status)
  const isHeadlineOnly = usePlayerState(isHeadline)
  const [isPlaying, setIsPlaying] = useState(status === 'playing')
  const [isLoading, setIsLoading] = useState(false)
  const isPreparing = status === 'preparing'
  if (!isPreparing && isPlaying !== (status === 'playing')) setIsPlaying(!isPlaying)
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
