import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, IconButton, useAnnouncement } from '@/components'
import type { Formatter } from '@/i18n/createFormatter'
import { useFormatter } from '@/i18n/useFormatter'
import { SPACING } from '@/theme'
import { getDateKey } from '@/utils/dateKey'

import type { PeriodStats } from './usePeriodStats'

function formatPeriod({ kind, period, nowMs }: PeriodStats, formatter: Formatter): string {
  const { start, end } = period
  if (kind === 'day') return formatter.formatDay(start)
  if (kind === 'month') return formatter.formatDate(start, { month: 'long', year: 'numeric' })

  const year = end.getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric'
  // Hermes has no DateTimeFormat.formatRange.
  return [start, end]
    .map((date) => formatter.formatDate(date, { day: 'numeric', month: 'short', year }))
    .map((text) => text.replaceAll(' ', '\u00a0'))
    .join(' – ')
}

type PeriodNavigatorProps = {
  stats: PeriodStats
  earliestDateKey: string
  onChange(offset: number): void
}

export function PeriodNavigator({
  stats,
  earliestDateKey,
  onChange,
}: PeriodNavigatorProps): ReactElement {
  const { t } = useTranslation()
  const { kind, offset, period } = stats
  const title = formatPeriod(stats, useFormatter())
  useAnnouncement(title)

  return (
    <View style={styles.line}>
      <IconButton
        label={t(`stats.previous.${kind}`)}
        icon={ChevronLeft}
        isDisabled={getDateKey(period.start) <= earliestDateKey}
        onPress={() => onChange(offset - 1)}
      />
      <AppText role="heading" variant="label" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton
        label={t(`stats.next.${kind}`)}
        icon={ChevronRight}
        isDisabled={offset === 0}
        onPress={() => onChange(offset + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', margin: -SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.sm },
})
