import { useEffect, useState, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { ScrollView, StyleSheet, useColorScheme } from 'react-native'

import { ErrorState } from '@/components'
import { createI18n } from '@/i18n/createI18n'
import { selectLocale } from '@/i18n/locale'
import type { Platform } from '@/platform/platform'
import { getTheme, SPACING, ThemeContext } from '@/theme'

type StartupFailureProps = {
  platform: Platform
  onRetry(): void
}

/** The stored settings are unavailable, so the language and the theme are the system's. */
export function StartupFailure({ platform, onRetry }: StartupFailureProps): ReactElement {
  const [i18n] = useState(() => createI18n(selectLocale(platform.deviceLocale.getLanguageTags())))
  const theme = getTheme(useColorScheme() === 'dark')
  useEffect(() => platform.system.hideSplashScreen(), [platform])

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <ScrollView
          style={{ backgroundColor: theme.colors.background }}
          contentContainerStyle={styles.content}
        >
          <ErrorState message={i18n.t('common.startupFailed')} onRetry={onRetry} />
        </ScrollView>
      </ThemeContext>
    </I18nextProvider>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl },
})
