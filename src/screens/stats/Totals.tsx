import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components'
import type { StatsSummary } from '@/features/stats/summary'
import { useFormatter } from '@/i18n/useFormatter'
import { SPACING } from '@/theme'

type TotalsProps = { summary: StatsSummary }

export function Totals({ summary: { seconds, posts } }: TotalsProps): ReactElement {
  const { t } = useTranslation()
  const { formatDuration, formatSpokenDuration, formatNumber } = useFormatter()
  return (
    <View style={styles.totals}>
      <Total
        value={formatDuration(seconds)}
        caption={t('stats.listened')}
        spokenLabel={t('stats.spokenListened', { duration: formatSpokenDuration(seconds) })}
      />
      <Total
        value={formatNumber(posts)}
        caption={t('stats.postsHeard', { count: posts })}
        spokenLabel={t('stats.spokenPostsHeard', { count: posts })}
      />
    </View>
  )
}

type TotalProps = { value: string; caption: string; spokenLabel: string }

function Total({ value, caption, spokenLabel }: TotalProps): ReactElement {
  return (
    <View accessible role="group" aria-label={spokenLabel} style={styles.total}>
      <AppText variant="title" isTabular maxFontSizeMultiplier={1.4}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  totals: { columnGap: SPACING.xl, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  total: { maxWidth: '100%' },
})
