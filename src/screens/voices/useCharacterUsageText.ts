import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { CloudEngineId } from '@/features/voices/types'
import { useServices } from '@/services/ServicesContext'

/** Returns a line such as "12,400 characters this month". */
export function useCharacterUsageText(engine: CloudEngineId): string {
  const { t } = useTranslation()
  const { characterUsage } = useServices()
  const count = useStore(characterUsage.state, () => characterUsage.getCount(engine))
  return t('voices.characterCount', { count })
}
