import { useNavigation } from '@react-navigation/native'
import Bug from 'lucide-react-native/icons/bug'
import Cloud from 'lucide-react-native/icons/cloud'
import Server from 'lucide-react-native/icons/server'
import Smartphone from 'lucide-react-native/icons/smartphone'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, Button, Card, Icon, Screen, Section } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

const TOPICS = [
  { name: 'phone', icon: Smartphone },
  { name: 'server', icon: Server },
  { name: 'telegram', icon: ThumbsUp },
  { name: 'cloudVoices', icon: Cloud },
  { name: 'crashReports', icon: Bug },
] as const

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const { serverUrl } = useAccountServices().session

  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <Section note={t('settings.privacy.independence')}>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name} isPadded style={styles.topic}>
            <View style={styles.heading}>
              {!isLargeText && <Icon icon={icon} color="primaryText" />}
              <AppText role="heading" weight="semiBold" style={styles.title}>
                {t(`settings.privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">
              {t(`settings.privacy.${name}.text`, { serverUrl })}
            </AppText>
            {name === 'telegram' && (
              <Button
                label={t('settings.privacy.openModes')}
                variant="tonal"
                onPress={() => navigation.navigate('Modes')}
              />
            )}
          </Card>
        ))}
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
})
