import { useNavigation } from '@react-navigation/native'
import Funnel from 'lucide-react-native/icons/funnel'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, Row, Section } from '@/components'
import { selectActiveProfile } from '@/features/voices/voiceProfile'
import { useServices } from '@/services/ServicesContext'

export function ListeningSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { profiles, modeSettings } = useServices()
  const profileName = useStore(profiles.state, (state) => selectActiveProfile(state).name)
  const mode = useStore(modeSettings, (settings) => settings.mode)

  return (
    <Section title={t('settings.sections.listening')}>
      <Card>
        <Row
          icon={MicVocal}
          title={t('settings.voice')}
          value={profileName}
          hasChevron
          onPress={() => navigation.navigate('Voices')}
        />
        <Row
          icon={InfinityIcon}
          title={t('settings.modes')}
          value={t(`modes.${mode}.title`)}
          hasChevron
          onPress={() => navigation.navigate('Modes')}
        />
        <Row
          icon={Funnel}
          title={t('settings.readingRules')}
          hasChevron
          onPress={() => navigation.navigate('ReadingRules')}
        />
      </Card>
    </Section>
  )
}
