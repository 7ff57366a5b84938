import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { ErrorBoundary, SnackbarProvider } from '@/components'
import { AccessibilityProvider } from '@/features/accessibility/AccessibilityProvider'
import { RootNavigator } from '@/navigation/RootNavigator'
import type { Services } from '@/services/createServices'
import { ServicesContext } from '@/services/ServicesContext'
import { getTheme, ThemeContext } from '@/theme'

type AppProps = { services: Services }

export function App({ services }: AppProps): ReactElement {
  const { crashReporter, system } = services.platform
  const systemScheme = useColorScheme()
  const preference = useStore(services.appSettings, (settings) => settings.theme)
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark'

  function reportRenderError(error: unknown): void {
    crashReporter.reportError(error)
    system.hideSplashScreen()
  }

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <I18nextProvider i18n={services.i18n}>
              <ThemeContext value={getTheme(isDark)}>
                <AccessibilityProvider>
                  <SnackbarProvider>
                    <ErrorBoundary onError={reportRenderError}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </SnackbarProvider>
                </AccessibilityProvider>
              </ThemeContext>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
