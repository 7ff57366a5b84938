import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import {
  AppText,
  BottomSheet,
  Button,
  Card,
  ProgressBar,
  Section,
  SliderRow,
  useCloseSheet,
  type SheetProps,
} from '@/components'
import { CACHE_LIMIT_RANGE } from '@/features/settings/appSettings'
import { useAccountServices, useServices } from '@/services/ServicesContext'

const CACHE_LIMIT_STEP = 100

export function CacheLimitSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomSheet {...sheetProps} title={t('settings.cacheLimit.title')}>
      <CacheLimitForm />
    </BottomSheet>
  )
}

/** A lower limit evicts posts at once, so the value applies on Save and not during a drag. */
function CacheLimitForm(): ReactElement {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const { appSettings } = useServices()
  const cachedCount = useStore(useAccountServices().posts.state, (state) => state.cachedCount)
  const [cacheLimit, setCacheLimit] = useState(() => appSettings.getState().cacheLimit)

  function saveLimit(): void {
    appSettings.setState({ cacheLimit })
    closeSheet()
  }

  return (
    <>
      <Section note={t('settings.cacheLimit.note')}>
        <Card>
          <SliderRow
            {...CACHE_LIMIT_RANGE}
            label={t('settings.cacheLimit.limit')}
            step={CACHE_LIMIT_STEP}
            value={cacheLimit}
            formatValue={(count) => t('common.postCount', { count })}
            onChange={setCacheLimit}
          />
        </Card>
        <Card isPadded>
          <AppText variant="label">
            {t('settings.cacheLimit.usage', { count: cachedCount })}
          </AppText>
          <ProgressBar label={null} progress={cachedCount / cacheLimit} height={6} />
        </Card>
      </Section>
      <Button label={t('common.save')} onPress={saveLimit} />
    </>
  )
}
