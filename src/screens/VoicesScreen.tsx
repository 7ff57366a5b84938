import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Card, Screen, Section } from '@/components'
import { CLOUD_ENGINE_IDS, type CloudEngineId } from '@/features/voices/types'

import { ProfileList } from './voices/ProfileList'
import { ProviderKeyRow } from './voices/ProviderKeyRow'
import { useCharacterUsageText } from './voices/useCharacterUsageText'

export function VoicesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen title={t('voices.title')} onBack={navigation.goBack}>
      <Section title={t('voices.profiles')}>
        <ProfileList />
      </Section>
      <Button
        label={t('voices.newTitle')}
        icon={Plus}
        variant="tonal"
        onPress={() => navigation.navigate('VoiceEditor', {})}
      />
      <Section title={t('voices.cloudVoices')} note={t('voices.cloudNote')}>
        <Card>
          {CLOUD_ENGINE_IDS.map((engine) => (
            <ProviderRow key={engine} engine={engine} />
          ))}
        </Card>
      </Section>
    </Screen>
  )
}

function ProviderRow({ engine }: { engine: CloudEngineId }): ReactElement {
  const { t } = useTranslation()
  const usage = useCharacterUsageText(engine)
  return <ProviderKeyRow engine={engine} title={t(`voices.engines.${engine}`)} subtitle={usage} />
}
