import { useEffect, useState, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native'
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context'

import { ErrorState } from '@/components'
import { createI18n } from '@/i18n/createI18n'
import { selectLocale } from '@/i18n/locale'
import type { Platform } from '@/platform/platform'
import { getTheme, SPACING, ThemeContext } from '@/theme'

import { ResetSignIn } from './ResetSignIn'

type StartupFailureProps = {
  platform: Platform
  canResetSignIn: boolean
  onRetry(): void
}

/** The stored settings are unavailable, so the language and the theme are the system's. */
export function StartupFailure({
  platform,
  canResetSignIn,
  onRetry,
}: StartupFailureProps): ReactElement {
  const [i18n] = useState(() => createI18n(selectLocale(platform.deviceLocale.getLanguageTags())))
  const theme = getTheme(useColorScheme() === 'dark')
  useEffect(() => platform.system.hideSplashScreen(), [platform])
  const message = i18n.t(canResetSignIn ? 'signIn.reset.problem' : 'common.startupFailed')

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={theme}>
          <SafeAreaView style={[styles.screen, { backgroundColor: theme.colors.background }]}>
            <ScrollView contentContainerStyle={styles.content}>
              <View>
                <ErrorState message={message} onRetry={onRetry} />
                {canResetSignIn && <ResetSignIn platform={platform} onReset={onRetry} />}
              </View>
            </ScrollView>
          </SafeAreaView>
        </ThemeContext>
      </I18nextProvider>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
})
