import { isSpeechActive, type PlayerStatus } from '@/features/playback/types'
import type { Unsubscribe } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

type PlayerStatusStore = ReadonlyStore<{ status: PlayerStatus }>

export interface Announcer {
  announce(message: string): void
  /** Holds announcements while this player speaks. */
  followPlayer(playerState: PlayerStatusStore): Unsubscribe
}

/**
 * Keeps the screen reader from talking over a post. Only the latest held message is delivered when
 * speech stops, since earlier ones describe states that have passed.
 */
export function createAnnouncer(deliver: (message: string) => void): Announcer {
  let isHolding = false
  let heldMessage: string | null = null

  function applyStatus({ status }: { status: PlayerStatus }): void {
    isHolding = isSpeechActive(status)
    if (isHolding || heldMessage === null) return
    deliver(heldMessage)
    heldMessage = null
  }

  return {
    announce(message) {
      if (isHolding) heldMessage = message
      else deliver(message)
    },
    followPlayer(playerState) {
      applyStatus(playerState.getState())
      const unsubscribe = playerState.subscribe(applyStatus)
      return () => {
        unsubscribe()
        isHolding = false
        heldMessage = null
      }
    },
  }
}
