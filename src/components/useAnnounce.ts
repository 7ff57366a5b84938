import { createContext, useContext, useEffect } from 'react'

export type Announce = (message: string) => void

export const AnnounceContext = createContext<Announce>(() => undefined)

/** False inside a screen that is mounted but covered by another screen or tab. */
export const ScreenFocusContext = createContext(true)

/** Returns the one function for screen-reader announcements. It holds them while speech plays. */
export function useAnnounce(): Announce {
  return useContext(AnnounceContext)
}

/** Announces `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | null | undefined): void {
  const announce = useAnnounce()
  const isFocused = useContext(ScreenFocusContext)
  useEffect(() => {
    if (message && isFocused) announce(message)
  }, [announce, isFocused, message])
}
