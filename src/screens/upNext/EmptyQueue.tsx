import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { EmptyState, SkeletonRows } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

export function EmptyQueue(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sources, sync } = useAccountServices()
  const hasSources = useStore(sources.state, (state) => state.selected.length > 0)
  const isFetching = useStore(sync.state, (state) => state.isFetching)

  if (hasSources && isFetching) return <SkeletonRows rowCount={6} lineCount={2} />
  return (
    <EmptyState
      icon={hasSources ? CheckCheck : RadioTower}
      title={t(hasSources ? 'upNext.emptyTitle' : 'upNext.noSourcesTitle')}
      message={t('upNext.emptyMessage')}
      action={{
        label: t('upNext.chooseSources'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Sources' }, { pop: true }),
      }}
    />
  )
}
