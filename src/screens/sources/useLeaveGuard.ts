import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'

import type { TabParamList } from '@/navigation/types'

export type TabName = keyof TabParamList

/**
 * While `isActive`, undoes a switch to another tab and reports it: a phone shows no sheet from a tab
 * that is off screen. Returns a function that switches tabs unguarded.
 */
export function useLeaveGuard(
  isActive: boolean,
  onLeaveAttempt: (tab: TabName) => void
): (tab: TabName) => void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>()
  const isLeavingRef = useRef(false)

  const handleBlur = useEffectEvent(() => {
    const { routes, index } = navigation.getState()
    const tab = routes[index]?.name ?? 'Sources'
    if (isActive && !isLeavingRef.current && tab !== 'Sources') {
      navigation.navigate('Sources')
      onLeaveAttempt(tab)
    }
    isLeavingRef.current = false
  })
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation])

  return (tab) => {
    isLeavingRef.current = true
    navigation.navigate(tab)
  }
}
