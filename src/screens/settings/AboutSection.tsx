import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import Info from 'lucide-react-native/icons/info'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Scale from 'lucide-react-native/icons/scale'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { getServerInfo } from '@/api/http'
import { Card, Row, Section } from '@/components'
import { useAccountServices, useServices } from '@/services/ServicesContext'

export function AboutSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { platform } = useServices()
  const { session, connection } = useAccountServices()
  const isReachable = useStore(connection.state, ({ status }) => status !== 'offline')
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- `platform` never changes.
  const { data: serverInfo } = useQuery({
    queryKey: ['serverInfo', session.serverUrl],
    queryFn: () => getServerInfo(platform, session.serverUrl),
    enabled: isReachable,
  })

  return (
    <Section title={t('settings.sections.about')}>
      <Card>
        <Row
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        {serverInfo?.isFeedbackEnabled && (
          <Row
            icon={MessageSquare}
            title={t('feedback.title')}
            hasChevron
            onPress={() => navigation.navigate('Feedback')}
          />
        )}
        <Row
          icon={Scale}
          title={t('settings.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
        <Row icon={Info} title={t('settings.version')} value={platform.config.version} />
      </Card>
    </Section>
  )
}
