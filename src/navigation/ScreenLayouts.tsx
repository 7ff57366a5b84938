import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenFocusContext } from '@/components'

import { Dock } from './Dock'

type TabScreenLayoutProps = { children: ReactNode }

export function TabScreenLayout({ children }: TabScreenLayoutProps): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
}

type StackScreenLayoutProps = { hasMiniPlayer?: boolean; children: ReactNode }

export function StackScreenLayout({
  hasMiniPlayer = false,
  children,
}: StackScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <View style={[styles.layout, { paddingBottom: insets.bottom }]}>
        {children}
        <Dock hasMiniPlayer={hasMiniPlayer} />
      </View>
    </ScreenFocusContext>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
})
