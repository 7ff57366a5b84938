import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState, Screen } from '@/components'
import { useServices } from '@/services/ServicesContext'

/** Shown when a signed-in account's data cannot be opened. */
export function AccountErrorScreen(): ReactElement {
  const { t } = useTranslation()
  const { account, platform } = useServices()
  const reload = useMutation({
    mutationFn: () => account.reload(),
    onError: (error) => platform.crashReporter.reportError(error),
  })
  return (
    <Screen>
      <ErrorState message={t('common.accountLoadFailed')} onRetry={reload.mutate} />
    </Screen>
  )
}
