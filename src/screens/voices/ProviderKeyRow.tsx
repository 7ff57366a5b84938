import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Row } from '@/components'
import type { CloudEngineId } from '@/features/voices/types'
import { useServices } from '@/services/ServicesContext'

const STATUS_STYLES = {
  missing: {},
  working: { valueIcon: CircleCheck, valueColor: 'success' },
  refused: { valueIcon: CircleAlert, valueColor: 'danger' },
} as const

type ProviderKeyRowProps = { engine: CloudEngineId; title: string; subtitle?: string }

export function ProviderKeyRow({ engine, ...rowProps }: ProviderKeyRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useStore(useServices().providerKeys.state, ({ [engine]: key }) => {
    if (!key) return 'missing'
    return key.valid ? 'working' : 'refused'
  })

  return (
    <Row
      {...rowProps}
      {...STATUS_STYLES[status]}
      icon={KeyRound}
      value={t(`voices.key.status.${status}`)}
      hasChevron
      onPress={() => navigation.navigate('ProviderKey', { engine })}
    />
  )
}
