import { useNavigation } from '@react-navigation/native'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import {
  Card,
  EmptyState,
  ErrorState,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
} from '@/components'
import { PERIOD_KINDS } from '@/features/stats/period'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'
import { RADIUS } from '@/theme'

import { ListeningChart } from './stats/ListeningChart'
import { PeriodNavigator } from './stats/PeriodNavigator'
import { TopChats } from './stats/TopChats'
import { Totals } from './stats/Totals'
import { usePeriodStats, type PeriodSelection } from './stats/usePeriodStats'

export function StatsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const earliestDateKey = useStore(
    useAccountServices().stats.state,
    (state) => state.earliestDateKey
  )

  return (
    <Screen title={t('common.tabs.Stats')}>
      {earliestDateKey === null ? (
        <EmptyState
          icon={ChartNoAxesColumn}
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
          action={{
            label: t('history.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Player' }),
          }}
        />
      ) : (
        <PeriodStatsView earliestDateKey={earliestDateKey} />
      )}
    </Screen>
  )
}

function PeriodStatsView({ earliestDateKey }: { earliestDateKey: string }): ReactElement {
  const { t } = useTranslation()
  const { formatDuration, formatSpokenDuration } = useFormatter()
  const [selection, setSelection] = useState<PeriodSelection>({ kind: 'week', offset: 0 })
  const { data: stats, isError, refetch } = usePeriodStats(selection)

  return (
    <>
      <SegmentedControl
        label={t('stats.period')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`stats.kinds.${kind}`) }))}
        value={selection.kind}
        onChange={(kind) => setSelection({ kind, offset: 0 })}
      />
      {isError && <ErrorState message={t('stats.loadFailed')} onRetry={() => void refetch()} />}
      {!isError && !stats && (
        <Skeleton>
          <SkeletonBlock height={290} radius={RADIUS.control} />
        </Skeleton>
      )}
      {!isError && stats && (
        <>
          <Card isPadded>
            <PeriodNavigator
              stats={stats}
              earliestDateKey={earliestDateKey}
              onChange={(offset) => setSelection({ ...selection, offset })}
            />
            <Totals summary={stats.summary} />
            <ListeningChart stats={stats} />
          </Card>
          {stats.summary.savedSeconds >= 1 && (
            <Card>
              <Row
                icon={Hourglass}
                title={t('stats.timeSaved')}
                subtitle={t('stats.timeSavedNote')}
                value={formatDuration(stats.summary.savedSeconds)}
                valueColor="primaryText"
                spokenLabel={[
                  t('stats.timeSaved'),
                  formatSpokenDuration(stats.summary.savedSeconds),
                  t('stats.timeSavedNote'),
                ].join(', ')}
              />
            </Card>
          )}
          <TopChats topChats={stats.summary.topChats} />
        </>
      )}
    </>
  )
}
