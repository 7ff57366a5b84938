import { useQuery } from '@tanstack/react-query'
import BatteryWarning from 'lucide-react-native/icons/battery-warning'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Banner } from '@/components'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { VoiceFallbackBanner } from '@/screens/voices/VoiceFallbackBanner'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

import { usePlayerState } from './usePlayerState'

function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { connection, posts, sync } = useAccountServices()
  const isOffline = useScreenStore(connection.state, ({ status }) => status === 'offline')
  const count = useScreenStore(posts.state, (state) => (isOffline ? state.queuedCount : 0))
  const errorCode = useScreenStore(sync.state, (state) => state.errorCode)
  if (!isOffline) {
    const messageKey = errorCode === 'floodWait' ? 'player.fetchDelayed' : 'player.fetchFailed'
    return errorCode && <Banner tone="warning" message={t(messageKey)} />
  }

  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={count > 0 ? t('player.offline', { count }) : t('player.offlineEmpty')}
      announcement={t('player.offlineShort')}
    />
  )
}

function ErrorBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { player } = useAccountServices()
  const error = usePlayerState((state) => state.error)
  if (!error) return null

  const causeProps =
    error === 'focusRefused'
      ? ({ tone: 'warning', icon: PhoneCall } as const)
      : ({ tone: 'danger', action: { label: t('common.retry'), onPress: player.play } } as const)
  return <Banner {...causeProps} message={t(`player.${error}`)} onDismiss={player.dismissError} />
}

/** Appears from the first Play, when it starts to matter, until the user acts on it. */
function BatteryNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { platform, appSettings } = useServices()
  const hasSeenNotice = useStore(appSettings, (settings) => settings.hasSeenBatteryNotice)
  const hasStarted = usePlayerState(({ status }) => status !== 'idle')
  const { data: isRestricted } = useQuery({
    queryKey: ['isBatteryRestricted'],
    queryFn: platform.system.isBatteryRestricted,
    enabled: hasStarted && !hasSeenNotice,
  })
  if (hasSeenNotice || !isRestricted) return null

  const dismiss = (): void => appSettings.setState({ hasSeenBatteryNotice: true })

  function openSettings(): void {
    platform.system.openBatterySettings().then(dismiss, platform.crashReporter.reportError)
  }

  return (
    <Banner
      tone="warning"
      icon={BatteryWarning}
      message={t('player.battery.message')}
      action={{ label: t('player.battery.action'), onPress: openSettings }}
      onDismiss={dismiss}
    />
  )
}

export const PlayerBanners = memo(function PlayerBanners(): ReactElement {
  return (
    <View style={styles.banners}>
      <ErrorBanner />
      <VoiceFallbackBanner />
      <ConnectionBanner />
      <BatteryNotice />
    </View>
  )
})

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
