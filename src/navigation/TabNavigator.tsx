import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

import { HistoryScreen } from '@/screens/HistoryScreen'
import { PlayerScreen } from '@/screens/PlayerScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SourcesScreen } from '@/screens/SourcesScreen'
import { StatsScreen } from '@/screens/StatsScreen'
import { useAccountServices } from '@/services/ServicesContext'

import { FocusLayout } from './ScreenLayouts'
import { TabBar } from './TabBar'
import type { TabParamList } from './types'

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactElement {
  const { sources } = useAccountServices()
  return (
    <Tab.Navigator
      initialRouteName={sources.state.getState().hasSaved ? 'Player' : 'Sources'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusLayout>{children}</FocusLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Player" getComponent={() => PlayerScreen} />
      <Tab.Screen name="Sources" getComponent={() => SourcesScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  )
}
