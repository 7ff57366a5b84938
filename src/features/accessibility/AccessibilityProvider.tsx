import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { AnnounceContext } from '@/components'
import { useServices } from '@/services/ServicesContext'

import { createAnnouncer } from './createAnnouncer'

type AccessibilityProviderProps = { children: ReactNode }

/** Connects the screen reader to the player: announcements wait, and iOS's magic tap toggles. */
export function AccessibilityProvider({ children }: AccessibilityProviderProps): ReactElement {
  const player = useStore(useServices().account.state, (state) => state.services?.player)
  const [announcer] = useState(() =>
    createAnnouncer((message) => AccessibilityInfo.announceForAccessibility(message))
  )
  // A layout effect runs before the effects in which children announce.
  useLayoutEffect(() => player && announcer.followPlayer(player.state), [announcer, player])

  return (
    <AnnounceContext value={announcer.announce}>
      {/* A flattened view has no native view to receive the gesture. */}
      <View collapsable={false} onMagicTap={() => player?.toggle()} style={styles.root}>
        {children}
      </View>
    </AnnounceContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
