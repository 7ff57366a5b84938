import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenFocusContext } from '@/components'

import { Dock } from './Dock'

type FocusLayoutProps = { children: ReactNode }

/** Tells its descendants whether the screen has focus. */
export function FocusLayout({ children }: FocusLayoutProps): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
}

type StackScreenLayoutProps = { hasMiniPlayer?: boolean; children: ReactNode }

export function StackScreenLayout({
  hasMiniPlayer = false,
  children,
}: StackScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <FocusLayout>
      <View style={[styles.layout, { paddingBottom: insets.bottom }]}>
        {children}
        <Dock hasMiniPlayer={hasMiniPlayer} />
      </View>
    </FocusLayout>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
})
