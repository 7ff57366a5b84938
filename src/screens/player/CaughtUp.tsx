import { keepPreviousData, useQuery } from '@tanstack/react-query'
import CheckCheck from 'lucide-react-native/icons/check-check'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { EmptyState } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'
import { getDateKey } from '@/utils/dateKey'

import { PlayerBanners } from './PlayerBanners'
import { SponsoredSlot } from './SponsoredSlot'
import { usePlayerState } from './usePlayerState'

function useTodaySummary(): string | null {
  const { t } = useTranslation()
  const { formatSpokenDuration } = useFormatter()
  const { stats } = useAccountServices()
  const dateKey = getDateKey(useServices().platform.clock.getTimeMs())
  const revision = useStore(stats.state, (state) => state.revision)
  const { data: summary } = useQuery({
    queryKey: ['todaySummary', dateKey, revision],
    queryFn: () => stats.readSummary([dateKey]),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  if (!summary || summary.posts === 0) return null
  const duration = formatSpokenDuration(summary.seconds)
  return t('player.todaySummary', { count: summary.posts, duration })
}

type CaughtUpProps = {
  /** The chat that played last, whose sponsored message stays in view. */
  lastChatId: number | null
}

export function CaughtUp({ lastChatId }: CaughtUpProps): ReactElement {
  const { t } = useTranslation()
  const { player } = useAccountServices()
  const { mode, batchSize } = useStore(useServices().modeSettings)
  const isWaiting = usePlayerState(({ status }) => status === 'waiting')
  const todaySummary = useTodaySummary()
  const viewportRef = useRef<View>(null)

  function getOutlook(): string {
    if (mode === 'batch') return t('player.batchOutlook', { count: batchSize })
    return t(isWaiting ? 'player.waiting' : 'player.continuousOutlook')
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <PlayerBanners />
        <EmptyState
          icon={CheckCheck}
          title={t('player.caughtUp')}
          message={todaySummary ? `${todaySummary}\n${getOutlook()}` : getOutlook()}
          action={isWaiting ? { label: t('player.stopWaiting'), onPress: player.stop } : undefined}
        />
        {lastChatId !== null && (
          <SponsoredSlot chatId={lastChatId} viewportRef={viewportRef} style={styles.sponsored} />
        )}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginBottom: SPACING.sm },
  content: { flexGrow: 1 },
  sponsored: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
})
