import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { AccountErrorScreen } from '@/screens/AccountErrorScreen'
import { ExcludedPostsScreen } from '@/screens/ExcludedPostsScreen'
import { FeedbackScreen } from '@/screens/FeedbackScreen'
import { LicensesScreen } from '@/screens/LicensesScreen'
import { ModesScreen } from '@/screens/ModesScreen'
import { PrivacyScreen } from '@/screens/PrivacyScreen'
import { ProviderKeyScreen } from '@/screens/ProviderKeyScreen'
import { ReadingRulesScreen } from '@/screens/ReadingRulesScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { UpNextScreen } from '@/screens/UpNextScreen'
import { VoiceEditorScreen } from '@/screens/VoiceEditorScreen'
import { VoicesScreen } from '@/screens/VoicesScreen'
import { AccountServicesContext, useServices } from '@/services/ServicesContext'
import { useTheme } from '@/theme'

import { FocusLayout, StackScreenLayout } from './ScreenLayouts'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

/** Metro inlines imports, so `getComponent` loads a screen's modules only when it first opens. */
export function RootNavigator(): ReactElement {
  const { services, loadError } = useStore(useServices().account.state)
  const animation = useReducedMotion() ? 'none' : 'default'

  // The key unmounts an account's screens in the render that withdraws its services.
  return (
    <AccountServicesContext key={services?.session.id} value={services}>
      <Container isSignedIn={services !== null}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {services ? (
            <>
              <Stack.Screen
                name="Tabs"
                component={TabNavigator}
                layout={({ children }) => <FocusLayout>{children}</FocusLayout>}
              />
              <Stack.Group
                screenLayout={({ children }) => (
                  <StackScreenLayout hasMiniPlayer>{children}</StackScreenLayout>
                )}
              >
                <Stack.Screen name="UpNext" getComponent={() => UpNextScreen} />
                <Stack.Screen name="ExcludedPosts" getComponent={() => ExcludedPostsScreen} />
                <Stack.Screen name="ReadingRules" getComponent={() => ReadingRulesScreen} />
                <Stack.Screen name="Voices" getComponent={() => VoicesScreen} />
                <Stack.Screen name="VoiceEditor" getComponent={() => VoiceEditorScreen} />
                <Stack.Screen name="ProviderKey" getComponent={() => ProviderKeyScreen} />
                <Stack.Screen name="Modes" getComponent={() => ModesScreen} />
                <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
                <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
                <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Group
              screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
            >
              {loadError ? (
                <Stack.Screen name="AccountError" getComponent={() => AccountErrorScreen} />
              ) : (
                <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
              )}
            </Stack.Group>
          )}
        </Stack.Navigator>
      </Container>
    </AccountServicesContext>
  )
}

type ContainerProps = { isSignedIn: boolean; children: ReactNode }

function Container({ isSignedIn, children }: ContainerProps): ReactElement {
  const { notifier, system } = useServices().platform
  const { colors, isDark } = useTheme()
  const navigationRef = useNavigationContainerRef<RootStackParamList>()
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady || !isSignedIn) return
    return notifier.onPress(() =>
      navigationRef.navigate('Tabs', { screen: 'Player' }, { pop: true })
    )
  }, [isReady, isSignedIn, navigationRef, notifier])

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => {
        setIsReady(true)
        system.hideSplashScreen()
      }}
    >
      {children}
    </NavigationContainer>
  )
}
