import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState, Screen } from '@/components'
import { useServices } from '@/services/ServicesContext'

import { DataSection } from './shared/DataSection'

/** Shown when a signed-in account's data cannot be opened. */
export function AccountErrorScreen(): ReactElement {
  const { t } = useTranslation()
  const { account } = useServices()
  return (
    <Screen>
      <ErrorState message={t('common.accountLoadFailed')} onRetry={() => void account.reload()} />
      <DataSection />
    </Screen>
  )
}
